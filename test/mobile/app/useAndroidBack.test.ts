import { useIsFocused } from "@react-navigation/native";
import { renderHook } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { useAndroidBack } from "@/hooks/useAndroidBack";

jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn() }));

beforeEach(() => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(BackHandler, "addEventListener");
});
afterEach(() => jest.restoreAllMocks());

test("a focused screen consumes Back", () => {
  const onBack = jest.fn();
  useIsFocused.mockReturnValue(true);
  renderHook(() => useAndroidBack(onBack));

  const [, handleBack] = BackHandler.addEventListener.mock.lastCall;

  expect(handleBack()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

test("a covered screen leaves Back to the screen above it", () => {
  useIsFocused.mockReturnValue(false);
  renderHook(() => useAndroidBack(jest.fn()));

  expect(BackHandler.addEventListener).not.toHaveBeenCalled();
});
