import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import type { AccessPoint } from "@shared/gates/api";
import { permissionsApi, type Permission, type PermissionHolder } from "@shared/permissions/api";
import { countsAsResident } from "@shared/permissions/residents";
import { BarText, EmptyState, PagedList, SearchField, Text } from "@/components/ui";
import { MAX_BAR_TEXT_SCALE } from "@/constants/theme";
import { useDebounced } from "@/hooks/use-debounced";
import { useLargeText } from "@/hooks/use-large-text";
import { columnsFor, features, fitColumns } from "@/lib/permissions/columns";
import { usePagedList } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";
import { ColumnPager } from "./column-pager";
import { MatrixHeader } from "./matrix-header";
import { MatrixRow } from "./matrix-row";

const ofManagers: Permission[] = features.map((feature) => ({ feature }));

/** People down, access points and features across. */
export function PermissionMatrix({ points, ofResidents }: { points: AccessPoint[]; ofResidents: Permission[] }) {
  const { t } = useTranslation(["permissions", "common"]);
  const { site } = useStanding();
  const [search, setSearch] = useState("");
  const q = useDebounced(search.trim()) || undefined;
  const people = usePagedList("permissions", permissionsApi.matrix, {
    params: { id: site.id },
    query: { q },
    transient: !!q,
  });

  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const [turnedTo, setTurnedTo] = useState(0);
  const stacked = useLargeText();
  const columns = columnsFor(points);
  const { atOnce, columnWidth } = fitColumns(columns, width, Math.min(fontScale, MAX_BAR_TEXT_SCALE), stacked);
  const first = Math.min(turnedTo, columns.length - atOnce);
  const grid = { columns: columns.slice(first, first + atOnce), columnWidth, stacked };

  function rowOf({ membershipId, displayName, role, unitLabel, permissions }: PermissionHolder) {
    const roleName = t(`common:roles.${role === "recipient" && site.type === "hotel" ? "staff" : role}`);
    return (
      <MatrixRow
        // The list reuses rows, and a save under way must stay with its own person.
        key={membershipId}
        {...grid}
        holder={{ membershipId }}
        name={displayName}
        detail={[roleName, unitLabel].filter(Boolean).join(" · ")}
        saved={permissions}
        implied={[...(role === "manager" ? ofManagers : []), ...(countsAsResident({ role, site }) ? ofResidents : [])]}
      />
    );
  }

  const showsResidents = site.type !== "hotel" || ofResidents.length > 0;
  const header = (
    <>
      <Text variant="detail" className="border-b border-border px-4 py-2">
        {t(showsResidents ? "legend" : "hotelLegend")}
      </Text>
      {showsResidents && (
        <MatrixRow
          {...grid}
          holder={{ residentsOf: site.id }}
          name={t("residents")}
          detail={t("residentsHint")}
          saved={ofResidents}
        />
      )}
    </>
  );

  return (
    // A screen further back in the stack measures nothing.
    <View className="flex-1" onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || width)}>
      <SearchField className="mx-4 my-3" label={t("search")} value={search} onChange={setSearch} />
      <BarText>
        {atOnce < columns.length && (
          <ColumnPager first={first} atOnce={atOnce} columns={columns} onChange={setTurnedTo} />
        )}
        <MatrixHeader {...grid} />
      </BarText>
      <PagedList
        list={people}
        keyOf={({ membershipId }) => membershipId}
        renderItem={rowOf}
        empty={<EmptyState icon="search-off" title={t("common:noMatches")} />}
        header={q ? undefined : header}
      />
    </View>
  );
}
