import { act } from "@testing-library/react-native";
import axios, { AxiosError } from "axios";
import { errorStatuses } from "@shared/api/errors";

const handlers = new Map();
const sockets = new Set();

const matches = ({ method, path }, config) =>
  method === config.method.toUpperCase() && new RegExp(`^${path.replace(/:\w+/g, "[^/]+")}$`).test(config.url);

axios.defaults.adapter = async (config) => {
  const endpoint = [...handlers.keys()].findLast((candidate) => matches(candidate, config));
  const body = config.headers["Content-Type"] === "text/csv" ? config.data : config.data && JSON.parse(config.data);
  server.requests.push({ method: config.method.toUpperCase(), url: config.baseURL + config.url, body });
  const data = endpoint
    ? await handlers.get(endpoint)({ body })
    : { error: { code: "not_found", message: "Not scripted" } };
  const response = { config, data, status: errorStatuses[data?.error?.code] ?? 200 };
  if (data?.error) throw new AxiosError("Refused", undefined, config, undefined, response);
  return response;
};

globalThis.WebSocket = class {
  constructor() {
    sockets.add(this);
    queueMicrotask(() => this.onopen?.());
  }
  send(text) {
    const frame = JSON.parse(text);
    server.frames.push(frame);
    const type = { auth: "ready", ping: "pong" }[frame.type];
    if (type) queueMicrotask(() => this.onmessage?.({ data: JSON.stringify({ type }) }));
  }
  close() {
    sockets.delete(this);
  }
};

/** Takes the place of the network. What the real server does is tested in Chromium. */
export const server = {
  requests: [],
  frames: [],
  /** `reply` is a body, or a function of `{body}` that gives one. `{error}` refuses. */
  answer: (endpoint, reply) => void handlers.set(endpoint, typeof reply === "function" ? reply : () => reply),
  emit: (event) => act(async () => sockets.forEach((socket) => socket.onmessage?.({ data: JSON.stringify(event) }))),
  reset() {
    handlers.clear();
    server.requests.length = server.frames.length = 0;
  },
};
