import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { ImportResult } from "@shared/units/api";
import { ReachWarning } from "@/components/qr-codes/reach-warning";
import { Banner, Button, Card, Text } from "@/components/ui";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { confirm } from "@/lib/feedback/confirm";
import { showFailure } from "@/lib/feedback/toast";
import { printHtml } from "@/lib/qr-codes/print";
import { sheetsHtml, slipCard } from "@/lib/qr-codes/printed-pages";
import { useMe, useStanding } from "@/lib/session/me";
import { fileOfInvites } from "@/lib/units/csv";
import { saveCsv } from "@/lib/units/device-files";

/** The only sight of an import's claim codes, so leaving asks first while some have reached nobody. */
export function ImportedInvites({ invited }: { invited: NonNullable<ImportResult["invited"]> }) {
  const { t } = useTranslation("units", { keyPrefix: "invites" });
  const { name } = useStanding().site;
  const sendsMail = useMe()?.server.mail;
  const unmailed = invited.filter(({ mailed }) => !mailed);
  const mailedCount = invited.length - unmailed.length;
  const slips = unmailed.length > 0 ? unmailed : invited;
  const onError = (error: Error) => showFailure(error);
  const print = useMutation({
    mutationFn: async () => printHtml(await sheetsHtml(slips.map((slip) => slipCard(name, slip)))),
    onError,
  });
  const save = useMutation({ mutationFn: () => saveCsv("invites.csv", fileOfInvites(invited)), onError });

  useLeaveGuard(unmailed.length > 0 && !print.isSuccess && !save.isSuccess, () =>
    confirm({ ...t("leave", { returnObjects: true }), destructive: true }),
  );

  return (
    <>
      {invited[0] && <ReachWarning url={invited[0].claimUrl} />}
      <Card padded>
        <Text role="heading" aria-level={2} variant="heading">
          {t("title", { count: invited.length })}
        </Text>
        {mailedCount > 0 && <Banner icon="outgoing-mail" title={t("mailed", { count: mailedCount })} />}
        {unmailed.length > 0 && (
          <Banner
            tone="warning"
            title={t("unmailed", { count: unmailed.length })}
            message={t(sendsMail ? "overLimit" : "noMail")}
          />
        )}
        <Text variant="detail">{t("hint")}</Text>
        <Button
          worksOffline
          variant={unmailed.length > 0 ? "primary" : "secondary"}
          icon="print"
          label={t("print", { count: slips.length })}
          busy={print.isPending}
          onPress={print.mutate}
        />
        <Button
          worksOffline
          variant="secondary"
          icon="save-alt"
          label={t("save")}
          busy={save.isPending}
          onPress={save.mutate}
        />
      </Card>
    </>
  );
}
