import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  ActionBar,
  Header,
  LargeTitle,
  OfflineState,
  PendingList,
  Screen,
  ScrollBody,
} from "@/components/shared";
import { AddTopicButton } from "@/components/topic/AddTopicButton";
import { TopicList } from "@/components/topic/TopicList";
import { OfflineBanner } from "@/components/connection/OfflineBanner";
import { useTopics } from "@/features/topics/useTopics";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useBack } from "@/navigation/useBack";

export function TopicsScreen(): ReactElement {
  const { t } = useTranslation("topics");
  const back = useBack();
  const topics = useTopics();
  const placeholder = useIsOnline() ? <PendingList query={topics} /> : <OfflineState />;
  return (
    <Screen>
      <Header {...back} />
      <OfflineBanner message={t("offline")} />
      <ScrollBody>
        <LargeTitle title={t("title")} subtitle={t("subtitle")} />
        {topics.data ? <TopicList topics={topics.data} /> : placeholder}
      </ScrollBody>
      <ActionBar>
        <AddTopicButton />
      </ActionBar>
    </Screen>
  );
}
