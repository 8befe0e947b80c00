import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import { accountsApi } from "@shared/accounts/api";
import { planFeatures } from "@shared/subscriptions/plans";
import { Root } from "@/app/navigation/root";
import { takeCalls } from "@/lib/calls/take-calls";
import { hideToast } from "@/lib/feedback/toast";
import { navigationRef } from "@/lib/navigation";
import { queryClient } from "@/lib/queries/client";
import { stayInStep } from "@/lib/realtime/stay-in-step";
import { setServerAddress } from "@/lib/session/server-address";
import { beginSession, forgetSession } from "@/lib/session/store";
import { server } from "./scripted-server";

export { server };

export const SERVER_URL = "http://127.0.0.1:1";

const user = {
  id: "user",
  email: "ana@example.com",
  displayName: "Ana",
  pushToken: null,
  createdAt: "2027-01-01T00:00:00Z",
};

export const signedIn = { user, accessToken: "access", refreshToken: "refresh" };

export const standingOf = (role = "manager", type = "home", unit = null) => ({
  site: { id: "site", name: `Test ${type}`, type, timezone: "Europe/Lisbon" },
  places: [{ membershipId: "membership", role, unit, since: user.createdAt }],
  grants: [],
  accessPointIds: [],
  subscription: { plan: "plus", status: "active", renewsAt: "2099-01-01T00:00:00Z", features: [...planFeatures] },
});

export const meWith = (...standings) => ({
  user,
  memberships: [],
  standings,
  server: { pushGateway: false, mail: false, billing: "local" },
});

// Time moves only by `pass`, or while a `findBy` or `waitFor` waits, so a slow machine fires no timer that a fast one spares.
beforeEach(() => jest.useFakeTimers({ now: new Date("2027-03-03T12:00:00Z"), doNotFake: ["queueMicrotask"] }));
afterAll(() => jest.useRealTimers());
configure({ asyncUtilTimeout: 10_000 });
// A pending clean-up timer would keep Jest from ending.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});
beforeAll(takeCalls);
beforeAll(stayInStep);

afterEach(async () => {
  await act(async () => {
    await forgetSession();
    hideToast();
  });
  server.reset();
});

/** The whole app, signed in as `me` (from `meWith`), or signed out without it. */
export async function renderApp(me?) {
  await setServerAddress(SERVER_URL);
  if (me) {
    server.answer(accountsApi.me, me);
    await beginSession(signedIn);
  }
  render(<Root />);
  await (me ? screen.findByRole("tab", { name: "Home" }) : screen.findByRole("button", { name: "Sign in" }));
}

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export const goTo = (route, params?) => act(async () => navigationRef.navigate(route, params));

export async function press(name, role = "button") {
  // A dialog comes last, and covers a control of the same name.
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => void fireEvent.press(control));
  // React Query tells the screen of a write's progress through a timer. `pass` would draw in mid-tick, where a new
  // timer is put off by 1 ms, and Reanimated's frames would run out of order.
  await act(async () => jest.advanceTimersByTime(0));
}

export async function fillIn(values) {
  for (const [label, value] of Object.entries(values)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, value));
  }
}
