import type { Paper } from "@lamella/contract";
import type { ReactElement } from "react";

import { Text, Touchable } from "@/components/primitives";
import { useIsOpened } from "@/features/feed/openedPapers";
import { themedStyles } from "@/theme";

import { displayTitle } from "./displayTitle";
import { EvidenceChips } from "./EvidenceChips";
import { FlagChips } from "./FlagChips";
import { SourceLine } from "./SourceLine";

interface NextPaperRowProps {
  paper: Paper;
  onOpen: (paper: Paper) => void;
}

export function NextPaperRow({ paper, onOpen }: NextPaperRowProps): ReactElement {
  const styles = useStyles();
  const isOpened = useIsOpened(paper.pmid);
  return (
    <Touchable feedback="highlight" onPress={() => onOpen(paper)} style={styles.row}>
      <EvidenceChips paper={paper}>
        <FlagChips paper={paper} />
      </EvidenceChips>
      <Text variant="button" tone={isOpened ? "quiet" : "main"} numberOfLines={3}>
        {displayTitle(paper.title)}
      </Text>
      <SourceLine paper={paper} isOpened={isOpened} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ space }) => ({ row: { gap: space.sm, padding: space.lg } }));
