import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { IssuedClaim } from "@shared/people/api";
import { staysApi, type EditedReservation, type Reservation } from "@shared/stays/api";
import { AccessPointPicker } from "@/components/gates/access-point-picker";
import { DateTimeField, Page, SubmitButton, Text, TextField } from "@/components/ui";
import { UnitField } from "@/components/units/unit-field";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { request } from "@/lib/api/request";
import { showToast } from "@/lib/feedback/toast";
import { useCan, useStanding } from "@/lib/session/me";
import { changesBetween, draftOf } from "@/lib/stays/draft";
import { GuestClaimSheet } from "./guest-claim-sheet";
import { HotelPlanPrompt } from "./hotel-plan-prompt";
import { StayActions } from "./stay-actions";
import { StayStateTag } from "./stay-state-tag";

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
  const [draft] = useState(() => draftOf(stay, room?.id, site.timezone));
  const [claim, setClaim] = useState<IssuedClaim>();

  function finish({ claimCode, claimUrl, mailed = false }: EditedReservation) {
    if (claimCode && claimUrl) return setClaim({ claimCode, claimUrl, mailed });
    showToast(t("editor.saved"));
    navigation.goBack();
  }

  const form = useSchemaForm({
    schema: staysApi.book.body,
    defaults: draft,
    save: (body): Promise<EditedReservation> =>
      stay
        ? request(staysApi.change, { params: { id: stay.id }, body: changesBetween(draft, body) })
        : request(staysApi.book, { params: { id: site.id }, body }),
    refreshes: ["stays"],
    onSaved: finish,
  });

  return (
    <Page
      title={t(stay ? "editor.title" : "book")}
      footer={<SubmitButton form={form} label={t("editor.save")} disabled={!mayEdit} />}
    >
      <HotelPlanPrompt />
      {stay && (
        <View className="flex-row items-center gap-3">
          <StayStateTag state={stay.state} />
          <Text variant="detail" className="flex-1">
            {stay.guestName ? t("editor.claimed", { name: stay.guestName }) : t("editor.unclaimed")}
          </Text>
        </View>
      )}
      <TextField
        kind="email"
        autoComplete="off"
        autoFocus={!stay}
        label={t("editor.guestEmail")}
        hint={stay && t("editor.guestEmailHint")}
        onSubmitEditing={form.submit}
        {...form.field("guestEmail")}
      />
      <UnitField kind="room" label={t("editor.room")} valueLabel={room?.label} {...form.field("roomUnitId")} />
      <DateTimeField zone={site.timezone} label={t("editor.checkIn")} {...form.field("checkIn")} />
      <DateTimeField
        zone={site.timezone}
        label={t("editor.checkOut")}
        hint={t("editor.siteTime", { zone: site.timezone })}
        {...form.field("checkOut")}
      />
      <AccessPointPicker {...form.field("accessPointIds")} />
      {stay && <StayActions stay={stay} onDone={finish} />}
      {claim && <GuestClaimSheet claim={claim} onClose={navigation.goBack} />}
    </Page>
  );
}
