import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { groupedCode } from "@shared/people/codes";
import { sitesApi, type Site } from "@shared/sites/api";
import { Button, Card, Section, Text } from "@/components/ui";
import { confirm } from "@/lib/feedback/confirm";
import { useWrite } from "@/lib/queries/hooks";
import { copyText } from "@/lib/sharing";

export function JoinCodeCard({ site: { id, joinCode } }: { site: Site }) {
  const { t } = useTranslation("sites", { keyPrefix: "joinCode" });
  const renew = useWrite(sitesApi.renewJoinCode, { refreshes: ["sites"] });

  async function askToRenew() {
    if (await confirm({ title: t("renewTitle"), message: t("renewMessage"), action: t("renewAction") }))
      renew.mutate({ params: { id } });
  }

  return (
    <Section label={t("title")}>
      <Card padded>
        <Text selectable testID="join-code" variant="display" className="text-center tracking-[2px]">
          {groupedCode(joinCode)}
        </Text>
        <Text variant="detail" className="text-center">
          {t("hint")}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          <Button
            compact
            worksOffline
            className="grow"
            variant="secondary"
            icon="content-copy"
            label={t("copy")}
            onPress={() => copyText(joinCode, t("copied"))}
          />
          <Button
            compact
            className="grow"
            variant="plain"
            icon="refresh"
            label={t("renew")}
            busy={renew.isPending}
            onPress={askToRenew}
          />
        </View>
      </Card>
    </Section>
  );
}
