import { z } from "zod";
import { endpoint, listOf, pageQuery } from "../api/endpoint";
import { email, id, instant, optionalLine } from "../api/fields";
import { issuedClaimSchema } from "../people/api";
import { stayStates } from "./state";

export const CHECK_OUT_TOO_EARLY = "Check-out must be after check-in";

const stayPeriod = z.object({ checkIn: z.date(), checkOut: z.date() });

const stayFields = z.object({
  roomUnitId: id,
  guestEmail: email,
  checkIn: instant,
  checkOut: instant,
  accessPointIds: z.array(id).max(100, "Choose at most 100 access points"),
});

const reservationSchema = z.object({
  id,
  siteId: id,
  roomUnitId: id,
  roomLabel: z.string(),
  guestEmail: z.string(),
  /** Null, like the name, until the stay is claimed. */
  guestUserId: id.nullable(),
  guestName: z.string().nullable(),
  checkIn: instant,
  checkOut: instant,
  accessPointIds: z.array(id),
  state: z.enum(stayStates),
});

const editedSchema = reservationSchema.extend(issuedClaimSchema.partial().shape);

export const roomFilters = ["occupied", "arriving", "leaving", "free"] as const;

const roomSchema = z.object({
  id,
  label: z.string(),
  present: reservationSchema.nullable(),
  next: reservationSchema.nullable(),
});

const ownStaySchema = reservationSchema
  .pick({ id: true, siteId: true, roomLabel: true, checkIn: true, checkOut: true, state: true })
  .extend({
    siteName: z.string(),
    timezone: z.string(),
    /** The hotel's visitor page, which reaches the desk outside the stay too. */
    visitorPageUrl: z.string(),
  });

export type Reservation = z.input<typeof reservationSchema>;
export type EditedReservation = z.input<typeof editedSchema>;
export type Room = z.input<typeof roomSchema>;
export type RoomFilter = (typeof roomFilters)[number];
export type OwnStay = z.input<typeof ownStaySchema>;

export const staysApi = {
  book: endpoint({
    method: "POST",
    path: "/sites/:id/reservations",
    summary: "Book a stay; the guest takes it up with the claim code",
    body: stayFields
      .extend({ accessPointIds: stayFields.shape.accessPointIds.default([]) })
      .refine(({ checkIn, checkOut }) => checkOut > checkIn, {
        path: ["checkOut"],
        error: CHECK_OUT_TOO_EARLY,
        when: ({ value }) => stayPeriod.safeParse(value).success,
      }),
    response: reservationSchema.extend(issuedClaimSchema.shape),
    status: 201,
  }),
  list: endpoint({
    method: "GET",
    path: "/sites/:id/reservations",
    summary: "Reservations, the latest check-out first; `q` searches guests' names and emails",
    query: pageQuery.extend({ roomUnitId: id.optional(), q: optionalLine(254).optional() }),
    response: listOf(reservationSchema),
  }),
  read: endpoint({ method: "GET", path: "/reservations/:id", summary: "One reservation", response: reservationSchema }),
  change: endpoint({
    method: "PATCH",
    path: "/reservations/:id",
    summary: "Extend, shorten or move a stay; another guest gets a new claim code, and the old guest loses the stay",
    body: stayFields.partial(),
    response: editedSchema,
  }),
  cancel: endpoint({
    method: "POST",
    path: "/reservations/:id/cancel",
    summary: "Cancel a stay, which frees its room",
    response: reservationSchema,
  }),
  checkIn: endpoint({
    method: "POST",
    path: "/reservations/:id/check-in",
    summary: "Begin an upcoming stay now, if its room is free",
    response: reservationSchema,
  }),
  checkOut: endpoint({
    method: "POST",
    path: "/reservations/:id/check-out",
    summary: "End a stay now",
    response: reservationSchema,
  }),
  reissueClaim: endpoint({
    method: "POST",
    path: "/reservations/:id/claim",
    summary: "Make a new claim code; the earlier code, and whoever used it, loses the stay",
    response: editedSchema,
  }),
  rooms: endpoint({
    method: "GET",
    path: "/sites/:id/rooms",
    summary: "Rooms, each with its present and its next stay; `arriving` and `leaving` mean today, in site time",
    query: pageQuery.extend({ filter: z.enum(roomFilters).optional(), q: optionalLine(60).optional() }),
    response: listOf(roomSchema),
  }),
  own: endpoint({
    method: "GET",
    path: "/me/stays",
    summary: "One's own stays: those to come, those under way, and those that ended in the last day",
    response: listOf(ownStaySchema),
  }),
};
