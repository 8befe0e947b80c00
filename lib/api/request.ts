import type { AxiosRequestConfig } from "axios";
import type { Endpoint, ParamsOf, Wire } from "@shared/api/endpoint";
import { MINUTE } from "@shared/durations";
import { isOnline } from "../network/online";
import { currentSession } from "../session/store";
import { failedWith, RequestError } from "./errors";
import { replaceAccessToken } from "./refresh";
import { exchange } from "./transport";

type Upload = string | ArrayBuffer | Uint8Array;

export type Reply<E extends Endpoint> = Wire<E, "response">;

export type RequestParts<E extends Endpoint> = (keyof ParamsOf<E> extends never ? unknown : { params: ParamsOf<E> }) &
  (E extends { upload: string }
    ? { body: Upload }
    : E extends { body: object }
      ? { body: Wire<E, "body"> }
      : unknown) & {
    query?: Wire<E, "query">;
  };

/** The parts may be left out when the endpoint requires none. */
export type PartsArgument<E extends Endpoint, Extra = unknown> =
  object extends RequestParts<E> ? [parts?: RequestParts<E> & Extra] : [parts: RequestParts<E> & Extra];

export interface LooseParts extends Pick<AxiosRequestConfig, "signal"> {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

export async function sendRequest<E extends Endpoint>(endpoint: E, { params, query, body, ...options }: LooseParts) {
  const { method, path, upload } = endpoint;
  if (method !== "GET" && !isOnline()) throw new RequestError();
  const config: AxiosRequestConfig = {
    ...options,
    method,
    url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? "")),
    params: query,
    data: body,
    ...(upload && { headers: { "Content-Type": upload }, timeout: 2 * MINUTE }),
  };
  const session = endpoint.public ? undefined : currentSession();
  try {
    return await exchange<Reply<E>>(config, session?.accessToken);
  } catch (error) {
    const accessToken = session && failedWith(error, "unauthenticated") && (await replaceAccessToken(session));
    if (!accessToken) throw error;
    return exchange<Reply<E>>(config, accessToken);
  }
}

/** Calls an endpoint, or throws a RequestError. A write is refused while offline, and never queued. */
export const request = <E extends Endpoint>(endpoint: E, ...[parts]: PartsArgument<E, Pick<LooseParts, "signal">>) =>
  sendRequest(endpoint, (parts ?? {}) as LooseParts);
