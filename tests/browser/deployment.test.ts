// The files in infra/, with Caddy and coturn as programs on loopback in place of containers.
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { systemClock } from "@/server/platform/clock";
import { packagePath } from "@/server/platform/package-root";
import { findProgram } from "../../scripts/find-program.mjs";
import { openApp, press } from "../support/app-driver";
import { sharedBrowser } from "../support/browser";
import { startCoturn } from "../support/coturn";
import { expectPicture, expectSound, mediaStats, recordMedia } from "../support/media-stats";
import { freePort, launch, removeFolder, temporaryFolder } from "../support/processes";
import { homeOf } from "../support/scenes";
import { startTestServer } from "../support/test-server";

// Caddy signs its own certificate here, since it must ask no outside authority.
const browser = sharedBrowser(["--ignore-certificate-errors"]);
const folder = temporaryFolder();
const makeSecrets = () => execFileSync("sh", [packagePath("infra", "make-secrets.sh"), folder]);
const readSecret = (name) => readFileSync(join(folder, name), "utf8");
let server, caddy, coturn, url;

async function startCaddy(port) {
  const ports = [`https_port ${port}`, `http_port ${await freePort()}`];
  const env = {
    HOME: folder,
    DOMAIN: "localhost",
    SERVER_HOST: "127.0.0.1",
    SERVER_PORT: new URL(server.url).port,
    CADDY_OPTIONS: [...ports, "default_bind 127.0.0.1", "local_certs", "skip_install_trust"].join("\n"),
  };
  caddy = launch(findProgram("caddy"), ["run", "--config", packagePath("infra", "Caddyfile")], { env });
  await caddy.printed(/certificate obtained/);
}

beforeAll(async () => {
  makeSecrets();
  coturn = await startCoturn({ secret: readSecret("turn-secret") });
  const httpsPort = await freePort();
  url = `https://localhost:${httpsPort}`;
  const env = {
    PUBLIC_URL: url,
    TRUST_PROXY: "1",
    TURN_URLS: `${coturn.env.TURN_URLS}?transport=udp,${coturn.env.TURN_URLS}?transport=tcp`,
    TURN_SECRET_FILE: join(folder, "turn-secret"),
    METRICS_TOKEN_FILE: join(folder, "metrics-token"),
  };
  server = await startTestServer({ env, clock: systemClock });
  await startCaddy(httpsPort);
});

afterAll(async () => {
  await Promise.all([caddy?.end("SIGKILL"), coturn.stop(), server.stop()]);
  removeFolder(folder);
});

test("a call goes over HTTPS through Caddy, and its sound and picture through coturn", async () => {
  const { qrCode, people } = await homeOf(server, "Ana");
  const [phone, visitor] = await Promise.all([browser.newPage(), browser.newPage()]);
  await recordMedia(visitor);
  await Promise.all([openApp(phone, { url }, people[0]), visitor.goto(qrCode.url)]);

  await press(visitor, "Call");
  await press(phone, "Answer");
  await Promise.all([expectSound(phone, visitor), expectPicture(phone, visitor)]);
  expect(new Set((await mediaStats(phone)).paths)).toEqual(new Set(["relay"]));
  expect(await visitor.evaluate(async () => (await fetch("/metrics")).status)).toBe(404);
});

test("the secrets are random, and are kept from one start to the next", () => {
  const read = () => ["jwt-secret", "turn-secret"].map(readSecret);
  const first = read();
  makeSecrets();
  expect(read()).toEqual(first);
  expect(first[0]).toMatch(/^[0-9a-f]{64}$/);
  expect(first[0]).not.toBe(first[1]);
});
