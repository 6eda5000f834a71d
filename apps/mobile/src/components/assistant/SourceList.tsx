import type { Source } from "@lamella/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { SectionLabel } from "@/components/shared";
import { themedStyles } from "@/theme";

import { SourceCard } from "./SourceCard";

export const SourceList = memo(function SourceList({
  sources,
}: {
  sources: Source[];
}): ReactElement | null {
  const { t } = useTranslation("assistant");
  const styles = useStyles();
  if (sources.length === 0) return null;
  return (
    <View style={styles.list}>
      <SectionLabel label={t("answer.sources")} />
      {sources.map((source) => (
        <SourceCard key={source.number} source={source} />
      ))}
      <Text variant="meta" tone="quiet">
        {t("answer.disclaimer")}
      </Text>
    </View>
  );
});

const useStyles = themedStyles(({ space }) => ({ list: { gap: space.md, marginTop: space.xs } }));
