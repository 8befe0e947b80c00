import { randomUUID } from "node:crypto";
import { connect } from "./test-socket";

export const PASSWORD = "correct horse battery";

/** Sends a string or a Buffer as it is, and anything else as JSON. */
export async function send(baseUrl, method, path, body?, headers = {}) {
  const isFile = typeof body === "string" || Buffer.isBuffer(body);
  const response = await fetch(baseUrl + path, {
    method,
    headers: { "content-type": isFile ? "text/csv" : "application/json", ...headers },
    body: isFile ? body : JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, body: text ? JSON.parse(text) : undefined };
}

/** `request` gives `{status, body}`; the verbs give the body, and throw unless the call succeeded. */
function withVerbs(request) {
  const succeeding = (method) => async (path, body?) => {
    const reply = await request(method, path, body);
    if (reply.status >= 400) throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  };
  const [get, post, put, patch, remove] = ["GET", "POST", "PUT", "PATCH", "DELETE"].map(succeeding);
  return { request, get, post, put, patch, delete: remove };
}

export const anonymous = (baseUrl, headers = {}) =>
  withVerbs((method, path, body) => send(baseUrl, method, path, body, headers));

/** One signed-in device. Like the app, it answers a 401 with one refresh. */
export function signedInDevice(baseUrl, { user, ...tokens }) {
  async function request(method, path, body) {
    const attempt = () => send(baseUrl, method, path, body, { authorization: `Bearer ${tokens.accessToken}` });
    const reply = await attempt();
    if (reply.status !== 401) return reply;
    const refreshed = await send(baseUrl, "POST", "/auth/refresh", { refreshToken: tokens.refreshToken });
    if (refreshed.status !== 200) return reply;
    Object.assign(tokens, { accessToken: refreshed.body.accessToken, refreshToken: refreshed.body.refreshToken });
    return attempt();
  }

  return {
    ...user,
    ...withVerbs(request),
    tokens,
    /** `url` may name another server of the same deployment. */
    async connect({ url = baseUrl, ...options } = {}) {
      await request("GET", "/me", undefined);
      const socket = await connect(url, { token: tokens.accessToken }, options);
      // After `ready` the server still looks for a call under way, and could find one that the test starts next.
      await socket.flush();
      return socket;
    },
    anotherDevice: () => signIn(baseUrl, user.email),
  };
}

export const signIn = async (baseUrl, email, password = PASSWORD) =>
  signedInDevice(baseUrl, await anonymous(baseUrl).post("/auth/login", { email, password, replaceDevice: true }));

export const register = async (baseUrl, displayName = "Ana", email = `${randomUUID()}@example.com`) =>
  signedInDevice(baseUrl, await anonymous(baseUrl).post("/auth/register", { email, password: PASSWORD, displayName }));
