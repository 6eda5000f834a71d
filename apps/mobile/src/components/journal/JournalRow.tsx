import type { ListedJournal } from "@lamella/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/primitives";
import { themedStyles } from "@/theme";
import { formatCount, formatImpactFactor } from "@/utils/numbers";

interface JournalRowProps {
  journal: ListedJournal;
  isFavorite: boolean;
  onToggle: (journal: ListedJournal, favorite: boolean) => void;
  onOpen: (journal: ListedJournal) => void;
}

export const JournalRow = memo(function JournalRow({
  journal,
  isFavorite,
  onToggle,
  onOpen,
}: JournalRowProps): ReactElement {
  const { t } = useTranslation("journals");
  const styles = useStyles();
  const { name, abbreviation, impactFactor, weekCount } = journal;
  const hasPapers = weekCount > 0;
  return (
    <View style={styles.row}>
      <Touchable
        role="switch"
        aria-checked={isFavorite}
        aria-label={t("favorite", { journal: name })}
        onPress={() => onToggle(journal, !isFavorite)}
        style={styles.toggle}
      >
        <Icon
          name={isFavorite ? "star" : "star-outline"}
          size="lg"
          tone={isFavorite ? "accent" : "quiet"}
        />
        <View style={styles.words}>
          <Text variant="button" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="meta" tone="quiet">
            {t("facts", { abbreviation, impactFactor: formatImpactFactor(impactFactor) })}
          </Text>
        </View>
      </Touchable>
      <Touchable
        aria-label={t("papers", { journal: name, count: weekCount })}
        disabled={!hasPapers}
        onPress={() => onOpen(journal)}
        style={styles.papers}
      >
        <View style={[styles.count, hasPapers && styles.opens]}>
          <Text variant="label" tone={hasPapers ? "accent" : "quiet"}>
            {formatCount(weekCount)}
          </Text>
          {hasPapers && <Icon name="chevron-forward" size="sm" tone="accent" />}
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  row: { flexDirection: "row", borderBottomWidth: size.hairline, borderColor: colors.hairline },
  toggle: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.lg,
  },
  words: { flex: 1, gap: space.xxs },
  papers: { justifyContent: "center", paddingLeft: space.md, paddingRight: space.lg },
  count: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxs,
    minWidth: size.row + space.xs,
    minHeight: size.pill,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.round,
  },
  opens: { backgroundColor: colors.accentSoft },
}));
