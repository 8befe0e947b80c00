import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { recordError, setUserId } from "@react-native-firebase/crashlytics";
import { act, screen, waitFor } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import * as SecureStore from "expo-secure-store";
import { accountsApi } from "@shared/accounts/api";
import { linking } from "@/app/navigation/linking";
import { fillIn, goTo, meWith, press, renderApp, server, SERVER_URL, signedIn, standingOf } from "./support/render-app";

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: { extra: { crashReports: true } } },
}));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: () => "crashlytics",
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

const tabNames = () => screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel);

const setNetwork = (isConnected) => act(async () => NetInfo.addEventListener.mock.calls[0][0]({ isConnected }));

test("signing in uses the server that was typed, and keeps the tokens in the secure store alone", async () => {
  await renderApp();
  server.answer({ method: "GET", path: "/health" }, {});
  server.answer(accountsApi.login, signedIn);
  server.answer(accountsApi.me, meWith());

  await press(/^Server/);
  await fillIn({ "Server address": "not an address" });
  await press("Use this server");
  await screen.findByText("Enter an address such as intercom.example.com");
  await fillIn({ "Server address": " LocalHost:2/c/ABCD " });
  await press("Use this server");
  await screen.findByText("https://localhost:2");

  await fillIn({ Email: "ana@example.com", Password: "a long password" });
  await press("Sign in");
  await screen.findByText("Welcome, Ana");
  expect(server.requests.map(({ url }) => url)).toContain("https://localhost:2/auth/login");
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    expect.stringContaining("localhost_2"),
    expect.stringContaining(signedIn.refreshToken),
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain("refreshToken");
});

test("at the limit of devices, another is signed out only if the person agrees", async () => {
  await renderApp();
  const full = { error: { code: "limit_reached", message: "Too many devices" } };
  server.answer(accountsApi.login, ({ body }) => (body.replaceDevice ? signedIn : full));
  server.answer(accountsApi.me, meWith());

  await fillIn({ Email: "ana@example.com", Password: "a long password" });
  await press("Sign in");
  await press("Cancel");
  await screen.findByText("Too many devices");
  await press("Sign in");
  await press("Sign it out");
  await screen.findByText("Welcome, Ana");
});

test("the form's errors and the server's stand beside their fields, and typed text is not lost unasked", async () => {
  await renderApp();
  const taken = "An account with this email already exists";
  server.answer(accountsApi.register, { error: { code: "conflict", message: taken, fields: { email: taken } } });

  await press("Create an account");
  await fillIn({ "Your name": "Ana", Email: "ana@example.com", Password: "short" });
  await press("Create account");
  await screen.findByText("Use at least 8 characters");
  await fillIn({ Password: "a long password" });
  await press("Create account");
  await screen.findByText(taken);

  await press("Back");
  await press("Keep editing");
  expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Ana");
});

test.each([
  ["manager", "home", null, ["Home", "Calls", "Alerts", "Settings"]],
  ["resident", "condominium", "residence", ["Home", "Calls", "Units", "Alerts", "Settings"]],
  ["manager", "hotel", null, ["Home", "Calls", "Rooms", "Alerts", "Settings"]],
  ["recipient", "hotel", "serviceUnit", ["Home", "Calls", "Rooms", "Alerts", "Settings"]],
  ["guest", "hotel", "room", ["Home", "Services", "Alerts", "Settings"]],
])("a %s in a %s meets only their own tabs and settings", async (role, type, kind, tabs) => {
  await renderApp(meWith(standingOf(role, type, kind && { id: "unit", label: "12", kind })));
  expect(tabNames()).toEqual(tabs);

  await press("Settings", "tab");
  await screen.findByText("Account");
  expect(!!screen.queryByText("Site settings")).toBe(role === "manager");
  if (role === "guest") expect(screen.queryByText("Recipients")).toBeNull();
});

test("with no network a write is disabled, and signing out still empties the secure store", async () => {
  await renderApp(meWith(standingOf()));
  await goTo("Account");
  await setNetwork(false);
  await screen.findByText(/You're offline/);
  expect(screen.getByRole("button", { name: "Delete account" })).toBeDisabled();

  await press("Sign out");
  await screen.findByText("Sign out?");
  await press("Sign out");
  await screen.findByText("Forgot your password?");
  expect(await SecureStore.getItemAsync(SecureStore.setItemAsync.mock.lastCall[0])).toBeNull();
  await setNetwork(true);
});

test("a screen that crashes is reported with the user's id alone, and the way Home drops what it could not draw", async () => {
  const me = meWith(standingOf());
  await renderApp({ ...me, user: { ...me.user, email: { cannot: "be drawn" } } });
  const logged = jest.spyOn(console, "error").mockImplementation(() => {});
  await goTo("Account");
  server.answer(accountsApi.me, me);
  await press("Back to Home");
  logged.mockRestore();

  await screen.findByText("Home · Manager");
  await goTo("Account");
  await screen.findByText(me.user.email);
  expect(recordError).toHaveBeenCalledWith("crashlytics", expect.any(Error));
  expect(setUserId).toHaveBeenLastCalledWith("crashlytics", me.user.id);
});

test("a reply that the server has since refused is not kept for reading offline", async () => {
  const stored = () => AsyncStorage.getItem(`cache:${signedIn.user.id}`);
  await renderApp(meWith(standingOf()));
  await waitFor(async () => expect(await stored()).toContain("Test home"));

  server.answer(accountsApi.me, { error: { code: "forbidden", message: "Not yours" } });
  await server.emit({ type: "changed", topics: ["me"] });
  await waitFor(async () => expect(await stored()).not.toContain("Test home"));
});

test("an invitation link goes to the visitor page", async () => {
  await renderApp();
  expect(linking.getStateFromPath("i/token")).toBeUndefined();
  expect(Linking.openURL).toHaveBeenCalledWith(`${SERVER_URL}/i/token`);
});
