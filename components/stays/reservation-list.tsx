import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, PagedList } from "@/components/ui";
import { useStanding } from "@/lib/session/me";
import { useReservations } from "@/lib/stays/queries";
import { guestOf, periodOf } from "@/lib/stays/words";
import { HotelPlanPrompt } from "./hotel-plan-prompt";
import { StayStateTag } from "./stay-state-tag";

export function ReservationList({ empty, ...query }: { q?: string; roomUnitId?: string; empty: ReactElement }) {
  const { t } = useTranslation("stays");
  const navigation = useNavigation();
  const { timezone } = useStanding().site;
  return (
    <PagedList
      list={useReservations(query)}
      keyOf={({ id }) => id}
      renderItem={(stay) => (
        <ListRow
          title={guestOf(stay)}
          detail={t("list.detail", { room: stay.roomLabel, period: periodOf(stay, timezone) })}
          trailing={<StayStateTag state={stay.state} />}
          onPress={() => navigation.navigate("Reservation", { reservationId: stay.id })}
        />
      )}
      header={<HotelPlanPrompt />}
      empty={empty}
    />
  );
}
