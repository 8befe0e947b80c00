import { act, screen } from "@testing-library/react-native";
import { gatesApi } from "@shared/gates/api";
import { GATE_TIMEOUT_MS } from "@shared/gates/rules";
import { useConnectivity } from "@/lib/network/online";
import { meWith, press, renderApp, server, standingOf } from "./support/render-app";

const pointOf = (name, status = "online") => ({ id: name, name, status, lastResult: null, lastAt: null });
const gateButton = (name) => screen.getByRole("button", { name: `Open ${name}` });
const presses = () => server.frames.filter(({ type }) => type === "gate.open");

async function renderHome(changes = {}) {
  server.answer(gatesApi.list, { items: [pointOf("Front"), pointOf("Garage"), pointOf("Shed", "offline")] });
  await renderApp(meWith({ ...standingOf(), accessPointIds: ["Front", "Shed"], ...changes }));
}

afterEach(() => {
  jest.useRealTimers();
  act(() => useConnectivity.setState({ hasNetwork: true }));
});

describe("Home's gate buttons", () => {
  it("offer only permitted points, send one press, and say opened on the device's word", async () => {
    await renderHome();
    await press("Open Front");
    await press("Open Front");
    expect(presses()).toEqual([{ type: "gate.open", accessPointId: "Front" }]);
    expect(screen.queryByText("Garage")).toBeNull();
    expect(gateButton("Shed")).toBeDisabled();
    expect(screen.queryByText("Opened")).toBeNull();

    await server.emit({ type: "gate.result", accessPointId: "Front", result: "ok" });
    expect(screen.getByText("Opened")).toBeVisible();
    await press("Open Front");
    await server.emit({ type: "error", code: "forbidden", message: "No permission", accessPointId: "Front" });
    expect(screen.getByText("No permission")).toBeVisible();
  });

  it("give up on a silent server after 8 s, and send nothing again", async () => {
    await renderHome();
    await screen.findByText("Tap to open");
    jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick", "setImmediate"] });
    await press("Open Front");
    await act(async () => jest.advanceTimersByTime(GATE_TIMEOUT_MS - 1));
    expect(screen.getByText("Opening…")).toBeVisible();
    await act(async () => jest.advanceTimersByTime(1));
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
