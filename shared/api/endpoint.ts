import { z } from "zod";

/** One REST call. The server's checks, the app's requests and the API reference are all made from these. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** A parameter named `id`, or ending in `Id`, must be a UUID. */
  path: string;
  summary: string;
  /** Needs no sign-in. */
  public?: true;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is a file of this media type, in place of JSON. */
  upload?: "text/csv";
  /** With no response the status is 204. */
  response?: z.ZodType;
  status?: 201;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E["path"]>, string>;

type Part = "query" | "body" | "response";

/** A part as it travels, and as the app sees it: instants are ISO 8601 strings. */
export type Wire<E extends Endpoint, P extends Part> = E[P] extends z.ZodType ? z.input<E[P]> : undefined;

/** A part as the server's code sees it: instants are Dates. */
export type Decoded<E extends Endpoint, P extends Part> = E[P] extends z.ZodType ? z.output<E[P]> : undefined;

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const pageQuery = z.object({ cursor: z.string().max(6000).optional() });
