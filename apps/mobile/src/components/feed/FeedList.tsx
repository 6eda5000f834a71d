import type { FeedItem, IsoDate } from "@lamella/contract";
import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useCallback, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, PullToRefresh, VirtualList } from "@/components/shared";
import { TOP_PAPER_COUNT } from "@/features/briefing/topPapers";
import type { FeedSubject } from "@/features/feed/feedSubject";
import { pmidOf } from "@/features/feed/steadyOrder";
import { useFeed } from "@/features/feed/useFeed";
import type { FeedFiltering } from "@/features/feed/useFeedFilters";
import { useLoadMore } from "@/features/feed/useLoadMore";
import { usePaperList } from "@/features/papers/paperLists";
import { useIsOnline } from "@/hooks/useIsOnline";
import { themedStyles } from "@/theme";
import { formatMoment } from "@/utils/dates";

import { FeedEmpty } from "./FeedEmpty";
import { FeedEnd } from "./FeedEnd";
import { FeedHeading } from "./FeedHeading";
import { FeedRow } from "./FeedRow";
import { NewsButton } from "./NewsButton";
import { TopPapersMarker } from "./TopPapersMarker";
import { WhySheet } from "./WhySheet";

interface FeedListProps {
  week?: IsoDate;
  subject?: FeedSubject;
  filtering: FeedFiltering;
  /** Rendered above the heading. */
  notice?: ReactElement;
  /** Rendered beside the title. */
  titleAction?: ReactElement;
}

/** A week's ranked papers under their heading and filters. The current week by default. */
export function FeedList({
  week,
  subject,
  filtering,
  notice,
  titleAction,
}: FeedListProps): ReactElement {
  const { t } = useTranslation("feed");
  const styles = useStyles();
  const isOnline = useIsOnline();
  const list = useRef<FlashListRef<FeedItem>>(null);
  const [isAtTop, setAtTop] = useState(true);
  const [explained, setExplained] = useState<FeedItem | null>(null);
  const feed = useFeed({ week, subject, ...filtering.filters }, isAtTop);
  const onEndReached = useLoadMore(feed);
  const papers = useMemo(() => feed.items.map(({ paper }) => paper), [feed.items]);
  const openPaper = usePaperList(papers, onEndReached);
  const { hide } = feed;
  useScrollToTop(list);

  const renderItem = useCallback(
    ({ item, index }: { item: FeedItem; index: number }) => (
      <>
        {index === TOP_PAPER_COUNT && <TopPapersMarker />}
        <FeedRow item={item} onOpen={openPaper} onExplain={setExplained} onHide={hide} />
      </>
    ),
    [hide, openPaper],
  );

  function showNews(): void {
    feed.showLatest();
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View style={[styles.frame, !isAtTop && styles.scrolled]}>
      {!isOnline && feed.readAt !== null && (
        <Banner
          icon="cloud-offline-outline"
          message={t("offline", { moment: formatMoment(feed.readAt) })}
        />
      )}
      <VirtualList
        ref={list}
        data={feed.items}
        keyExtractor={pmidOf}
        renderItem={renderItem}
        // Rows only arrive above the reader when asked for, and must then come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y <= 0)}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        refreshControl={<PullToRefresh refreshing={feed.isRefreshing} onRefresh={feed.refresh} />}
        ListHeaderComponent={
          <>
            {notice}
            <FeedHeading feed={feed} filtering={filtering} titleAction={titleAction} />
          </>
        }
        ListEmptyComponent={<FeedEmpty feed={feed} filtering={filtering} />}
        ListFooterComponent={<FeedEnd feed={feed} />}
      />
      <NewsButton news={feed.news} onPress={showNews} />
      {explained && <WhySheet item={explained} onClosed={() => setExplained(null)} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors, size }) => ({
  frame: { flex: 1, borderTopWidth: size.hairline, borderColor: colors.page },
  scrolled: { borderColor: colors.hairline },
}));
