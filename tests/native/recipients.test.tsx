import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { recipientsApi } from "@shared/recipients/api";
import { draggedTop, scrolledAfter } from "@/lib/recipients/ordering";
import { goTo, meWith, press, renderApp, server, standingOf } from "./support/render-app";

// Under Jest no view has a tag or a place on a screen. The browser's tests scroll a real page.
jest.mock("react-native-reanimated", () => {
  const reanimated = jest.requireActual("react-native-reanimated");
  return { __esModule: true, ...reanimated, measure: () => null, useScrollOffset: () => reanimated.useSharedValue(0) };
});

const unit = { id: "unit", label: "House", kind: "residence" };
const names = { user: "Ana", ben: "Ben", caio: "Caio" };

const listOf = (userIds) => ({
  siteId: "site",
  unit,
  items: userIds.map((userId, index) => ({
    userId,
    displayName: names[userId],
    position: index + 1,
    available: true,
    quietHours: [],
    source: "own",
    role: "resident",
    status: "ready",
    keepsPlace: false,
  })),
  nextCursor: null,
  ringsFirst: userIds[0],
  invited: [],
  unlisted: [],
});

const seePrimary = (name) =>
  waitFor(() => expect(screen.getAllByTestId("recipient")[0]).toHaveTextContent(`${name}Primary`, { exact: false }));

/** Gives a way to read the order that the server holds. */
async function openRecipients() {
  let order = Object.keys(names);
  server.answer(recipientsApi.list, () => listOf(order));
  server.answer(recipientsApi.reorder, ({ body }) => listOf((order = body.userIds)));
  await renderApp(meWith(standingOf()));
  await goTo("Recipients", { unitId: unit.id });
  await seePrimary("Ana (you)");
  return () => order;
}

test("a row is moved by dragging, and by a screen reader's actions", async () => {
  const order = await openRecipients();
  await act(async () =>
    fireGestureHandler(getByGestureTestId("drag-caio"), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationY: -130 },
      { state: State.END },
    ]),
  );
  await seePrimary("Caio");
  await waitFor(() => expect(order()).toEqual(["caio", "user", "ben"]));

  const ben = screen.getByRole("button", { name: "Ben" });
  await act(async () => fireEvent(ben, "accessibilityAction", { nativeEvent: { actionName: "moveUp" } }));
  await waitFor(() => expect(order()).toEqual(["caio", "ben", "user"]));
});

test("a held row scrolls the page only when pushed into an edge, stays in view, and stops at the list's end", () => {
  const atBottomEdge = { rowTop: 630, rowHeight: 70, listHeight: 1400, viewTop: 210, viewHeight: 500 };
  const frame = (travel, scrolled = 0) => scrolledAfter(16, atBottomEdge, travel, scrolled);
  expect([frame(0), frame(-200)]).toEqual([0, 0]);
  expect(frame(10)).toBeGreaterThan(0);
  expect(frame(80)).toBeGreaterThan(frame(10));
  expect(frame(-420)).toBeLessThan(0);
  expect([frame(300, 700), frame(-900, -220)]).toEqual([702, -222]);
  expect([0, 702].map((scrolled) => draggedTop(atBottomEdge, 300, scrolled))).toEqual([640, 1330]);
});

test("an order that the server refuses is undone, with the reason", async () => {
  await openRecipients();
  server.answer(recipientsApi.reorder, { error: { code: "conflict", message: "The list has changed" } });
  await press("Ben");
  await press("Make primary");
  await screen.findByText("The list has changed");
  await press("Close");
  await seePrimary("Ana (you)");
});
