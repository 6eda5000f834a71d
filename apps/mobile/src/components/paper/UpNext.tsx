import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListGroup, SectionLabel } from "@/components/shared";
import { useNextPapers } from "@/features/papers/paperLists";
import { useOpenPaper } from "@/features/papers/usePaper";
import { themedStyles } from "@/theme";

import { NextPaperRow } from "./NextPaperRow";

export function UpNext({ pmid, from }: { pmid: string; from: string }): ReactElement | null {
  const { t } = useTranslation("paper");
  const styles = useStyles();
  const papers = useNextPapers(pmid, from);
  const openPaper = useOpenPaper(from);
  if (papers.length === 0) return null;
  return (
    <View role="navigation" aria-label={t("upNext")} style={styles.block}>
      <SectionLabel label={t("upNext")} />
      <ListGroup>
        {papers.map((paper) => (
          <NextPaperRow key={paper.pmid} paper={paper} onOpen={openPaper} />
        ))}
      </ListGroup>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  block: { gap: space.sm, marginVertical: space.sm },
}));
