import type { Paper } from "@lamella/contract";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text, Touchable } from "@/components/primitives";
import { Chip } from "@/components/shared";
import { themedStyles } from "@/theme";

import { displayTitle } from "./displayTitle";
import { EvidenceChips } from "./EvidenceChips";
import { FlagChips } from "./FlagChips";
import { SourceLine } from "./SourceLine";

interface PaperRowProps {
  paper: Paper;
  onOpen: (paper: Paper) => void;
  /** Why the paper is in this list. */
  reason?: ReactNode;
  /** Icon buttons at the end of the last line. */
  actions?: ReactNode;
  isOpened?: boolean;
  isNewlyIndexed?: boolean;
  /** Truncates the summary. Unlimited by default. */
  maxSummaryLines?: number;
}

/** A paper, as every list shows it. */
export const PaperRow = memo(function PaperRow({
  paper,
  onOpen,
  reason,
  actions,
  isOpened,
  isNewlyIndexed,
  maxSummaryLines,
}: PaperRowProps): ReactElement {
  const { t } = useTranslation("paper");
  const styles = useStyles();
  const hasFooter = Boolean(reason ?? actions);
  return (
    <View role="article" style={styles.row}>
      <Touchable
        feedback="highlight"
        onPress={() => onOpen(paper)}
        style={[styles.body, hasFooter && styles.underFooter]}
      >
        <EvidenceChips paper={paper}>
          <FlagChips paper={paper} />
          {isNewlyIndexed && <Chip tone="accent" label={t("newlyIndexed")} />}
        </EvidenceChips>
        <View style={styles.heading}>
          <Text
            role="heading"
            aria-level={2}
            variant="cardTitle"
            tone={isOpened ? "quiet" : "main"}
          >
            {displayTitle(paper.title)}
          </Text>
          <SourceLine paper={paper} isOpened={isOpened} />
        </View>
        <Text
          variant="small"
          tone={isOpened ? "quiet" : "secondary"}
          numberOfLines={maxSummaryLines}
        >
          {paper.summary}
        </Text>
      </Touchable>
      {hasFooter && (
        <View style={styles.footer}>
          {reason}
          <View style={styles.actions}>{actions}</View>
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colors, size, space }) => ({
  row: { borderBottomWidth: size.hairline, borderColor: colors.hairline },
  body: { gap: space.sm, padding: space.lg },
  heading: { gap: space.xs },
  // The footer lies over the body: the whole row lights up, yet no control is inside another.
  underFooter: { paddingBottom: size.control },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: size.control,
    marginTop: -size.control,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingBottom: space.xs,
    pointerEvents: "box-none",
  },
  actions: { flexDirection: "row", marginLeft: "auto" },
}));
