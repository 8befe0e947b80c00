import { z } from "zod";
import { endpoint } from "../api/endpoint";

export const operationsApi = {
  health: endpoint({
    method: "GET",
    path: "/health",
    summary: "Whether the server can take a call; 503 while it cannot reach its database",
    public: true,
    response: z.object({ status: z.literal("ok") }),
  }),
};
