import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/shared";
import { useServices } from "@/hooks/useServices";
import type { NotificationCategory } from "@/services/notifications/types";

const SCREEN_BY_CATEGORY = { digest: "Digest", deadlines: "Conferences" } as const;

/** Opens the screen of a tapped notification, and displays in-app notices. */
export function useNotificationRouting(): void {
  const { t } = useTranslation("notifications");
  const { notifications } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    function openScreen(category: NotificationCategory): void {
      navigation.navigate(SCREEN_BY_CATEGORY[category]);
    }

    return notifications.subscribe({
      onOpen: openScreen,
      onNotice: ({ category, title, body }) =>
        showToast({
          message: t("notice", { title, body }),
          action: { label: t("open"), onPress: () => openScreen(category) },
        }),
    });
  }, [notifications, navigation, t]);
}
