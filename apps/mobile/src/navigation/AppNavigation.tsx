import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useClearNotificationsOnSignOut } from "@/features/notifications/useClearNotificationsOnSignOut";
import { useRuntime } from "@/services/runtime";
import { type Theme, useTheme } from "@/theme";

import { createLinking } from "./linking";
import { RootStack } from "./RootStack";
import { screenNameOf } from "./screenName";

function navigationThemeOf({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.hairline,
      notification: colors.error,
    },
  };
}

export function AppNavigation(): ReactElement {
  const { t } = useTranslation("navigation");
  const { services, navigationRef } = useRuntime();
  const { apiUrl } = services;
  const theme = useTheme();
  const linking = useMemo(() => createLinking(apiUrl), [apiUrl]);
  useClearNotificationsOnSignOut();

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationThemeOf(theme)}
      linking={linking}
      documentTitle={{
        formatter: (_, route) => t("pageTitle", { screen: t(screenNameOf(route)) }),
      }}
      onReady={hideSplashScreen}
    >
      <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
      <RootStack />
    </NavigationContainer>
  );
}
