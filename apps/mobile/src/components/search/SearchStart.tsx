import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Icon, Text, Touchable } from "@/components/primitives";
import { ScrollBody, SectionLabel } from "@/components/shared";
import type { RecentSearches } from "@/features/search/useRecentSearches";
import { themedStyles } from "@/theme";

const TIPS = [
  { name: "words", icon: "text-outline" },
  { name: "reference", icon: "link-outline" },
] as const;

interface SearchStartProps {
  recent: RecentSearches;
  onSelect: (query: string) => void;
}

export function SearchStart({ recent, onSelect }: SearchStartProps): ReactElement {
  const { t } = useTranslation("search");
  const styles = useStyles();
  return (
    <ScrollBody contentContainerStyle={styles.body}>
      {recent.queries.length > 0 && (
        <View>
          <SectionLabel label={t("recent.title")} />
          <View style={styles.rows}>
            {recent.queries.map((query) => (
              <Touchable
                key={query}
                feedback="highlight"
                onPress={() => onSelect(query)}
                style={styles.row}
              >
                <Icon name="time-outline" tone="quiet" />
                <Text numberOfLines={1} style={styles.text}>
                  {query}
                </Text>
              </Touchable>
            ))}
          </View>
          <Button kind="plain" label={t("recent.clear")} onPress={recent.clear} />
        </View>
      )}
      <SectionLabel label={t("tips.title")} />
      {TIPS.map(({ name, icon }) => (
        <View key={name} style={styles.tip}>
          <Icon name={icon} tone="accent" />
          <View style={styles.text}>
            <Text variant="bodyStrong">{t(`tips.${name}.title`)}</Text>
            <Text variant="small" tone="secondary">
              {t(`tips.${name}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </ScrollBody>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  body: { paddingTop: space.xl },
  rows: { marginTop: space.sm, marginHorizontal: -space.lg },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.target,
    paddingHorizontal: space.lg,
  },
  tip: { flexDirection: "row", gap: space.md },
  text: { flex: 1, gap: space.xxs },
}));
