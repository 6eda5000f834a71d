import type { Paper } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { displayTitle } from "@/components/paper/displayTitle";
import { EvidenceChips } from "@/components/paper/EvidenceChips";
import { FlagChips } from "@/components/paper/FlagChips";
import { Text } from "@/components/primitives";
import { themedStyles } from "@/theme";
import { formatDate } from "@/utils/dates";

export function PaperSummary({ paper }: { paper: Paper }): ReactElement {
  const { t } = useTranslation("assistant");
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Text variant="button">{displayTitle(paper.title)}</Text>
        <Text variant="meta" tone="quiet">
          {t("answer.sourceLine", {
            journal: paper.journal.abbreviation,
            year: formatDate(paper.pubDate, "year"),
          })}
        </Text>
      </View>
      <EvidenceChips paper={paper}>
        <FlagChips paper={paper} />
      </EvidenceChips>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  summary: { flexShrink: 1, gap: space.sm },
  heading: { gap: space.xxs },
}));
