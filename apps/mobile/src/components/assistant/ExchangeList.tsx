import { type ReactElement, useEffect, useRef, useState } from "react";
import { type LayoutChangeEvent, type ScrollView, View } from "react-native";

import { ScrollBody } from "@/components/shared";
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
 */
export function ExchangeList({
  threadId,
  contextPmid,
  exchanges,
  canRetry,
}: ExchangeListProps): ReactElement {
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

  return (
    <ScrollBody ref={scrollRef} onLayout={measureViewport} contentContainerStyle={styles.content}>
      {contextPmid && <ContextPaperCard pmid={contextPmid} />}
      {exchanges.map((exchange, index) => {
        const isLatestFollowUp = index > 0 && index === exchanges.length - 1;
        return (
          <View
            key={exchange.id}
            onLayout={isLatestFollowUp ? measureFollowUp : undefined}
            style={[styles.item, isLatestFollowUp && { minHeight: viewportHeight }]}
          >
            <ExchangeView
              exchange={exchange}
              isStreaming={streamingIds.includes(exchange.id)}
              onRetry={canRetry ? () => requestAnswer({ threadId, exchange }) : undefined}
            />
          </View>
        );
      })}
    </ScrollBody>
  );
}

const useStyles = themedStyles(({ space }) => ({
  content: { gap: space.sm, paddingBottom: 0 },
  item: { paddingTop: space.sm, paddingBottom: space.lg },
}));
