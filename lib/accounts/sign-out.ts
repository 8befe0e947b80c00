import { accountsApi } from "@shared/accounts/api";
import { failedWith } from "../api/errors";
import { request } from "../api/request";
import { confirm } from "../feedback/confirm";
import { showFailure } from "../feedback/toast";
import { i18n } from "../i18n";
import { isOnline } from "../network/online";
import { forgetSession } from "../session/store";

/** Works offline too: someone whose server is gone for good must still be able to leave it. */
export async function askToSignOut() {
  const { title, action, message, offline } = i18n.t("accounts:signOut", { returnObjects: true });
  if (!(await confirm({ title, action, message: isOnline() ? message : offline }))) return;
  try {
    await request(accountsApi.logout);
  } catch (error) {
    if (!failedWith(error, "offline") && !failedWith(error, "unauthenticated")) return showFailure(error);
  }
  await forgetSession();
}
