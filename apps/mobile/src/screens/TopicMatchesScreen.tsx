import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OfflineBanner } from "@/components/connection/OfflineBanner";
import { ListTitle } from "@/components/library/ListTitle";
import { PagedPaperList } from "@/components/list/PagedPaperList";
import { PaperRowsSkeleton } from "@/components/paper/PaperRowsSkeleton";
import { Button, IconButton } from "@/components/primitives";
import { EmptyState, Header, Screen } from "@/components/shared";
import { useTopicMatches } from "@/features/library/useTopicMatches";
import { useTopics } from "@/features/topics/useTopics";
import type { RootScreenProps } from "@/navigation/types";
import { useBack } from "@/navigation/useBack";

export function TopicMatchesScreen({
  navigation,
  route,
}: RootScreenProps<"TopicMatches">): ReactElement {
  const { t } = useTranslation("library");
  const back = useBack();
  const { topicId } = route.params;
  const topic = useTopics().data?.find(({ id }) => id === topicId);
  const matches = useTopicMatches(topicId, topic?.lastRunAt);
  const total = matches.data?.pages[0]?.total;
  const editTopic = (): void => navigation.navigate("TopicEditor", { topicId });

  return (
    <Screen>
      <Header {...back}>
        {topic && <IconButton icon="create-outline" label={t("topics.edit")} onPress={editTopic} />}
      </Header>
      {matches.data && <OfflineBanner message={t("topics.offline")} />}
      <PagedPaperList
        query={matches}
        header={
          <ListTitle
            title={topic?.name ?? t("topics.untitled")}
            meta={total ? t("topics.matchCount", { count: total }) : undefined}
          />
        }
        emptyState={
          topic?.searching ? (
            <PaperRowsSkeleton />
          ) : (
            <EmptyState picture="topics" title={t("topics.empty")} message={t("topics.emptyHint")}>
              <Button label={t("topics.edit")} onPress={editTopic} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
