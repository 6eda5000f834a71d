import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon, Text } from "@/components/primitives";
import { Card } from "@/components/shared";
import { themedStyles } from "@/theme";

export function PasskeysEmpty(): ReactElement {
  const { t } = useTranslation("passkeys");
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Icon name="finger-print-outline" size="xl" tone="accent" />
      <Text role="heading" aria-level={2} variant="heading" centered>
        {t("empty.title")}
      </Text>
      <Text variant="small" tone="secondary" centered>
        {t("empty.message")}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { alignItems: "center", padding: space.xxl },
}));
