import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListTitle } from "@/components/library/ListTitle";
import { SaveButton } from "@/components/library/SaveButton";
import { listUniquePapers } from "@/components/paper/listUniquePapers";
import { PaperRow } from "@/components/paper/PaperRow";
import { Button, IconButton } from "@/components/primitives";
import { Banner, EmptyState, Header, PendingList, Screen, VirtualList } from "@/components/shared";
import { PaginationFooter } from "@/components/shared/PaginationFooter";
import { useTopicMatches } from "@/features/library/useTopicMatches";
import { usePaperList } from "@/features/papers/paperLists";
import { useTopics } from "@/features/topics/useTopics";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { RootScreenProps } from "@/navigation/types";
import { useBack } from "@/navigation/useBack";
import { themedStyles } from "@/theme";

export function TopicMatchesScreen({
  navigation,
  route,
}: RootScreenProps<"TopicMatches">): ReactElement {
  const { t } = useTranslation("library");
  const styles = useStyles();
  const back = useBack();
  const isOnline = useIsOnline();
  const { topicId } = route.params;
  const topic = useTopics().data?.find(({ id }) => id === topicId);
  const matches = useTopicMatches(topicId, topic?.lastRunAt);
  const papers = useMemo(() => listUniquePapers(matches.data?.pages ?? []), [matches.data]);
  const total = matches.data?.pages[0]?.total;
  const openPaper = usePaperList(papers);
  const editTopic = (): void => navigation.navigate("TopicEditor", { topicId });

  function loadNextPage(): void {
    if (matches.hasNextPage && !matches.isFetchingNextPage) void matches.fetchNextPage();
  }

  return (
    <Screen>
      <Header {...back}>
        {topic && <IconButton icon="create-outline" label={t("topics.edit")} onPress={editTopic} />}
      </Header>
      {!isOnline && matches.data && (
        <Banner icon="cloud-offline-outline" message={t("topics.offline")} />
      )}
      <VirtualList
        data={papers}
        keyExtractor={({ pmid }) => pmid}
        renderItem={({ item }) => (
          <PaperRow
            paper={item}
            onOpen={openPaper}
            maxSummaryLines={2}
            actions={<SaveButton paper={item} />}
          />
        )}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        ListHeaderComponent={
          <ListTitle
            title={topic?.name ?? t("topics.untitled")}
            meta={total ? t("topics.matchCount", { count: total }) : undefined}
          />
        }
        ListEmptyComponent={
          matches.data && !topic?.searching ? (
            <EmptyState picture="topics" title={t("topics.empty")} message={t("topics.emptyHint")}>
              <Button label={t("topics.edit")} onPress={editTopic} />
            </EmptyState>
          ) : (
            <View style={styles.pending}>
              <PendingList query={matches} />
            </View>
          )
        }
        ListFooterComponent={<PaginationFooter query={matches} />}
      />
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({ pending: { padding: space.lg } }));
