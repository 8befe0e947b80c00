import type { AccessPoint } from "@shared/gates/api";
import type { Permission } from "@shared/permissions/api";
import { i18n } from "../i18n";

const NAME_WIDTH = { narrowest: 104, widest: 260 };
const COLUMN_WIDTH = { narrowest: 62, widest: 128 };
const LETTER_WIDTH = 7;

export interface Column {
  key: string;
  label: string;
  permission: Permission;
}

export const features = ["invitations", "alerts"] as const;

export const columnsFor = (points: AccessPoint[]): Column[] => [
  ...points.map(({ id, name }) => ({
    key: id,
    label: name,
    permission: { feature: "openAccess" as const, accessPointId: id },
  })),
  ...features.map((feature) => ({
    key: feature,
    label: i18n.t(`permissions:features.${feature}`),
    permission: { feature },
  })),
];

/** Wide enough for the longest word of a label, and for all of it on three lines, as far as a column may grow. */
const widthFor = ({ label }: Column) =>
  LETTER_WIDTH * Math.max(label.length / 3, ...label.split(" ").map((word) => word.length));

/** How many columns are in view, and how wide. Large text is `stacked`: each name has a line above its switches. */
export function fitColumns(columns: Column[], width: number, textScale: number, stacked: boolean) {
  const within = ({ narrowest, widest }: typeof NAME_WIDTH, wanted: number) =>
    Math.min(Math.max(wanted, narrowest), widest) * textScale;
  const room = stacked ? width : width - within(NAME_WIDTH, width / 4);
  const needed = within(COLUMN_WIDTH, Math.max(width / 11, ...columns.map(widthFor)));
  const atOnce = Math.min(Math.floor(room / needed), columns.length) || 1;
  return { atOnce, columnWidth: Math.floor(Math.min(room / atOnce, COLUMN_WIDTH.widest * textScale)) };
}
