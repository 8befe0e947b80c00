import { useTranslation } from "react-i18next";
import type { Person } from "@shared/people/api";
import { Avatar, ListRow, type ListRowProps } from "@/components/ui";
import { placeName, roleName } from "@/lib/people/places";
import { useUserId } from "@/lib/session/store";

/** In a card it stands in its own unit's list, and so leaves the unit out. */
export function MemberRow({ person, ...row }: { person: Person } & Pick<ListRowProps, "inCard" | "onPress">) {
  const { t } = useTranslation("people");
  const { userId, displayName: name, role } = person;
  return (
    <ListRow
      {...row}
      leading={<Avatar name={name} tone={role === "manager" ? "success" : "primary"} />}
      title={userId === useUserId() ? t("you", { name }) : name}
      detail={row.inCard ? roleName(person) : placeName(person)}
    />
  );
}
