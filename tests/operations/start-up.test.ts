import { once } from "node:events";
import { readFileSync, statSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { endpointsByArea } from "@shared/api/catalog";
import packageJson from "../../package.json";
import { dial, doorstepOf, pickUp } from "../support/calls";
import { freePort, removeFolder, temporaryFolder } from "../support/processes";
import { PASSWORD } from "../support/rest-client";
import { createSite } from "../support/scenes";
import { runCli, startServerProcess } from "../support/server-process";

const METRICS_TOKEN = "a token for reading the metrics";
const folder = temporaryFolder();
const dataDir = join(folder, "data");
let server;

beforeAll(async () => {
  const PUSH_GATEWAY_URL = `http://127.0.0.1:${await freePort()}`;
  server = await startServerProcess({ env: { DATA_DIR: dataDir, METRICS_TOKEN, PUSH_GATEWAY_URL } });
});

afterAll(async () => {
  await server.stop();
  removeFolder(folder);
});

async function expectOneLine(running, words) {
  const { code, output } = await running;
  expect(output.trim().split("\n")).toEqual([expect.stringContaining(words)]);
  expect(output).not.toContain("hunter2");
  expect(code).toBe(1);
}

test("whatever keeps it from starting is said in one line, without a password", async () => {
  const notAFolder = join(folder, "file");
  writeFileSync(notAFolder, "");
  const serve = (env) => runCli(["serve"], { PORT: "0", DATA_DIR: dataDir, ...env });
  await Promise.all([
    expectOneLine(serve({ PORT: "eighty" }), "PORT must be a number"),
    expectOneLine(serve({ PORT: new URL(server.url).port }), "the port is in use"),
    expectOneLine(serve({}), "is in use by another process"),
    expectOneLine(serve({ DATA_DIR: notAFolder }), "Cannot write to DATA_DIR"),
    expectOneLine(
      serve({ DATABASE_URL: `postgres://ana:hunter2@127.0.0.1:${await freePort()}/intercom` }),
      "Cannot connect to DATABASE_URL",
    ),
  ]);
});

test("--version and --help answer", async () => {
  const [version, help] = await Promise.all([runCli(["--version"]), runCli(["--help"])]);
  expect(version).toEqual({ code: 0, output: `${packageJson.version}\n` });
  expect(help).toEqual({ code: 0, output: expect.stringContaining("move-to-postgres") });
});

test("the first start makes its data and secrets for their owner alone", () => {
  for (const name of [".", "database", "jwt-secret", "push-gateway-secret", "control.json"]) {
    expect(statSync(join(dataDir, name)).mode & 0o077, name).toBe(0);
  }
  expect(readFileSync(join(dataDir, "push-gateway-secret"))).not.toEqual(readFileSync(join(dataDir, "jwt-secret")));
});

test("the port for operators' commands serves nobody who lacks its token", async () => {
  const { port } = JSON.parse(readFileSync(join(dataDir, "control.json"), "utf8"));
  const body = JSON.stringify({ kind: "reset-link", email: (await server.register()).email });
  expect((await fetch(`http://127.0.0.1:${port}`, { method: "POST", body })).status).toBe(404);
});

test("metrics need their token", async () => {
  const read = (token) => fetch(`${server.url}/metrics`, { headers: { authorization: `Bearer ${token}` } });
  expect((await read("a guess")).status).toBe(401);
  const page = await (await read(METRICS_TOKEN)).text();
  for (const name of ["sockets", "calls_total", "call_ring_seconds", "call_answer_seconds", "gate_attempts_total"]) {
    expect(page).toContain(`# TYPE intercom_${name} `);
  }
});

test("the API reference holds every call", async () => {
  const { paths } = await server.get("/openapi.json");
  const page = await (await fetch(`${server.url}/api`)).text();
  const endpoints = Object.values(endpointsByArea).flatMap(Object.values);
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(endpoints.length);
  for (const { method, path } of endpoints) expect(page).toContain(`${method} ${path}<`);
  expect(paths["/sites/{id}/units"].post).toMatchObject({
    parameters: [{ name: "id", in: "path" }],
    requestBody: { content: { "application/json": { schema: { required: expect.arrayContaining(["label"]) } } } },
    responses: { 201: {} },
  });
});

test("an operator sets a plan while the server runs, and resets a password while it is stopped", async () => {
  const ana = await server.register();
  const site = await createSite(ana, "hotel", "Asia/Tokyo");
  await expectOneLine(server.cli("plan", "Nowhere", "basic", "2099-01-02"), "No site has the id or name Nowhere");
  expect((await server.cli("plan", site.name, "basic", "2099-01-02")).code).toBe(0);
  expect(await ana.get(`/sites/${site.id}/subscription`)).toMatchObject({
    plan: "basic",
    renewsAt: "2099-01-01T15:00:00.000Z",
  });

  await server.kill();
  const { output: link } = await server.cli("reset-link", ana.email);
  await server.start();
  const token = link.trim().split("/r/")[1];
  expect((await server.post("/auth/reset-password", { token, password: "a new password" })).user.id).toBe(ana.id);
});

test("SIGTERM lets a request finish, and a connected call goes on after the restart", async () => {
  const { unit, people, phones, visitor, anotherVisitor } = await doorstepOf(server, "Ana");
  const { callId, start } = await dial(visitor, unit);
  const { legId } = await pickUp(phones[0]);
  const slow = request(`${server.url}/auth/login`, { method: "POST", headers: { expect: "100-continue" } });
  onTestFinished(() => void slow.destroy());
  await once(slow, "continue");

  const exited = server.kill("SIGTERM");
  await server.printed(/Stopping/);
  const [reply] = await once(slow.end(JSON.stringify({ email: people[0].email, password: PASSWORD })), "response");
  expect(reply.resume().statusCode).toBe(200);
  expect(await phones[0].closed).toBe(1012);
  expect(await exited).toEqual({ code: 0, output: expect.not.stringMatching(/"level":[56]0/) });

  await server.start();
  const [phone, returned] = await Promise.all([people[0].connect(), anotherVisitor()]);
  returned.send(start);
  expect(await returned.next("call.state")).toMatchObject({ callId, state: "answered" });
  phone.send({ type: "call.resume", callId, legId });
  phone.send({ type: "call.end", callId });
  await returned.next("call.state", { callId, state: "ended" });
});
