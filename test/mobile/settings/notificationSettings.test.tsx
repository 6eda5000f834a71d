import { render, screen, userEvent } from "@testing-library/react-native";

import "@/i18n";
import { NotificationSettings } from "@/components/settings/NotificationSettings";
import { useNotificationStore } from "@/features/notifications/notificationStore";
import { RuntimeContext } from "@/services/runtime";
import { useSessionStore } from "@/stores/sessionStore";
import { signedOutEngine } from "@/sync/signedOutEngine";

import { createMemoryServices } from "../support/memoryServices";

function renderSettings(notificationState) {
  const services = createMemoryServices();
  const engine = { ...signedOutEngine, write: jest.fn(async () => true) };
  Object.assign(services.notifications, notificationState);
  useNotificationStore.setState({ permission: undefined });
  useSessionStore.setState({ session: { sync: { engine } } });
  render(
    <RuntimeContext value={{ services }}>
      <NotificationSettings />
    </RuntimeContext>,
  );
  return { ...services, engine };
}

const findDigestSwitch = (state) =>
  screen.findByRole("switch", { name: /Weekly digest/, ...state });

test("turning a switch on asks for permission", async () => {
  const { notifications } = renderSettings({ permission: "undetermined" });
  await userEvent.press(await findDigestSwitch({ checked: false, disabled: false }));
  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  expect(await findDigestSwitch({ checked: true })).toBeTruthy();
});

test("turning a switch off stores only its category", async () => {
  const { engine } = renderSettings({ permission: "granted" });
  await userEvent.press(await findDigestSwitch({ checked: true }));
  expect(engine.write).toHaveBeenCalledWith([
    { kind: "notificationSetting", key: "digest", value: { enabled: false } },
  ]);
});

test("a switch gives haptic feedback", async () => {
  const { haptics } = renderSettings({ permission: "granted" });
  await userEvent.press(await findDigestSwitch({ checked: true }));
  expect(haptics.tick).toHaveBeenCalledTimes(1);
});

test("denying permission shows the hint", async () => {
  renderSettings({ permission: "undetermined", promptResult: "denied" });
  await userEvent.press(await findDigestSwitch({ disabled: false }));
  expect(await screen.findByText(/appear only in the app/)).toBeTruthy();
});

test("with permission denied, a row opens the system settings", async () => {
  const { notifications } = renderSettings({ permission: "denied" });
  await userEvent.press(await screen.findByText("Open system settings"));
  expect(notifications.openSystemSettings).toHaveBeenCalledTimes(1);
});
