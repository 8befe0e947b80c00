// Only one process can open the embedded database, so while the server runs, an operator's commands ask it instead.
// They find its loopback port, and the token that it demands, in a file that only the owner of DATA_DIR can read.
import { once } from "node:events";
import { readFileSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { writePrivateFile } from "./data-folder";
import { OperatorError, reasonOf } from "./errors";
import { bearsToken, newToken } from "./tokens";

const FILE = "control.json";

/** Gives the function that closes it. */
export async function openControl(dataDir: string, obey: (order: unknown) => Promise<string>) {
  const token = newToken();
  const http = createServer(async (request, response) => {
    if (!bearsToken(request.headers.authorization, token)) return void response.writeHead(404).end();
    try {
      response.end(await obey(await json(request)));
    } catch (error) {
      response.writeHead(400).end(reasonOf(error));
    }
  });
  await once(http.listen(0, "127.0.0.1"), "listening");
  writePrivateFile(dataDir, FILE, JSON.stringify({ port: (http.address() as AddressInfo).port, token }));

  return () => {
    rmSync(join(dataDir, FILE), { force: true });
    http.close().closeAllConnections();
  };
}

async function send(dataDir: string, order: unknown) {
  const { port, token } = JSON.parse(readFileSync(join(dataDir, FILE), "utf8")) as { port: number; token: string };
  const headers = { authorization: `Bearer ${token}` };
  return fetch(`http://127.0.0.1:${port}`, { method: "POST", headers, body: JSON.stringify(order) });
}

export async function askRunningServer(dataDir: string, order: unknown) {
  const response = await send(dataDir, order).catch(() => undefined);
  if (response?.ok) return response.text();
  if (response?.status === 400) throw new OperatorError(await response.text());
  throw new OperatorError(`DATA_DIR (${dataDir}) is in use by a process that does not answer. Try again in a moment`);
}
