import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { accountsApi } from "@shared/accounts/api";
import { DOUBLE_TAP_MS } from "@shared/double-tap";
import { gatesApi } from "@shared/gates/api";
import { GATE_TIMEOUT_MS } from "@shared/gates/rules";
import { permissionsApi } from "@shared/permissions/api";
import { staysApi } from "@shared/stays/api";
import { MAX_BAR_TEXT_SCALE } from "@/constants/theme";
import { useConnectivity } from "@/lib/network/online";
import { columnsFor, fitColumns } from "@/lib/permissions/columns";
import { draftOf, nightsOf } from "@/lib/stays/draft";
import { goTo, meWith, pass, press, renderApp, server, standingOf } from "./support/render-app";

const pointOf = (name, status = "online") => ({ id: name, name, status, lastResult: null, lastAt: null });
const gateButton = (name) => screen.getByRole("button", { name: `Open ${name}` });
const presses = () => server.frames.filter(({ type }) => type === "gate.open");

async function renderHome(changes = {}) {
  server.answer(gatesApi.list, { items: [pointOf("Front"), pointOf("Garage"), pointOf("Shed", "offline")] });
  await renderApp(meWith({ ...standingOf(), accessPointIds: ["Front", "Shed"], ...changes }));
}

afterEach(() => act(async () => useConnectivity.setState({ hasNetwork: true })));

