import compression from "compression";
import cors from "cors";
import express, { type RequestHandler } from "express";
import helmet from "helmet";
import { Refusal } from "../errors";
import type { Feature } from "../feature";
import type { Log } from "../log";
import type { Platform } from "../platform";
import { answerFailures } from "./failures";
import type { FloodGuard } from "./flood";
import { createRestRouter, type Authenticate } from "./rest";
import { createWebAppRouter } from "./web-app";

const securityHeaders = (publicUrl: string) =>
  helmet({
    strictTransportSecurity: publicUrl.startsWith("https:") && { includeSubDomains: false },
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", "data:", "blob:"],
        mediaSrc: ["'self'", "data:", "blob:"],
        fontSrc: ["'self'", "data:"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });

// Logs the route's pattern and never the address itself, which can hold a link's token.
const requestLog =
  (log: Log): RequestHandler =>
  (request, response, next) => {
    const startedAt = performance.now();
    response.on("finish", () => {
      const { method, route } = request;
      const ms = Math.round(performance.now() - startedAt);
      log[response.statusCode < 400 ? "debug" : "info"]({
        method,
        route: route?.path,
        status: response.statusCode,
        ms,
      });
    });
    next();
  };

export function createHttpApp(platform: Platform, features: Feature[], authenticate: Authenticate, guard: FloodGuard) {
  const { corsOrigins } = platform.settings;
  const routes = features.flatMap((feature) => feature.routes ?? []);
  return express()
    .use(requestLog(platform.log), securityHeaders(platform.publicUrl), compression())
    .use(cors({ origin: corsOrigins.length > 0 && corsOrigins }))
    .use((request, _response, next) => guard(request).then(next))
    .use(createRestRouter(platform, routes, authenticate))
    .use(...features.flatMap((feature) => feature.pages ?? []), createWebAppRouter())
    .use(() => {
      throw new Refusal("not_found", "There is nothing at this address");
    })
    .use(answerFailures(platform.log));
}
