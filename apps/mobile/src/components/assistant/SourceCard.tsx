import type { Source } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Icon, Text, Touchable } from "@/components/primitives";
import { Card } from "@/components/shared";
import { useOpenPaper } from "@/features/papers/usePaper";
import { themedStyles } from "@/theme";

import { CitationBadge } from "./CitationBadge";
import { PaperSummary } from "./PaperSummary";

const COLLAPSED_LINE_COUNT = 2;

export function SourceCard({ source }: { source: Source }): ReactElement {
  const { t } = useTranslation("assistant");
  const styles = useStyles();
  const openPaper = useOpenPaper();
  const [isExpanded, setExpanded] = useState(false);
  const quotes = source.passages.map((passage) => t("answer.passage", { passage }));
  return (
    <Card role="article" style={styles.card}>
      <Touchable feedback="highlight" onPress={() => openPaper(source.paper)} style={styles.row}>
        <CitationBadge number={source.number} />
        <PaperSummary paper={source.paper} />
      </Touchable>
      {quotes.length > 0 && (
        <Touchable
          aria-expanded={isExpanded}
          feedback="highlight"
          onPress={() => setExpanded(!isExpanded)}
          style={[styles.row, styles.passages]}
        >
          <Text
            variant="small"
            tone="secondary"
            numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
            style={styles.quotes}
          >
            {quotes.join(isExpanded ? "\n\n" : " ")}
          </Text>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size="sm" tone="quiet" />
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.sm, padding: space.md },
  passages: { borderTopWidth: size.hairline, borderColor: colors.hairline },
  quotes: { flex: 1 },
}));
