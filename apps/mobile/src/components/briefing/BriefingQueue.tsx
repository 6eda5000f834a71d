import type { Paper } from "@lamella/contract";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SectionLabel, VirtualList } from "@/components/shared";
import { useBriefingPlayer, useBriefingState } from "@/features/briefing/useBriefing";
import { themedStyles } from "@/theme";

import { CurrentPaper } from "./CurrentPaper";
import { QueueRow } from "./QueueRow";

/** The current paper's text, followed by every paper of the briefing. */
export function BriefingQueue({ currentPaper }: { currentPaper: Paper }): ReactElement {
  const { t } = useTranslation("briefing");
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Paper>>(null);
  const player = useBriefingPlayer();
  const title = useBriefingState((state) => state.briefing?.title ?? "");
  const papers = useBriefingState((state) => state.papers);
  const position = useBriefingState((state) => state.index + 1);

  function selectPaper(index: number): void {
    player.playPaperAt(index);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <VirtualList
      ref={listRef}
      data={papers}
      keyExtractor={({ pmid }) => pmid}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <QueueRow paper={item} index={index} onSelect={selectPaper} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <SectionLabel
            tone="accent"
            label={title}
            detail={t("position", { position, total: papers.length })}
          />
          <CurrentPaper paper={currentPaper} />
          <SectionLabel label={t("queue.title")} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  header: { gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.sm },
}));
