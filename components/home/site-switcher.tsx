import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { describeStanding } from "@/lib/home/describe-standing";
import { switchSite, useMe, useStanding } from "@/lib/session/me";
import { siteIcons } from "../sites/site-icons";
import { Card, CheckRow, Icon, Sheet, Text } from "../ui";
import { SiteChoices } from "./site-choices";

/** Home's heading: the site that is showing, and the way to the others. */
export function SiteSwitcher() {
  const { t } = useTranslation("home");
  const active = useStanding();
  const standings = useMe()?.standings ?? [];
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t("switchSite", { name: active.site.name })}
        onPress={() => setOpen(true)}
        className="min-h-11 max-w-full self-start pb-4 active:opacity-60"
      >
        <View className="flex-row items-center gap-1">
          <Text variant="title" numberOfLines={1} className="shrink">
            {active.site.name}
          </Text>
          <Icon name="expand-more" size={24} color="primary" />
        </View>
      </Pressable>
      <View pointerEvents="none" className="-mt-4">
        <Text variant="detail" numberOfLines={1}>
          {describeStanding(active)}
        </Text>
      </View>
      <Sheet title={t("sites")} visible={open} onClose={close}>
        <View role="radiogroup" aria-label={t("sites")} className="gap-2">
          <Card>
            {standings.map((standing) => (
              <CheckRow
                key={standing.site.id}
                role="radio"
                icon={siteIcons[standing.site.type]}
                title={standing.site.name}
                detail={describeStanding(standing)}
                value={standing.site.id === active.site.id}
                onChange={() => {
                  close();
                  switchSite(standing.site.id);
                }}
              />
            ))}
          </Card>
          {standings.length > 1 && (
            <Text variant="detail" className="px-1">
              {t("ringsForAll")}
            </Text>
          )}
        </View>
        <SiteChoices onChoose={close} />
      </Sheet>
    </>
  );
}
