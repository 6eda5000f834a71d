import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text, Touchable } from "@/components/primitives";
import { themedStyles } from "@/theme";

const SECTIONS = ["following", "newWork", "coauthors"] as const;
export type NetworkSection = (typeof SECTIONS)[number];

interface SectionTabsProps {
  selected: NetworkSection;
  onSelect: (section: NetworkSection) => void;
}

export function SectionTabs({ selected, onSelect }: SectionTabsProps): ReactElement {
  const { t } = useTranslation("network");
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.container}>
      {SECTIONS.map((section) => (
        <Touchable
          key={section}
          role="tab"
          aria-selected={section === selected}
          onPress={() => onSelect(section)}
          style={[styles.tab, section === selected && styles.selectedTab]}
        >
          <Text centered variant="button" tone={section === selected ? "accent" : "secondary"}>
            {t(`${section}.title`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  container: { flexDirection: "row" },
  tab: {
    flex: 1,
    justifyContent: "center",
    minHeight: size.target,
    borderBottomWidth: space.xxs,
    borderColor: colors.page,
  },
  selectedTab: { borderColor: colors.accent },
}));
