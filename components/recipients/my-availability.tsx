import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MINUTE } from "@shared/durations";
import { recipientsApi } from "@shared/recipients/api";
import { Banner, Button, Card, SwitchRow } from "@/components/ui";
import { confirm } from "@/lib/feedback/confirm";
import { i18n } from "@/lib/i18n";
import { useRecord, useWrite } from "@/lib/queries/hooks";
import { wordsFor } from "@/lib/recipients/wording";
import { useStanding } from "@/lib/session/me";

const MAX_NAMED = 4;

/** "1A, 1B and Concierge" */
function labelsOf(lines: { label: string }[]) {
  const labels = lines.slice(0, MAX_NAMED).map(({ label }) => label);
  const count = lines.length - labels.length;
  const last = count > 0 ? i18n.t("recipients:mine.more", { count }) : (labels.pop() ?? "");
  return labels.length > 0 ? i18n.t("recipients:mine.and", { others: labels.join(", "), last }) : last;
}

/** One switch for all that this person answers in the site, and every reason of theirs why it would not ring. */
export function MyAvailability() {
  const { t } = useTranslation("recipients");
  const navigation = useNavigation();
  const { site } = useStanding();
  const params = { id: site.id };
  // Quiet hours begin and end with no event to announce it.
  const { data } = useRecord("recipients", recipientsApi.availability, { params, refetchInterval: MINUTE });
  const write = useWrite(recipientsApi.setAvailability, { refreshes: ["recipients"] });
  if (!data || (data.units.length === 0 && !data.standIn)) return null;

  const { units, standIn } = data;
  const standInLabel = t(site.type === "hotel" ? "mine.standInOfHotel" : "mine.standIn");
  const lines = [...units, ...(standIn ? [{ ...standIn, label: standInLabel, inQuietHours: false }] : [])];
  const off = lines.filter(({ available }) => !available);
  const ringing = lines.filter(({ available, inQuietHours }) => available && !inQuietHours);
  const quiet = units.filter(({ available, inQuietHours }) => available && inQuietHours);
  const uncovered = units.filter(({ kind, othersOn }) => kind === "serviceUnit" && !othersOn);
  const isOn = off.length < lines.length;
  const words = wordsFor(...units);
  const uncoveredNotice = {
    title: t("mine.uncovered"),
    message: t("mine.uncoveredHint", { units: labelsOf(uncovered) }),
  };
  const [firstQuiet] = quiet;

  async function set(available: boolean) {
    const question = { ...uncoveredNotice, action: t("mine.goOffDuty"), cancel: t("mine.stayOnDuty") };
    if (available || uncovered.length === 0 || (await confirm(question))) write.mutate({ params, body: { available } });
  }

  const whileOn = ringing.length > 0 ? t("mine.on", { units: labelsOf(ringing) }) : t("mine.silent");
  return (
    <View className="gap-2">
      <Card>
        <SwitchRow
          icon={ringing.length > 0 ? "ring-volume" : "phone-disabled"}
          title={t("switch", words)}
          detail={isOn ? whileOn : t("mine.off", words)}
          value={write.isPending ? write.variables.body.available : isOn}
          onChange={set}
        />
      </Card>
      {!isOn && uncovered.length > 0 && <Banner tone="warning" {...uncoveredNotice} />}
      {isOn && off.length > 0 && (
        <Banner tone="warning" message={t("mine.partlyOff", { units: labelsOf(off) })}>
          <Button compact variant="secondary" label={t("mine.switchAllOn")} onPress={() => set(true)} />
        </Banner>
      )}
      {firstQuiet && (
        <Banner tone="warning" icon="bedtime" message={t("mine.quiet", { units: labelsOf(quiet) })}>
          <Button
            compact
            worksOffline
            variant="secondary"
            label={t("mine.changeQuiet")}
            onPress={() => navigation.navigate("Recipients", { unitId: firstQuiet.id })}
          />
        </Banner>
      )}
    </View>
  );
}
