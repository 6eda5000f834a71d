import { Platform } from "react-native";

import { createDeviceServices } from "@/services/deviceServices";
import { devicePasskeys } from "@/services/passkeys";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => true }));
jest.mock("@react-native-community/netinfo", () => ({}));
jest.mock("react-native-passkeys", () => {
  throw new Error("react-native-passkeys was imported.");
});
jest.mock("expo-notifications", () => {
  throw new Error("expo-notifications was imported.");
});

afterEach(() => jest.restoreAllMocks());

test("Expo Go reports passkeys as unsupported without importing their library", () => {
  expect(devicePasskeys.isSupported()).toBe(false);
});

test("a browser gets in-app notices without importing expo-notifications", async () => {
  jest.replaceProperty(Platform, "OS", "web");

  expect(await createDeviceServices().notifications.getPermission()).toBe("unsupported");
});
