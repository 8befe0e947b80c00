import { toCanvas } from "qrcode";
import type { PrintedCard } from "./printed-pages";

const SIDE = 1200;
const BAND = 200;

/** Downloads a picture of the sign. It is drawn here, since a browser cannot photograph a view. */
export async function saveSignImage({ card: { url, title, subtitle = "", call } }: { card: PrintedCard }) {
  const canvas = Object.assign(document.createElement("canvas"), { width: SIDE, height: SIDE + 2 * BAND });
  const pen = canvas.getContext("2d");
  if (!pen) throw new Error("This browser cannot draw pictures");
  pen.fillStyle = "white";
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.drawImage(await toCanvas(url, { width: SIDE }), 0, BAND);
  pen.fillStyle = "black";
  pen.textAlign = "center";
  const lines = [
    [title, "bold 88px", BAND - 50],
    [subtitle, "56px", BAND + 40],
    [call, "bold 88px", SIDE + BAND + 50],
  ] as const;
  for (const [text, size, top] of lines) {
    pen.font = `${size} system-ui, sans-serif`;
    pen.fillText(text, SIDE / 2, top, SIDE - BAND / 2);
  }
  Object.assign(document.createElement("a"), { href: canvas.toDataURL(), download: "qr-code.png" }).click();
}
