/** Every reason for which the server turns a request or a socket frame down, with its HTTP status. */
export const errorStatuses = {
  invalid: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  upgrade_required: 402,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  limit_reached: 409,
  link_invalid: 410,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export interface Problem {
  code: ErrorCode;
  message: string;
  /** A field's name, to what is wrong with it. */
  fields?: Record<string, string>;
}