describe("Home's gate buttons", () => {
  it("offer only permitted points, send one press for a double tap, and say opened on the device's word", async () => {
    await renderHome();
    await screen.findByText("Tap to open");
    await press("Open Front");
    await press("Open Front");
    expect(presses()).toEqual([{ type: "gate.open", accessPointId: "Front" }]);
    expect(screen.queryByText("Garage")).toBeNull();
    expect(gateButton("Shed")).toBeDisabled();
    expect(screen.queryByText("Opened")).toBeNull();

    await server.emit({ type: "gate.result", accessPointId: "Front", result: "ok" });
    expect(screen.getByText("Opened")).toBeVisible();
    await press("Open Front");
    expect(presses()).toHaveLength(1);
    await pass(DOUBLE_TAP_MS);
    await press("Open Front");
    expect(presses()).toHaveLength(2);
    await server.emit({ type: "error", code: "forbidden", message: "No permission", accessPointId: "Front" });
    expect(screen.getByText("No permission")).toBeVisible();
  });

  it("give up on a silent server after 8 s, and send nothing again", async () => {
    await renderHome();
    await screen.findByText("Tap to open");
    await press("Open Front");
    await pass(GATE_TIMEOUT_MS - 1);
    expect(screen.getByText("Opening…")).toBeVisible();
    await pass(1);
    expect(screen.getByText("Gate did not respond")).toBeVisible();
    expect(presses()).toHaveLength(1);
  });

  it("are disabled while the phone is offline, and queue nothing", async () => {
    await renderHome();
    await screen.findByText("Tap to open");
    await act(async () => useConnectivity.setState({ hasNetwork: false }));
    expect(gateButton("Front")).toBeDisabled();
    await press("Open Front");
    await act(async () => useConnectivity.setState({ hasNetwork: true }));
    expect(gateButton("Front")).toBeEnabled();
    expect(presses()).toEqual([]);
  });

  it("make way for the upgrade prompt once the subscription has expired", async () => {
    await renderHome({ subscription: { ...standingOf().subscription, status: "expired", features: [] } });
    expect(await screen.findByText("Upgrade to use this")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Open Front" })).toBeNull();
  });
});

describe("the permissions matrix", () => {
  const open = (accessPointId) => ({ feature: "openAccess", accessPointId });
  const toggle = (name) => screen.findByRole("switch", { name });

  it("turns its columns, and saves a toggle with those that are out of view", async () => {
    const doors = Array.from({ length: 200 }, (_, index) => pointOf(`Door ${index + 1}`));
    const rui = { membershipId: "rui", displayName: "Rui", role: "resident", permissions: [open("Door 1")] };
    server.answer(gatesApi.list, { items: doors });
    server.answer(permissionsApi.matrix, { items: [rui], nextCursor: null });
    server.answer(permissionsApi.ofResidents, { permissions: [open("Door 2")] });
    server.answer(permissionsApi.setForMember, ({ body }) => body);
    await renderApp(meWith(standingOf("manager", "condominium")));
    await goTo("Permissions");
    expect(await toggle("Door 1 for Rui")).toBeChecked();
    expect(await toggle("Door 2 for Rui")).toBeChecked();
    expect(await toggle("Door 2 for Rui")).toBeDisabled();

    const next = `Door ${screen.getAllByRole("switch", { name: /for Rui/ }).length + 1}`;
    await press("Later columns");
    expect(screen.queryByRole("switch", { name: "Door 1 for Rui" })).toBeNull();
    await press(`${next} for Rui`, "switch");
    expect(server.requests.find(({ method, url }) => method === "PUT" && url.endsWith("/permissions")).body).toEqual({
      permissions: [open("Door 1"), open(next)],
    });
  });

  it("fits two gates and both features on a small phone, and never overflows", () => {
    const columnsNamed = (...names) => columnsFor(names.map((name) => pointOf(name)));
    expect(fitColumns(columnsNamed("Front gate", "Garage"), 360, 1, false).atOnce).toBe(4);
    const long = columnsNamed(...Array(200).fill("W".repeat(60)));
    for (const width of [320, 360, 768, 1152]) {
      for (const stacked of [false, true]) {
        const { atOnce, columnWidth } = fitColumns(long, width, MAX_BAR_TEXT_SCALE, stacked);
        expect(columnWidth).toBeGreaterThanOrEqual(44);
        expect(atOnce * columnWidth).toBeLessThanOrEqual(stacked ? width : width - 100);
      }
    }
  });
});

describe("Home's subscription banner", () => {
  it("tells a resident when gates would stop, while the plan is still active", async () => {
    await renderApp(meWith(standingOf("resident", "condominium")));
    expect(await screen.findByText("A manager renews it. If not, gates stop on 8 Jan 2099.")).toBeVisible();
  });

  it("is kept from a hotel's guests", async () => {
    const standing = standingOf("guest", "hotel");
    await renderApp(meWith({ ...standing, subscription: { ...standing.subscription, status: "grace" } }));
    expect(screen.queryByText(/gates stop/)).toBeNull();
  });
});

describe("a reservation", () => {
  it.each([
    ["2031-03-30T02:00:30+01:00", "2031-03-30T11:00:00+01:00"],
    ["2031-03-29T23:00:00Z", "2031-03-30T11:00:00+01:00"],
    ["2031-03-30T09:00:00+01:00", "2031-03-31T11:00:00+01:00"],
  ])("for a walk-in at %s is one night, until %s", (now, checkOut) => {
    jest.setSystemTime(new Date(now));
    const draft = draftOf(undefined, undefined, "Europe/Lisbon");
    expect([draft.checkOut, nightsOf(draft, "Europe/Lisbon")]).toEqual([checkOut, 1]);
  });

  it("follows another desk's change, and is extended from there", async () => {
    const stay = {
      id: "stay",
      roomUnitId: "3f2b8c1e-0000-4000-8000-000000000101",
      roomLabel: "101",
      guestEmail: "gil@example.com",
      checkIn: "2099-01-01T15:00:00.000Z",
      checkOut: "2099-01-02T11:00:00.000Z",
      accessPointIds: [],
      state: "upcoming",
    };
    server.answer(staysApi.read, stay);
    server.answer(staysApi.change, stay);
    await renderApp(meWith(standingOf("manager", "hotel")));
    await goTo("Reservation", { reservationId: stay.id });
    await screen.findByText("1 night");
    server.answer(staysApi.read, { ...stay, checkOut: "2099-01-04T11:00:00.000Z" });
    await server.emit({ type: "changed", topics: ["stays"] });
    await screen.findByText("3 nights");

    await press("One night more");
    await press("Save reservation");
    expect(server.requests.find(({ method }) => method === "PATCH").body).toEqual({ checkOut: "2099-01-05T11:00:00Z" });
  });
});

test("out of sight the app asks for nothing, and catches up when it is opened", async () => {
  const moveTo = (state) =>
    act(async () => AppState.addEventListener.mock.calls.forEach(([kind, tell]) => kind === "change" && tell(state)));
  await renderApp(meWith(standingOf("manager", "home")));
  await moveTo("background");
  server.requests.length = 0;
  server.answer(accountsApi.me, meWith(standingOf("manager", "hotel")));
  await server.emit({ type: "changed", topics: ["me"] });
  await server.emit({ type: "ready" });
  expect(server.requests.filter(({ method }) => method === "GET")).toEqual([]);
  await moveTo("active");
  await screen.findByRole("tab", { name: "Rooms" });
});
