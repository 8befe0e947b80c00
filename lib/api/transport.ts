import axios, { isAxiosError, type AxiosRequestConfig } from "axios";
import type { Problem } from "@shared/api/errors";
import { SECOND } from "@shared/durations";
import { serverUrl } from "../session/server-address";
import { RequestError } from "./errors";

/** One HTTP exchange. A reply that is not our server's own, such as a proxy's error page, counts as no reply. */
export async function exchange<Reply>(config: AxiosRequestConfig, accessToken?: string): Promise<Reply> {
  try {
    const { data } = await axios.request<Reply>({
      baseURL: serverUrl(),
      timeout: 20 * SECOND,
      responseType: "json",
      transitional: { silentJSONParsing: false },
      ...config,
      headers: { ...config.headers, ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
    });
    return data;
  } catch (error) {
    if (!isAxiosError<{ error?: Problem } | undefined>(error)) throw error;
    const problem = error.response?.data?.error;
    throw new RequestError(problem?.code ? problem : undefined);
  }
}
