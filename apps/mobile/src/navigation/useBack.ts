import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { screenNameOf } from "./screenName";

/** The props of a `Header` that names the screen below this one and returns to it. */
export function useBack(): { onBack: () => void; backLabel: string } {
  const { t } = useTranslation("navigation");
  const navigation = useNavigation();
  const { key } = useRoute();
  const below = useNavigationState(({ routes }) =>
    screenNameOf(routes[routes.findIndex((route) => route.key === key) - 1]),
  );
  return { onBack: () => navigation.goBack(), backLabel: t(below) };
}
