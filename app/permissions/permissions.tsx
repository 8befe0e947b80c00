import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { AccessPoint } from "@shared/gates/api";
import { permissionsApi, type Permission, type PermissionHolder } from "@shared/permissions/api";
import { countsAsResident } from "@shared/permissions/residents";
import { PermissionRow } from "@/components/permissions/permission-row";
import { EmptyState, Page, PagedList, QueryState, SearchField } from "@/components/ui";
import { useDebounced } from "@/hooks/use-debounced";
import { useAccessPoints } from "@/lib/gates/use-gates";
import { usePagedList, useRecord } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";

const ofManagers: Permission[] = [{ feature: "alerts" }, { feature: "invitations" }];

function Matrix({ points, ofResidents }: { points: AccessPoint[]; ofResidents: Permission[] }) {
  const { t } = useTranslation(["permissions", "common"]);
  const { site } = useStanding();
  const [search, setSearch] = useState("");
  const q = useDebounced(search.trim()) || undefined;
  const people = usePagedList("permissions", permissionsApi.matrix, {
    params: { id: site.id },
    query: { q },
    transient: !!q,
  });

  function rowOf({ membershipId, displayName, role, unitLabel, permissions }: PermissionHolder) {
    const roleName = t(`common:roles.${role === "recipient" && site.type === "hotel" ? "staff" : role}`);
    return (
      <PermissionRow
        // The list reuses rows, and a save under way must stay with its own person.
        key={membershipId}
        holder={{ membershipId }}
        name={displayName}
        detail={[roleName, unitLabel].filter(Boolean).join(" · ")}
        saved={permissions}
        implied={[...(role === "manager" ? ofManagers : []), ...(countsAsResident({ role, site }) ? ofResidents : [])]}
        points={points}
      />
    );
  }

  const showsResidents = !q && (site.type !== "hotel" || ofResidents.length > 0);
  return (
    <>
      <SearchField className="mx-4 mb-1 mt-3" label={t("search")} value={search} onChange={setSearch} />
      <PagedList
        list={people}
        keyOf={({ membershipId }) => membershipId}
        renderItem={rowOf}
        empty={<EmptyState icon="search-off" title={t("common:noMatches")} />}
        header={
          showsResidents ? (
            <PermissionRow
              holder={{ residentsOf: site.id }}
              name={t("residents")}
              detail={t("residentsHint")}
              saved={ofResidents}
              points={points}
            />
          ) : undefined
        }
      />
    </>
  );
}

export function Permissions() {
  const { t } = useTranslation("permissions");
  const { site } = useStanding();
  const points = useAccessPoints(site.id);
  const residents = useRecord("permissions", permissionsApi.ofResidents, { params: { id: site.id } });
  return (
    <Page title={t("title")} scroll={false}>
      <QueryState query={residents}>
        {({ permissions }) => (
          <QueryState query={points}>{({ items }) => <Matrix points={items} ofResidents={permissions} />}</QueryState>
        )}
      </QueryState>
    </Page>
  );
}
