import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type ReactElement, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { createQueryClient } from "@/api/queryClient";
import { AppToasts } from "@/navigation/AppToasts";
import { i18n } from "@/i18n";
import { AppNavigation } from "@/navigation/AppNavigation";
import type { AppServices } from "@/services/appServices";
import { createRuntime, RuntimeContext } from "@/services/runtime";
import { useSessionStore } from "@/stores/sessionStore";
import { useBackgroundSync } from "@/sync/useBackgroundSync";
import { ThemeProvider } from "@/theme";
import { fonts } from "@/theme/fonts";

void preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement | null {
  const [runtime] = useState(() => createRuntime(services));
  const [signedOutClient] = useState(createQueryClient);
  const [hasFonts, fontError] = useFonts(fonts);
  const { isRestored, session } = useSessionStore();

  useEffect(() => runtime.start(), [runtime]);
  useBackgroundSync(session?.sync);

  if (!isRestored || !(hasFonts || fontError)) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={session?.cache.queryClient ?? signedOutClient}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <AppNavigation />
              <AppToasts />
            </ThemeProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
