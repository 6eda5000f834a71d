import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives";
import { EmptyState, Header, PendingList, Screen, ScrollBody } from "@/components/shared";
import { TopicForm } from "@/components/topic/TopicForm";
import { OfflineBanner } from "@/components/connection/OfflineBanner";
import { useTopics } from "@/features/topics/useTopics";
import type { RootScreenProps } from "@/navigation/types";
import { useBack } from "@/navigation/useBack";

export function TopicEditorScreen({
  navigation,
  route,
}: RootScreenProps<"TopicEditor">): ReactElement {
  const { t } = useTranslation("topics");
  const back = useBack();
  const topics = useTopics();
  const topicId = route.params?.topicId;
  const topic = topics.data?.find(({ id }) => id === topicId);

  return (
    <Screen>
      <Header {...back} />
      <OfflineBanner message={t("offline")} />
      {topic || !topicId ? (
        <TopicForm key={topicId} topic={topic} />
      ) : (
        <ScrollBody>
          {topics.data ? (
            <EmptyState picture="topics" title={t("editor.missing")}>
              <Button label={t("title")} onPress={() => navigation.popTo("Topics")} />
            </EmptyState>
          ) : (
            <PendingList query={topics} />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
