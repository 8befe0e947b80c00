import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton, SelectField, Text } from "@/components/ui";
import type { Column } from "@/lib/permissions/columns";

/** With more turns than this, a column can be picked by name. */
const FEW_TURNS = 4;

interface Props {
  /** The index of the first column in view. */
  first: number;
  atOnce: number;
  columns: Column[];
  onChange(first: number): void;
}

/** Turning the columns, in place of scrolling sideways, keeps the names in view and draws few of 200 points. */
export function ColumnPager({ first, atOnce, columns, onChange }: Props) {
  const { t } = useTranslation("permissions");
  const count = columns.length;
  const last = first + atOnce;
  const shown = t("pager.shown", { count: atOnce, first: first + 1, last, total: count });
  return (
    <View className="-mt-1 flex-row items-end justify-end pb-1 pl-4 pr-1">
      {count > atOnce * FEW_TURNS ? (
        <SelectField
          className="mb-0.5 max-w-xs flex-1"
          label={shown}
          options={columns.map(({ label }, index) => ({ value: String(index), label }))}
          value={String(first)}
          onChange={(index) => onChange(Number(index))}
        />
      ) : (
        <Text variant="detail" aria-live="polite" className="shrink self-center">
          {shown}
        </Text>
      )}
      <IconButton
        worksOffline
        icon="chevron-left"
        label={t("pager.earlier")}
        disabled={first === 0}
        onPress={() => onChange(Math.max(first - atOnce, 0))}
      />
      <IconButton
        worksOffline
        icon="chevron-right"
        label={t("pager.later")}
        disabled={last === count}
        onPress={() => onChange(last)}
      />
    </View>
  );
}
