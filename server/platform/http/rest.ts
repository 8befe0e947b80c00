import express, { Router, type Request, type RequestHandler, type Response } from "express";
import { z } from "zod";
import type { Endpoint } from "@shared/api/endpoint";
import { id } from "@shared/api/fields";
import { limits } from "@shared/limits";
import { clientAddress } from "../addresses";
import { arrivalNow } from "../arrival";
import { checked, deadLink, Refusal } from "../errors";
import type { Platform } from "../platform";
import type { Actor } from "../sockets/client";
import type { Route } from "./route";

export type Authenticate = (accessToken: string) => Promise<Actor>;

const anyType = () => true;
const jsonParser = express.json({ limit: limits.jsonBodyBytes, type: anyType });
const fileParser = express.raw({ limit: limits.importFileBytes, type: anyType });

const parseBody = (parser: RequestHandler, request: Request, response: Response) =>
  new Promise<unknown>((resolve, reject) =>
    parser(request, response, (error?: unknown) => (error ? reject(error) : resolve(request.body))),
  );

async function readBody({ body, upload }: Endpoint, request: Request, response: Response) {
  if (upload) return (await parseBody(fileParser, request, response)) ?? Buffer.alloc(0);
  return body && checked(body, (await parseBody(jsonParser, request, response)) ?? {});
}

const opaqueParam = z.string().regex(/^[\w-]{1,200}$/);

function readParams({ params }: Request) {
  const entries = Object.entries(params).map(([name, value]) => {
    const isId = /^id$|Id$/.test(name);
    const result = (isId ? id : opaqueParam).safeParse(value);
    if (result.success) return [name, result.data];
    throw isId ? new Refusal("not_found", "That id does not exist") : deadLink();
  });
  return Object.fromEntries(entries);
}

function bearerToken(request: Request) {
  const token = /^Bearer (\S+)$/i.exec(request.get("authorization") ?? "")?.[1];
  if (!token) throw new Refusal("unauthenticated", "Sign in first");
  return token;
}

export function createRestRouter({ settings, clock }: Platform, routes: Route[], authenticate: Authenticate) {
  const router = Router();
  for (const { endpoint, handle } of routes) {
    const method = endpoint.method.toLowerCase() as Lowercase<Endpoint["method"]>;
    router[method](endpoint.path, async (request, response) => {
      response.set("cache-control", "no-store");
      const reply = await handle({
        arrival: arrivalNow(clock),
        actor: endpoint.public ? undefined : await authenticate(bearerToken(request)),
        address: clientAddress(request, settings.trustProxy),
        params: readParams(request),
        query: endpoint.query && checked(endpoint.query, request.query),
        body: await readBody(endpoint, request, response),
      });
      if (endpoint.response) response.status(endpoint.status ?? 200).json(z.encode(endpoint.response, reply));
      else response.status(204).end();
    });
  }
  return router;
}
