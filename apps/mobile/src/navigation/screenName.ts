import { getFocusedRouteNameFromRoute, type Route } from "@react-navigation/native";

import type { RootStackParamList, TabParamList } from "./types";

type ScreenName = Exclude<keyof RootStackParamList, "Tabs"> | keyof TabParamList;

/** The screen that a route shows. For the tabs, that is the open tab. */
export function screenNameOf(route: Route<string> | undefined): ScreenName {
  const name = route?.name === "Tabs" ? getFocusedRouteNameFromRoute(route) : route?.name;
  return (name ?? "Feed") as ScreenName;
}
