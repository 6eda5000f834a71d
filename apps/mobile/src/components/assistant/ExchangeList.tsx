import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, type ScrollView, View } from "react-native";

import { InlineError, ScrollBody } from "@/components/shared";
import type { Exchange } from "@/features/assistant/exchanges";
import { useAnswerRequest } from "@/features/assistant/useAnswerRequest";
import { themedStyles } from "@/theme";

import { ContextPaperCard } from "./ContextPaperCard";
import { ExchangeView } from "./ExchangeView";

interface ExchangeListProps {
  threadId: string;
  contextPmid: string | undefined;
  exchanges: Exchange[];
  canRetry: boolean;
}

/**
 * Scrolls the latest follow-up to the top, so that its answer streams in without moving the text.
 * The last exchange is at least as tall as the viewport, which makes that offset reachable.
 * Its error is pinned below the list, so that Retry stays visible under a long partial answer.
 */
export function ExchangeList({
  threadId,
  contextPmid,
  exchanges,
  canRetry,
}: ExchangeListProps): ReactElement {
  const { t } = useTranslation("assistant");
  const styles = useStyles();
  const { requestAnswer, streamingIds } = useAnswerRequest();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [followUpOffset, setFollowUpOffset] = useState(0);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: followUpOffset });
  }, [followUpOffset]);

  // A hidden screen measures zero, which must not reset the scroll position.
  function measureViewport({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setViewportHeight(layout.height);
  }

  function measureFollowUp({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setFollowUpOffset(layout.y);
  }

  function renderError(exchange: Exchange | undefined): ReactElement | null {
    if (!exchange || exchange.isComplete || streamingIds.includes(exchange.id)) return null;
    return (
      <InlineError
        message={exchange.errorMessage ?? t("answer.interrupted")}
        onRetry={canRetry ? () => requestAnswer({ threadId, exchange }) : undefined}
      />
    );
  }

  const latestError = renderError(exchanges.at(-1));
  return (
    <>
      <ScrollBody ref={scrollRef} onLayout={measureViewport} contentContainerStyle={styles.content}>
        {contextPmid && <ContextPaperCard pmid={contextPmid} />}
        {exchanges.map((exchange, index) => {
          const isLatest = index === exchanges.length - 1;
          const isLatestFollowUp = isLatest && index > 0;
          return (
            <View
              key={exchange.id}
              onLayout={isLatestFollowUp ? measureFollowUp : undefined}
              style={[styles.item, isLatestFollowUp && { minHeight: viewportHeight }]}
            >
              <ExchangeView
                exchange={exchange}
                isStreaming={streamingIds.includes(exchange.id)}
                notice={!isLatest && renderError(exchange)}
              />
            </View>
          );
        })}
      </ScrollBody>
      {latestError && <View style={styles.pinnedError}>{latestError}</View>}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  content: { gap: space.sm, paddingBottom: 0 },
  pinnedError: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  item: { paddingTop: space.sm, paddingBottom: space.lg },
}));
