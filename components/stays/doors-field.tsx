import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AccessPointPicker } from "@/components/gates/access-point-picker";
import { Button, type FieldProps } from "@/components/ui";
import { useAccessPoints } from "@/lib/gates/use-gates";
import { useStanding } from "@/lib/session/me";
import { useReservations } from "@/lib/stays/queries";

interface Props extends Omit<FieldProps<string[]>, "label"> {
  /** The room that the guest is being given, if any: chosen for a new stay, or moved to. */
  newRoomId: string | undefined;
}

/** No door belongs to a room, so the best guide to a room's doors is what its other guests were given. */
export function DoorsField({ newRoomId, ...field }: Props) {
  const { t } = useTranslation("stays");
  const points = useAccessPoints(useStanding().site.id).data?.items ?? [];
  const others = useReservations({ roomUnitId: newRoomId }, !!newRoomId).items;
  const model = others.find((stay) => stay.roomUnitId === newRoomId && stay.accessPointIds.length > 0);
  const usual = points.filter(({ id }) => model?.accessPointIds.includes(id));
  const chosen = field.value ?? [];
  const differs = usual.length !== chosen.length || usual.some(({ id }) => !chosen.includes(id));

  return (
    <View className="gap-3">
      {model && usual.length > 0 && (
        <Button
          compact
          worksOffline
          disabled={!differs}
          variant="secondary"
          label={t("doors.usual", { room: model.roomLabel, doors: usual.map(({ name }) => name).join(", ") })}
          onPress={() => field.onChange(usual.map(({ id }) => id))}
        />
      )}
      <AccessPointPicker {...field} />
    </View>
  );
}
