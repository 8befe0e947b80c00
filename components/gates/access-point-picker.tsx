import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { AccessPoint } from "@shared/gates/api";
import { searchKeyOf } from "@shared/units/labels";
import { Card, CheckRow, Field, QueryState, SearchField, Text, toggled, type FieldProps } from "@/components/ui";
import { useAccessPoints } from "@/lib/gates/use-gates";
import { useStanding } from "@/lib/session/me";

const SHOWN_UNCHOSEN = 6;

interface Props extends Omit<FieldProps<string[]>, "label"> {
  /** Offers only these, in place of all that the person can see. */
  among?: string[];
}

/** A hotel may have a door for every room, so a long list shows what is chosen and a few of what is searched for. */
function Choices({ points, value, onChange, ...frame }: Props & { points: AccessPoint[] }) {
  const { t } = useTranslation("gates");
  const [search, setSearch] = useState("");
  // A point that was deleted meanwhile has no row by which to unchoose it.
  const chosen = (value ?? []).filter((id) => points.some((point) => point.id === id));
  const matches = points.filter(({ name }) => searchKeyOf(name).includes(searchKeyOf(search)));
  const offered = matches.slice(0, SHOWN_UNCHOSEN);
  const rows = points.filter((point) => chosen.includes(point.id) || offered.includes(point));
  const hidden = matches.filter((point) => !rows.includes(point)).length;

  return (
    <Field {...frame} label={t("points.choose")} hint={points.length > 0 ? frame.hint : t("points.noneToChoose")}>
      {points.length > SHOWN_UNCHOSEN && <SearchField label={t("points.search")} value={search} onChange={setSearch} />}
      {rows.length > 0 && (
        <Card>
          {rows.map(({ id, name }) => (
            <CheckRow
              key={id}
              title={name}
              value={chosen.includes(id)}
              onChange={() => onChange(toggled(chosen, id))}
            />
          ))}
        </Card>
      )}
      {hidden > 0 && <Text variant="detail">{t("points.more", { count: hidden })}</Text>}
      {!!search && matches.length === 0 && <Text variant="detail">{t("points.noMatches")}</Text>}
    </Field>
  );
}

/** A form's field for any number of the active site's access points. */
export function AccessPointPicker({ among, ...field }: Props) {
  return (
    <QueryState query={useAccessPoints(useStanding().site.id)}>
      {({ items }) => <Choices {...field} points={items.filter(({ id }) => !among || among.includes(id))} />}
    </QueryState>
  );
}
