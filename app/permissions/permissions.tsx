import { useTranslation } from "react-i18next";
import { permissionsApi } from "@shared/permissions/api";
import { PermissionMatrix } from "@/components/permissions/permission-matrix";
import { Page, QueryState } from "@/components/ui";
import { useAccessPoints } from "@/lib/gates/use-gates";
import { useRecord } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";

export function Permissions() {
  const { t } = useTranslation("permissions");
  const { site } = useStanding();
  const points = useAccessPoints(site.id);
  const residents = useRecord("permissions", permissionsApi.ofResidents, { params: { id: site.id } });
  return (
    <Page wide title={t("title")} scroll={false}>
      <QueryState query={residents}>
        {({ permissions }) => (
          <QueryState query={points}>
            {({ items }) => <PermissionMatrix points={items} ofResidents={permissions} />}
          </QueryState>
        )}
      </QueryState>
    </Page>
  );
}
