import type { Problem } from "../api/errors";
import type { Visit } from "./api";

/** The server puts the answer of `GET /visit/:token` inside the visitor page, which saves a round trip. */
export type PageData = Visit | { error: Problem };

export const PAGE_DATA_ID = "visit";
export const SCRIPT_FOLDER = "/visitor";
