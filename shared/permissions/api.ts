import { z } from "zod";
import { permissionFeatures } from "../access/standing";
import { endpoint, listOf, pageQuery } from "../api/endpoint";
import { id, optionalLine } from "../api/fields";
import { roles } from "../sites/types";

const permissionSchema = z
  .object({ feature: z.enum(permissionFeatures, "That is not a permission"), accessPointId: id.nullish() })
  .refine(
    ({ feature, accessPointId }) => (feature === "openAccess") === !!accessPointId,
    "openAccess takes an accessPointId, and no other permission does",
  );

const permissionSet = z.object({ permissions: z.array(permissionSchema, "Send the whole set of permissions") });

const holderSchema = permissionSet.extend({
  membershipId: id,
  displayName: z.string(),
  role: z.enum(roles),
  unitLabel: z.string().nullable(),
});

export type Permission = z.input<typeof permissionSchema>;
export type PermissionHolder = z.input<typeof holderSchema>;

export const permissionsApi = {
  matrix: endpoint({
    method: "GET",
    path: "/sites/:id/permissions",
    summary: "The site's people, each with their own permissions; `q` searches names, emails and units",
    query: pageQuery.extend({ q: optionalLine(100).optional() }),
    response: listOf(holderSchema),
  }),
  setForMember: endpoint({
    method: "PUT",
    path: "/memberships/:id/permissions",
    summary: "Replace the whole set of one membership's permissions",
    body: permissionSet,
    response: permissionSet,
  }),
  ofResidents: endpoint({
    method: "GET",
    path: "/sites/:id/resident-permissions",
    summary: "What is granted to all residents",
    response: permissionSet,
  }),
  setForResidents: endpoint({
    method: "PUT",
    path: "/sites/:id/resident-permissions",
    summary: "Replace the whole set of what is granted to all residents, present and future",
    body: permissionSet,
    response: permissionSet,
  }),
};
