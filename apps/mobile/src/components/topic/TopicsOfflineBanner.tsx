import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/shared";
import { useIsOnline } from "@/hooks/useIsOnline";
import { themedStyles } from "@/theme";

export function TopicsOfflineBanner(): ReactElement | null {
  const { t } = useTranslation("topics");
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View style={styles.place}>
      <Banner icon="cloud-offline-outline" message={t("offline")} />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ place: { marginBottom: space.sm } }));
