import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { can, refusalOf } from "@shared/access/authority";
import type { UnitKind } from "@shared/sites/types";
import type { Unit } from "@shared/units/api";
import { Avatar, IconButton, ListRow, type IconName } from "@/components/ui";
import { callUnit } from "@/lib/calls/call-unit";
import { wordsFor } from "@/lib/recipients/wording";
import { useStanding } from "@/lib/session/me";

const icons: Record<UnitKind, IconName> = { residence: "home", room: "bed", serviceUnit: "room-service" };

export function UnitRow({ unit }: { unit: Unit }) {
  const { t } = useTranslation("units");
  const { navigate } = useNavigation();
  const standing = useStanding();
  const notes = [
    unit.kind === "serviceUnit" && t("kinds.serviceUnit"),
    standing.places.some((place) => place.unit?.id === unit.id) && t("list.mine"),
    unit.standInOnly && t("list.standInOnly", wordsFor(unit)),
    unit.qrCallsPaused && t("list.paused"),
  ];
  // With a lapsed plan the button stays, and leads to the upgrade prompt.
  const callable = standing.site.type !== "home" && refusalOf(standing, "call.place", { unit })?.code !== "forbidden";

  return (
    <ListRow
      title={unit.label}
      detail={notes.filter(Boolean).join(" · ")}
      leading={
        <Avatar
          icon={icons[unit.kind]}
          tone={unit.standInOnly ? "warning" : unit.kind === "serviceUnit" ? "success" : "primary"}
        />
      }
      onPress={can(standing, "unit.view", { unit }) ? () => navigate("Unit", { unitId: unit.id }) : undefined}
      actions={
        callable && (
          <IconButton
            icon="call"
            color="success-text"
            label={t("list.call", { label: unit.label })}
            onPress={() => callUnit(standing, unit)}
          />
        )
      }
    />
  );
}
