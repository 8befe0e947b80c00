import { useTranslation } from "react-i18next";
import { CheckList, Field, QueryState, type FieldProps } from "@/components/ui";
import { useAccessPoints } from "@/lib/gates/use-gates";
import { useStanding } from "@/lib/session/me";

interface Props extends Omit<FieldProps<string[]>, "label"> {
  /** Offers only these, in place of all that the person can see. */
  among?: string[];
}

/** A form's field for any number of the active site's access points. */
export function AccessPointPicker({ among, onChange, ...field }: Props) {
  const { t } = useTranslation("gates");
  const label = t("points.choose");
  return (
    <QueryState query={useAccessPoints(useStanding().site.id)}>
      {({ items }) => {
        const offered = items.filter(({ id }) => !among || among.includes(id));
        if (offered.length === 0) {
          return (
            <Field label={label} hint={t("points.noneToChoose")} error={field.error}>
              {null}
            </Field>
          );
        }
        return (
          <CheckList
            {...field}
            label={label}
            options={offered.map(({ id, name }) => ({ value: id, label: name }))}
            // A point that was deleted meanwhile has no row by which to unchoose it.
            onChange={(chosen) => onChange(chosen.filter((id) => offered.some((point) => point.id === id)))}
          />
        );
      }}
    </QueryState>
  );
}
