import { Router } from "express";
import { collectDefaultMetrics, Gauge } from "prom-client";
import { Refusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { bearsToken } from "../platform/tokens";

/** Prometheus's page. It exists only when METRICS_TOKEN is set, and only for whoever bears that. */
export function metricsPage({ settings: { metricsToken }, metrics, sockets }: Platform) {
  if (!metricsToken) return Router();
  collectDefaultMetrics({ register: metrics });
  new Gauge({
    name: "intercom_sockets",
    help: "Authenticated sockets on this server",
    registers: [metrics],
    collect() {
      this.set(sockets.local.size);
    },
  });
  return Router().get("/metrics", async (request, response) => {
    if (!bearsToken(request.get("authorization"), metricsToken)) {
      throw new Refusal("unauthenticated", "Send METRICS_TOKEN as the bearer token");
    }
    response.type(metrics.contentType).send(await metrics.metrics());
  });
}
