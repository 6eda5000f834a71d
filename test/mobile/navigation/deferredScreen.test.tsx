import { act, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Text } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { i18n } from "@/i18n";
import { DeferredTabScreen } from "@/navigation/DeferredScreen";
import { ThemeProvider } from "@/theme";

const FRAME_MS = 17;

function renderLibraryTab() {
  render(
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ThemeProvider>
          <DeferredTabScreen name="Library">
            <Text>Content</Text>
          </DeferredTabScreen>
        </ThemeProvider>
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the first frame has the tab's title and not its content", () => {
  renderLibraryTab();
  expect(screen.getByText("Library")).toBeOnTheScreen();
  expect(screen.queryByText("Content")).toBeNull();
});

test("the next frame replaces the title with the content", () => {
  renderLibraryTab();
  act(() => jest.advanceTimersByTime(FRAME_MS));
  expect(screen.getByText("Content")).toBeOnTheScreen();
  expect(screen.queryByText("Library")).toBeNull();
});
