import { type FeedItem, SCORE_WEIGHTS } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "@/components/primitives";
import { ProgressBar } from "@/components/shared";
import { toPoints } from "@/features/feed/scorePoints";
import { NUMERALS } from "@/features/papers/evidence";
import { themedStyles } from "@/theme";
import { formatImpactFactor } from "@/utils/numbers";

import { TERM_ICONS } from "./termIcons";

/** Every bar is on one scale, so a longer one counts for more. */
const FULL_BAR = Math.max(...Object.values(SCORE_WEIGHTS));

interface ScorePartProps {
  item: FeedItem;
  term: keyof FeedItem["scoreParts"];
}

/** One term of the score: what earned it, and how much of the most that it can give. */
export function ScorePart({ item, term }: ScorePartProps): ReactElement {
  const { t } = useTranslation(["feed", "evidence"]);
  const styles = useStyles();
  const part = item.scoreParts[term];
  const isEarned = part > 0;

  function describeCause(): string {
    const { evidenceLevel, levelSource, journal } = item.paper;
    if (term === "impact") return formatImpactFactor(journal.impactFactor);
    if (term === "evidence" && evidenceLevel) {
      const level = t("evidence:level", { numeral: NUMERALS[evidenceLevel] });
      return levelSource === "stated" ? level : t("why.estimated", { level });
    }
    return item.reasons.flatMap(({ type, label }) => (type === term ? label : [])).join(", ");
  }

  const words = isEarned
    ? t(`why.earned.${term}`, { cause: describeCause() })
    : t(`why.missed.${term}`);
  return (
    <View style={styles.part}>
      <Icon name={TERM_ICONS[term]} tone={isEarned ? "accent" : "quiet"} />
      <View style={styles.body}>
        <View accessible style={styles.line}>
          <Text variant="small" tone={isEarned ? "main" : "quiet"} style={styles.words}>
            {words}
          </Text>
          <Text variant="label" tone={isEarned ? "accent" : "quiet"}>
            {toPoints(part)}{" "}
            <Text variant="meta" tone="quiet">
              {t("why.of", { most: toPoints(SCORE_WEIGHTS[term]) })}
            </Text>
          </Text>
        </View>
        {isEarned && (
          <View aria-hidden style={{ width: `${(100 * SCORE_WEIGHTS[term]) / FULL_BAR}%` }}>
            <ProgressBar progress={part / SCORE_WEIGHTS[term]} label={words} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  part: { flexDirection: "row", gap: space.md, paddingBottom: space.xs },
  body: { flex: 1, gap: space.sm },
  line: { flexDirection: "row", alignItems: "baseline", gap: space.md },
  words: { flex: 1 },
}));
