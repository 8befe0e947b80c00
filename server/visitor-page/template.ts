import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { PAGE_DATA_ID } from "@shared/visits/page";

/** The built page, and the headers that allow it what it needs and nothing else. */
export async function readTemplate(path: string, publicUrl: string) {
  const html = await readFile(path, "utf8");
  const slot = `id="${PAGE_DATA_ID}">`;
  const [head, tail] = html.split(slot);
  const styleHash = createHash("sha256")
    .update(/<style>(.*)<\/style>/s.exec(html)?.[1] ?? "")
    .digest("base64");

  const policy = [
    "default-src 'none'",
    "script-src 'self'",
    `style-src 'sha256-${styleHash}'`,
    // Before Safari 16, 'self' does not cover sockets.
    `connect-src 'self' ${new URL(publicUrl).origin.replace(/^http/, "ws")}`,
    "img-src data:",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ];

  return {
    headers: {
      "Content-Security-Policy": policy.join("; "),
      "Permissions-Policy": "camera=(self), microphone=(self)",
      // A link can be revoked at any moment, so a stored copy is always checked.
      "Cache-Control": "private, no-cache",
      "X-Robots-Tag": "noindex",
    },
    /** With no `<` in it, a site's name or a label cannot end the element that holds the data. */
    fill: (data: unknown) => `${head}${slot}${JSON.stringify(data).replaceAll("<", "\\u003c")}${tail}`,
  };
}

export type Template = Awaited<ReturnType<typeof readTemplate>>;
