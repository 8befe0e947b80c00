import { z } from "zod";
import { endpoint, listOf, pageQuery } from "../api/endpoint";
import { calendarDate, id, instant, line } from "../api/fields";
import { weekFields } from "../api/week-fields";
import { openingSchema } from "../gates/api";

export const invitationKinds = ["visitor", "employee"] as const;

const noAccessPoint = "Choose at least one access point";

const invitationFields = {
  guestName: line(60),
  kind: z.enum(invitationKinds, "Choose visitor or employee"),
  startDate: calendarDate,
  endDate: calendarDate,
  ...weekFields,
  accessPointIds: z
    .array(id, noAccessPoint)
    .min(1, noAccessPoint)
    .overwrite((chosen) => [...new Set(chosen)]),
};

/** Two fields are compared once both are well formed, whatever else is wrong. */
const onceValid =
  (fields: Partial<Record<keyof typeof invitationFields, true>>) =>
  ({ value }: { value: unknown }) =>
    z.object(invitationFields).pick(fields).safeParse(value).success;

export const invitationForm = z
  .object(invitationFields)
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ["endDate"],
    error: "The end date cannot be before the start date",
    when: onceValid({ startDate: true, endDate: true }),
  })
  .refine(({ timeFrom, timeTo }) => timeFrom < timeTo, {
    path: ["timeTo"],
    error: "The end must be later than the start, on the same day",
    when: onceValid({ timeFrom: true, timeTo: true }),
  });

const invitationSchema = z.object({
  id,
  unitId: id,
  unitLabel: z.string(),
  /** A user's id. */
  createdBy: id,
  createdByName: z.string(),
  createdAt: instant,
  ...invitationFields,
  /** The link opens gates, so only its creator is given it. */
  token: z.string().nullable(),
  url: z.string().nullable(),
  state: z.enum(["active", "expired", "revoked"]),
});

export type InvitationForm = z.output<typeof invitationForm>;
export type Invitation = z.input<typeof invitationSchema>;

export const invitationsApi = {
  create: endpoint({
    method: "POST",
    path: "/units/:id/invitations",
    summary: "Make an invitation, for access points that its creator may open",
    body: invitationForm,
    response: invitationSchema,
    status: 201,
  }),
  list: endpoint({
    method: "GET",
    path: "/sites/:id/invitations",
    summary: "Newest first: one's own, those of the units one lives in, and for a manager all",
    query: pageQuery.extend({ state: z.literal("active").optional() }),
    response: listOf(invitationSchema),
  }),
  read: endpoint({ method: "GET", path: "/invitations/:id", summary: "One invitation", response: invitationSchema }),
  edit: endpoint({
    method: "PUT",
    path: "/invitations/:id",
    summary: "Replace an active invitation's terms, as its creator; its link and its unit stay",
    body: invitationForm,
    response: invitationSchema,
  }),
  revoke: endpoint({
    method: "POST",
    path: "/invitations/:id/revoke",
    summary: "End an invitation at once, on open pages too",
    response: invitationSchema,
  }),
  open: endpoint({
    method: "POST",
    path: "/visit/:token/open",
    summary: "Open an access point with an invitation's link",
    public: true,
    body: z.object({ accessPointId: id }),
    response: openingSchema,
  }),
};
