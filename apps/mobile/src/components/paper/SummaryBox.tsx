import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/primitives";
import { Card, SectionLabel } from "@/components/shared";
import { themedStyles } from "@/theme";

export function SummaryBox({ summary }: { summary: string }): ReactElement {
  const { t } = useTranslation("paper");
  const styles = useStyles();
  return (
    <Card style={styles.box}>
      <SectionLabel tone="accent" label={t("summary")} />
      <Text selectable>{summary}</Text>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: { backgroundColor: colors.accentSoft, borderColor: colors.accentSoft },
}));
