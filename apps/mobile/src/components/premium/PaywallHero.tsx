import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { BrandMark } from "@/components/shared";
import type { PaywallHeading } from "@/features/premium/paywallHeading";
import { themedStyles } from "@/theme";

export function PaywallHero({ title, message }: PaywallHeading): ReactElement {
  const { t } = useTranslation("premium");
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <BrandMark size="lg" />
      <Text variant="section" tone="accent" style={styles.planName}>
        {t("name")}
      </Text>
      <Text role="heading" variant="screenTitle" centered>
        {title}
      </Text>
      <Text tone="secondary" centered>
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  hero: { alignItems: "center", gap: space.sm, padding: space.sm },
  planName: { marginTop: space.sm },
}));
