import { screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { qrCodesApi } from "@shared/qr-codes/api";
import { unitsApi } from "@shared/units/api";
import { fillIn, goTo, meWith, press, renderApp, server, standingOf } from "./support/render-app";

const mockFiles = new Map();

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: async () => "cGljdHVyZQ==" }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: class {
    constructor(...parts) {
      this.uri = parts.join("/");
    }
    write = (text) => mockFiles.set(this.uri, text);
    arrayBuffer = async () => new ArrayBuffer(8);
  },
}));

test("a QR code goes to the phone's print sheet and share sheet", async () => {
  server.answer(qrCodesApi.current, { items: [{ id: "code", url: "https://door.example.com/v/token" }] });
  await renderApp(meWith(standingOf("manager", "home")));
  await goTo("QrCode");
  await screen.findByLabelText("QR code for Test home");
  expect(screen.queryByText("Other phones cannot use this code")).toBeNull();

  await press("Print sign");
  expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining("<h1>Test home</h1><svg") });
  await press("Save image");
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith("file:///cache/qr-code.png", expect.anything()));
});

test("a file from the phone's picker is previewed, and its import shows progress", async () => {
  const counts = { created: 900, unchanged: 0 };
  let finish;
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "units.csv", uri: "file:///units.csv", size: 8 }] });
  server.answer(unitsApi.previewImport, { ...counts, emails: 0, firstRows: [] });
  server.answer(unitsApi.importProgress, { done: 300, total: 900 });
  server.answer(unitsApi.import, () => new Promise((resolve) => (finish = resolve)));
  await renderApp(meWith(standingOf("manager", "condominium")));
  await goTo("AddUnits");
  await press("From a file", "radio");
  await press("Choose a file");
  await press("Import");
  await screen.findByText("Adding 300 of 900");
  finish(counts);
  await screen.findByText("900 added");
});

test("what was typed in one way of adding units is still there after a look at another", async () => {
  await renderApp(meWith(standingOf("manager", "condominium")));
  await goTo("AddUnits");
  await fillIn({ Name: "Penthouse" });
  await press("By range", "radio");
  expect(screen.queryByLabelText("Name")).toBeNull();
  await fillIn({ "To floor": "12" });
  await press("One", "radio");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Penthouse");
  await press("By range", "radio");
  expect(screen.getByLabelText("To floor")).toHaveDisplayValue("12");
});

test("an import says which invites were not mailed, and asks before their codes are lost", async () => {
  const invite = (label, mailed) => ({
    label,
    mailed,
    email: `${mailed}@example.com`,
    claimCode: "CODE",
    claimUrl: "https://door.example.com/c/CODE",
  });
  const counts = { created: 2, unchanged: 0 };
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "units.csv", uri: "file:///units.csv", size: 8 }] });
  server.answer(unitsApi.previewImport, { ...counts, emails: 2, firstRows: [] });
  server.answer(unitsApi.import, { ...counts, invited: [invite("1A", true), invite('=1"B', false)] });
  await renderApp({ ...meWith(standingOf("manager", "condominium")), server: { mail: true } });
  await goTo("AddUnits");
  await press("From a file", "radio");
  await press("Choose a file");
  await press("Import");
  await screen.findByText("1 invite is being mailed");
  await screen.findByText("Not mailed: the daily limit on invite mails is reached.");
  await press("Done");
  await press("Stay");

  await press("Save all links as CSV");
  expect(mockFiles.get("file:///cache/invites.csv").split("\r\n").slice(1)).toEqual([
    `"1A","true@example.com","https://door.example.com/c/CODE","CODE","yes"`,
    `"'=1""B","false@example.com","https://door.example.com/c/CODE","CODE","no"`,
  ]);
  expect(screen.getByRole("button", { name: "Save all links as CSV" })).not.toBeBusy();
  await press("Done");
  await screen.findByRole("tab", { name: "Home" });
});
