import type { Decoded, Endpoint, ParamsOf } from "@shared/api/endpoint";
import type { Arrival } from "../arrival";
import type { Actor } from "../sockets/client";

/** A request whose parts have passed the endpoint's schemas. */
interface CheckedRequest<E extends Endpoint> {
  params: ParamsOf<E>;
  query: Decoded<E, "query">;
  body: E["upload"] extends string ? Buffer : Decoded<E, "body">;
  actor: E["public"] extends true ? undefined : Actor;
  address: string;
  arrival: Arrival;
}

export interface Route {
  endpoint: Endpoint;
  handle(request: Record<keyof CheckedRequest<Endpoint>, unknown>): Promise<unknown>;
}

type Reply<E extends Endpoint> = Decoded<E, "response"> extends undefined ? void : Decoded<E, "response">;

/** The reply passes through the endpoint's response schema, which drops any field that it does not name. */
export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (request: CheckedRequest<E>) => Promise<Reply<E>>,
): Route => ({ endpoint, handle: handle as Route["handle"] });
