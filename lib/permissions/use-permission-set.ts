import { useMutation } from "@tanstack/react-query";
import { permissionsApi, type Permission } from "@shared/permissions/api";
import { request } from "../api/request";
import { showFailure } from "../feedback/toast";
import { refreshTopics } from "../queries/client";

const same = (one: Permission, other: Permission) =>
  one.feature === other.feature && (one.accessPointId ?? null) === (other.accessPointId ?? null);

export const includesPermission = (set: Permission[], permission: Permission) =>
  set.some((held) => same(held, permission));

export type Holder = { membershipId: string } | { residentsOf: string };

/** A toggle shows at once, and goes back if it cannot be saved. Quick toggles are saved in the order they were made. */
export function usePermissionSet(holder: Holder, saved: Permission[]) {
  const [endpoint, id] =
    "membershipId" in holder
      ? [permissionsApi.setForMember, holder.membershipId]
      : [permissionsApi.setForResidents, holder.residentsOf];
  const save = useMutation({
    scope: { id },
    mutationFn: (permissions: Permission[]) => request(endpoint, { params: { id }, body: { permissions } }),
    onSuccess: () => refreshTopics("permissions"),
    onError: showFailure,
  });
  const held = save.isPending ? save.variables : saved;

  return {
    held,
    toggle(permission: Permission) {
      const others = held.filter((other) => !same(other, permission));
      save.mutate(others.length < held.length ? others : [...held, permission]);
    },
  };
}
