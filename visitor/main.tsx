/** @jsxImportSource preact */
import { render } from "preact";
import { connectSocket } from "@shared/socket/client";
import { PAGE_DATA_ID, type PageData } from "@shared/visits/page";
import { linkToken } from "./link";
import { DeadEnd } from "./screens/dead-end";
import { VisitPage } from "./visit-page";

const data = JSON.parse(document.getElementById(PAGE_DATA_ID)?.textContent ?? "") as PageData;

if ("error" in data) {
  render(<DeadEnd problem={data.error} />, document.body);
} else {
  // Connected while the visitor reads, so that Call has nothing to wait for.
  const socket = connectSocket({
    url: `${location.origin.replace(/^http/, "ws")}/ws`,
    credentials: async () => ({ linkToken }),
  });
  addEventListener("online", socket.reconnectNow);
  addEventListener("offline", socket.reconnectNow);
  document.addEventListener("visibilitychange", () => document.hidden || socket.reconnectNow());
  document.title = data.site.name;
  render(<VisitPage socket={socket} loaded={data} />, document.body);
}
