import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { themedStyles } from "@/theme";

import { BrandMark } from "./BrandMark";

export function Wordmark(): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <BrandMark />
      <Text variant="heading">{t("appName")}</Text>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
}));
