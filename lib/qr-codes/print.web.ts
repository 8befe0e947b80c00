import { onSignOut } from "../session/store";

let frame: HTMLIFrameElement | undefined;

onSignOut(() => frame?.remove());

/** Prints from a hidden frame, which stays until the next print: not every browser says when it is done with it. */
export async function printHtml(html: string) {
  frame?.remove();
  const next = Object.assign(document.createElement("iframe"), {
    name: "print",
    srcdoc: html,
    tabIndex: -1,
    ariaHidden: "true",
  });
  next.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  frame = next;
  await new Promise((resolve) => {
    next.onload = resolve;
    document.body.append(next);
  });
  next.contentWindow?.print();
}
