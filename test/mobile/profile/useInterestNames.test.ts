import "@/i18n";

import { renderHook } from "@testing-library/react-native";

import { useSubspecialties } from "@/features/account/useSubspecialties";
import { useInterestNames } from "@/features/profile/useInterestNames";

jest.mock("@/features/account/useSubspecialties", () => ({ useSubspecialties: jest.fn() }));

const USER = { role: "surgeon", subspecialties: ["knee", "hip"] };

test("only the user's subspecialties are named", () => {
  useSubspecialties.mockReturnValue({
    data: [
      { id: "hip", name: "Hip" },
      { id: "knee", name: "Knee" },
      { id: "spine", name: "Spine" },
    ],
  });

  const { result } = renderHook(() => useInterestNames(USER));

  expect(result.current.subspecialtyNames).toBe("Hip, Knee");
});

test("the subspecialties are counted until their names have loaded", () => {
  useSubspecialties.mockReturnValue({ data: undefined });

  const { result } = renderHook(() => useInterestNames(USER));

  expect(result.current.subspecialtyNames).toBe("2 subspecialties");
});
