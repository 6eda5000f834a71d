import type { Paper } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { displayTitle } from "@/components/paper/displayTitle";
import { Text, Touchable } from "@/components/primitives";
import { themedStyles } from "@/theme";

interface TopPaperReferenceProps {
  paper: Paper;
  rank: number;
  onOpen: (paper: Paper) => void;
}

/** Names a paper that the digest has already shown in full. */
export function TopPaperReference({ paper, rank, onOpen }: TopPaperReferenceProps): ReactElement {
  const { t } = useTranslation("digest");
  const styles = useStyles();
  return (
    <Touchable feedback="highlight" onPress={() => onOpen(paper)} style={styles.row}>
      <Text variant="meta" tone="quiet">
        {t("top.rank", { rank })}
      </Text>
      <Text variant="bodyStrong">{displayTitle(paper.title)}</Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  row: {
    gap: space.xxs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
}));
