import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { IssuedClaim } from "@shared/people/api";
import { staysApi, type EditedReservation, type Reservation } from "@shared/stays/api";
import { Banner, DateTimeField, FieldNote, Page, SubmitButton, TextField } from "@/components/ui";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { useWideLayout } from "@/hooks/use-wide-layout";
import { request } from "@/lib/api/request";
import { showToast } from "@/lib/feedback/toast";
import { useAccessPoints } from "@/lib/gates/use-gates";
import { useCan, useStanding } from "@/lib/session/me";
import { timeZoneLabel } from "@/lib/sites/time-zones";
import { claimOf } from "@/lib/stays/actions";
import { changesBetween, draftOf } from "@/lib/stays/draft";
import { DoorsField } from "./doors-field";
import { GuestClaimSheet } from "./guest-claim-sheet";
import { HotelPlanPrompt } from "./hotel-plan-prompt";
import { NightsStepper } from "./nights-stepper";
import { RoomField } from "./room-field";
import { StaySummary } from "./stay-summary";

interface Props {
  /** The stay to edit; with none, the form books one. */
  stay?: Reservation;
  room?: { id: string; label?: string };
}

export function ReservationForm({ stay, room }: Props) {
  const { t } = useTranslation("stays");
  const navigation = useNavigation();
  const { site } = useStanding();
  const mayEdit = useCan("stays.manage") && stay?.state !== "cancelled";
  const wide = useWideLayout();
  const hasDoors = !!useAccessPoints(site.id).data?.items.length;
  const zone = site.timezone;
  const [draft] = useState(() => draftOf(stay, room?.id, zone));
  const unedited = useRef(draft);
  const [claim, setClaim] = useState<IssuedClaim>();

  function finish(saved: EditedReservation) {
    const issued = claimOf(saved);
    if (issued) return setClaim(issued);
    showToast(t("editor.saved"));
    navigation.goBack();
  }

  const form = useSchemaForm({
    schema: staysApi.book.body,
    defaults: draft,
    save: (body): Promise<EditedReservation> =>
      stay
        ? request(staysApi.change, { params: { id: stay.id }, body: changesBetween(unedited.current, body) })
        : request(staysApi.book, { params: { id: site.id }, body }),
    refreshes: ["stays"],
    onSaved: finish,
  });

  // The form may have opened on a stored copy, and another desk may change the stay while it is open.
  const follow = useEffectEvent((latest: Reservation) => {
    if (form.isDirty) return;
    unedited.current = draftOf(latest, undefined, zone);
    form.reset(unedited.current);
  });
  useEffect(() => stay && follow(stay), [stay]);

  const { roomUnitId, checkIn, checkOut, accessPointIds = [] } = form.values;
  const newRoomId = roomUnitId && roomUnitId !== stay?.roomUnitId ? roomUnitId : undefined;
  const column = clsx("gap-4", wide && "flex-1");

  // On a phone the doors are below the fold, and a guest who is given none finds out at the door.
  const footer = (
    <>
      {hasDoors && accessPointIds.length === 0 && <FieldNote hint={t("doors.none")} />}
      {stay && newRoomId && accessPointIds.length > 0 && <Banner tone="warning" message={t("doors.moving")} />}
      <SubmitButton form={form} label={t("editor.save")} />
    </>
  );

  return (
    <Page
      wide
      title={t(stay ? "editor.title" : "book")}
      subtitle={stay && t("room", { room: stay.roomLabel })}
      footer={mayEdit && footer}
    >
      <HotelPlanPrompt inForm />
      {stay && <StaySummary stay={stay} onClaim={setClaim} onChanged={navigation.goBack} />}
      {mayEdit && (
        <View className={wide ? "flex-row gap-8" : "gap-4"}>
          <View className={column}>
            <TextField
              kind="email"
              autoComplete="off"
              autoFocus={!stay}
              label={t("editor.guestEmail")}
              hint={t(stay ? "editor.otherEmailHint" : "editor.guestEmailHint")}
              onSubmitEditing={form.submit}
              {...form.field("guestEmail")}
            />
            <RoomField label={t("editor.room")} valueLabel={room?.label} {...form.field("roomUnitId")} />
            <DateTimeField zone={zone} label={t("editor.checkIn")} {...form.field("checkIn")} />
            <DateTimeField
              zone={zone}
              label={t("editor.checkOut")}
              hint={t("editor.siteTime", { zone: timeZoneLabel(zone) })}
              {...form.field("checkOut")}
            />
            <NightsStepper {...{ checkIn, checkOut, zone }} onChange={(moved) => form.set("checkOut", moved)} />
          </View>
          <View className={column}>
            <DoorsField newRoomId={newRoomId} {...form.field("accessPointIds")} />
          </View>
        </View>
      )}
      {claim && <GuestClaimSheet claim={claim} onClose={navigation.goBack} />}
    </Page>
  );
}
