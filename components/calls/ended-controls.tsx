import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Standing } from "@shared/access/standing";
import type { Ending } from "@shared/calls/call-view";
import { unitsApi } from "@shared/units/api";
import { closeCallScreen, type ActiveCall, type DialledUnit } from "@/lib/calls/active-call";
import { callUnit } from "@/lib/calls/call-unit";
import { callKeys } from "@/lib/calls/keys";
import { usePagedList } from "@/lib/queries/hooks";
import { useStandingIn } from "@/lib/session/me";
import { PillButton, RoundButton } from "./call-buttons";

const SERVICES_OFFERED = 3;

function OtherServices({ standing, unit }: { standing: Standing; unit: DialledUnit }) {
  const { t } = useTranslation("calls");
  const { items } = usePagedList("units", unitsApi.list, {
    params: { id: standing.site.id },
    query: { kind: "serviceUnit" },
  });
  const isOwn = (id: string) => standing.places.some((place) => place.unit?.id === id);
  return items
    .filter(({ id }) => id !== unit.id && !isOwn(id))
    .slice(0, SERVICES_OFFERED)
    .map((service) => (
      <PillButton
        key={service.id}
        icon="room-service"
        label={t("callNamed", { label: service.label })}
        onPress={() => callUnit(standing, service)}
      />
    ));
}

export function EndedControls({ call, ending }: { call: ActiveCall; ending: Ending }) {
  const { t } = useTranslation(["calls", "common"]);
  const standing = useStandingIn(call.siteId);
  const dialled = standing && call.direction === "outgoing" ? { standing, unit: call.unit } : undefined;
  return (
    <>
      {dialled && ending === "no_answer" && <OtherServices {...dialled} />}
      <View className="flex-row justify-center gap-[80px]">
        <RoundButton icon="close" label={t("common:close")} shortcut={callKeys.end} onPress={closeCallScreen} />
        {dialled && (
          <RoundButton
            kind="answer"
            icon="call"
            label={t("callAgain")}
            onPress={() => callUnit(dialled.standing, dialled.unit)}
          />
        )}
      </View>
    </>
  );
}
