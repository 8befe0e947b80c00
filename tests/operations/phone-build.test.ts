import { cpSync, readFileSync, symlinkSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { launch, removeFolder, temporaryFolder } from "../support/processes";

const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", NODE_NO_WARNINGS: "1" };

/** Generates the Xcode and Gradle projects in a copy of the app's configuration. It takes no phone SDK. */
async function prebuild(extraFiles = {}) {
  const cwd = temporaryFolder();
  onTestFinished(() => removeFolder(cwd));
  for (const name of ["package.json", "app.config.ts", "react-native.config.js", "theme.config.cjs", "assets"]) {
    cpSync(name, join(cwd, name), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(cwd, "node_modules"));
  for (const [name, content] of Object.entries(extraFiles)) writeFileSync(join(cwd, name), content);

  async function run(program, ...args) {
    const { code, output } = await launch(resolve("node_modules/.bin", program), args, { cwd, env }).exited;
    expect(code, output).toBe(0);
    return output;
  }
  await run("expo", "prebuild", "--no-install");
  const linking = await run("expo-modules-autolinking", "react-native-config", "--platform", "android", "--json");
  return {
    read: (path) => readFileSync(join(cwd, path), "utf8"),
    linked: Object.keys(JSON.parse(linking).dependencies),
  };
}

test("the phone projects ask for the camera and the microphone, and hold no Firebase without its files", async () => {
  const { read, linked } = await prebuild();
  const plist = read("ios/Intercom/Info.plist");
  expect(plist).toMatch(/NSCameraUsageDescription<\/key>\s*<string>The person/);
  expect(plist).toMatch(/NSMicrophoneUsageDescription<\/key>\s*<string>The person/);
  expect(plist).toMatch(/UIBackgroundModes<\/key>\s*<array>\s*<string>audio/);
  for (const permission of ["CAMERA", "RECORD_AUDIO", "POST_NOTIFICATIONS"]) {
    expect(read("android/app/src/main/AndroidManifest.xml")).toContain(`"android.permission.${permission}"/>`);
  }

  expect(linked).toContain("react-native-webrtc");
  expect(linked.join() + read("android/app/build.gradle") + read("ios/Intercom/AppDelegate.swift")).not.toMatch(
    /firebase|google-services/i,
  );
});

test("with the Google files, they start Crashlytics", async () => {
  const { read, linked } = await prebuild({
    "google-services.json": "{}",
    "GoogleService-Info.plist": '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
  });
  expect(linked).toContain("@react-native-firebase/crashlytics");
  expect(read("android/app/build.gradle")).toContain("com.google.firebase.crashlytics");
  expect(read("ios/Intercom/AppDelegate.swift")).toContain("FirebaseApp.configure()");
});
