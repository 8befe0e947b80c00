import { accountsApi } from "@shared/accounts/api";
import { limits } from "@shared/limits";
import { failedWith } from "../api/errors";
import { request } from "../api/request";
import { confirm } from "../feedback/confirm";
import { i18n } from "../i18n";
import { beginSession } from "../session/store";

const mayReplaceDevice = () =>
  confirm(i18n.t("accounts:deviceLimit", { limit: limits.devicesPerUser, returnObjects: true }));

export async function signIn(body: { email: string; password: string }) {
  const signedIn = await request(accountsApi.login, { body }).catch(async (error: unknown) => {
    if (!failedWith(error, "limit_reached") || !(await mayReplaceDevice())) throw error;
    return request(accountsApi.login, { body: { ...body, replaceDevice: true } });
  });
  await beginSession(signedIn);
}
