import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { isManager } from "@shared/access/authority";
import { Button, Card, CardRow, Section, Tag, type IconName } from "@/components/ui";
import { useStanding } from "@/lib/session/me";
import { hideChecklist, useSetupProgress } from "@/lib/sites/checklist";

export const SetupChecklist = () => (isManager(useStanding()) ? <Steps /> : null);

function Steps() {
  const { t } = useTranslation("sites", { keyPrefix: "checklist" });
  const { navigate } = useNavigation();
  const { site } = useStanding();
  const progress = useSetupProgress(site);
  if (!progress) return null;
  const { done, homeUnitId } = progress;

  function addPeople() {
    if (homeUnitId) navigate("Recipients", { unitId: homeUnitId });
    else if (site.type === "hotel") navigate("AddUnits", { kind: "serviceUnit" });
    else navigate("PrintSheets", { sheet: "slips" });
  }

  function step(name: keyof typeof done, icon: IconName, title: string, detail: string, onPress: () => void) {
    if (done[name])
      return (
        <CardRow
          icon="check"
          tone="success"
          title={name === "unit" || name === "code" ? t(`${name}Done`) : title}
          trailing={<Tag tone="success" label={t("done")} />}
          onPress={onPress}
        />
      );
    // The later steps need a unit.
    const open = name === "unit" || done.unit;
    return (
      <CardRow
        {...{ icon, title, detail }}
        titleTone={open ? "primary" : "muted"}
        onPress={open ? onPress : undefined}
      />
    );
  }

  const people = step("people", "group-add", t(`people.${site.type}`), t(`peopleHint.${site.type}`), addPeople);

  return (
    <Section
      label={t("title")}
      action={
        done.unit && (
          <Button
            compact
            worksOffline
            variant="plain"
            label={t("hide")}
            spokenLabel={t("hideSpoken")}
            onPress={() => hideChecklist(site.id)}
          />
        )
      }
    >
      <Card>
        {step("unit", "add-home", t("unit"), t(`unitHint.${site.type}`), () => navigate("AddUnits"))}
        {/* A hotel's code calls nothing until there is a desk. */}
        {site.type === "hotel" && people}
        {step("code", "qr-code-2", t("code"), t("codeHint"), () => navigate("QrCode"))}
        {site.type !== "hotel" && people}
        {done.unit && step("gate", "sensor-door", t("gate"), t("gateHint"), () => navigate("AccessPoints"))}
      </Card>
    </Section>
  );
}
