import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/primitives";
import { useOpenLink } from "@/features/papers/useOpenLink";
import { themedStyles } from "@/theme";

const DISCLAIMER_URL = "https://www.ncbi.nlm.nih.gov/About/disclaimer.html";

/** NLM's terms of use ask for both the credit and the link. */
export function PaperCredit(): ReactElement {
  const { t } = useTranslation("paper");
  const styles = useStyles();
  const openLink = useOpenLink();
  return (
    <View>
      <Text variant="meta" tone="quiet">
        {t("credit.text")}
      </Text>
      <Touchable onPress={() => openLink(DISCLAIMER_URL)} style={styles.link}>
        <Text variant="chip" tone="accent">
          {t("credit.link")}
        </Text>
        <Icon name="open-outline" size="sm" tone="accent" />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  link: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: space.xs,
    minHeight: size.target,
  },
}));
