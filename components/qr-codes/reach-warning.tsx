import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui";
import { reachProblem } from "@/lib/qr-codes/reach";

export function ReachWarning({ url }: { url: string }) {
  const { t } = useTranslation("qrCodes", { keyPrefix: "unreachable" });
  const problem = reachProblem(url);
  return problem ? (
    <Banner tone="warning" title={t("title")} message={t(problem.reason, { host: problem.host })} />
  ) : null;
}
