import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps } from "@react-navigation/native";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { isRefusal } from "@/api/errors";
import { Composer } from "@/components/assistant/Composer";
import { ExchangeList } from "@/components/assistant/ExchangeList";
import { ThreadStart } from "@/components/assistant/ThreadStart";
import { Button, IconButton } from "@/components/primitives";
import {
  Banner,
  EmptyState,
  Header,
  LargeTitle,
  PendingList,
  Screen,
  ScrollBody,
} from "@/components/shared";
import { useAnswerRequest } from "@/features/assistant/useAnswerRequest";
import { useQuestionForm } from "@/features/assistant/useQuestionForm";
import { useThread } from "@/features/assistant/useThread";
import { type ThreadSelection, useThreadSelection } from "@/features/assistant/useThreadSelection";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { RootScreenProps, TabParamList } from "@/navigation/types";

type AssistantScreenProps = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, "Assistant">,
  RootScreenProps<"Tabs">
>;

export function AssistantScreen({ navigation, route }: AssistantScreenProps): ReactElement {
  const { t } = useTranslation("assistant");
  const isOnline = useIsOnline();
  const [{ threadId, pmid }, updateSelection] = useThreadSelection();
  const { query, exchanges } = useThread(threadId);
  const { streamingIds } = useAnswerRequest();
  const form = useQuestionForm();
  const contextPmid = query.data?.contextPaper?.pmid ?? pmid;
  const isMissing = isRefusal(query.error, "not_found") || isRefusal(query.error, "invalid_input");
  const isLoaded = !threadId || (query.data !== undefined && !isMissing);
  const isBusy = form.isSubmitting || exchanges.some(({ id }) => streamingIds.includes(id));
  const canAsk = isOnline && isLoaded && !isBusy;

  // The params are cleared once applied, so that the same paper or thread can be requested again.
  const applyParams = useEffectEvent((params: ThreadSelection) => {
    updateSelection(() => params);
    navigation.setParams({ threadId: undefined, pmid: undefined });
  });
  useEffect(() => {
    if (route.params?.threadId || route.params?.pmid) applyParams(route.params);
  }, [route.params]);

  function startThread(): void {
    updateSelection(() => ({}));
  }

  function getPlaceholder(): string {
    if (exchanges.length > 0) return t("composer.followUp");
    return t(contextPmid ? "composer.paper" : "composer.first");
  }

  function renderBody(): ReactElement {
    if (isMissing) {
      return (
        <ScrollBody>
          <EmptyState picture="papers" title={t("missing.title")} message={t("missing.message")}>
            <Button label={t("newThread")} onPress={startThread} />
          </EmptyState>
        </ScrollBody>
      );
    }
    if (!isLoaded) {
      return (
        <ScrollBody>
          <PendingList query={query} />
        </ScrollBody>
      );
    }
    if (!threadId || exchanges.length === 0) {
      return <ThreadStart contextPmid={contextPmid} canAsk={canAsk} onAsk={form.submitQuestion} />;
    }
    return (
      <ExchangeList
        key={threadId}
        threadId={threadId}
        contextPmid={contextPmid}
        exchanges={exchanges}
        canRetry={canAsk}
      />
    );
  }

  return (
    <Screen>
      <Header leading={<LargeTitle title={t("title")} />}>
        <IconButton
          icon="time-outline"
          label={t("history.title")}
          onPress={() => navigation.navigate("AssistantHistory")}
        />
        <IconButton icon="create-outline" label={t("newThread")} onPress={startThread} />
      </Header>
      {!isOnline && <Banner icon="cloud-offline-outline" message={t("offline")} />}
      {renderBody()}
      <Composer form={form} placeholder={getPlaceholder()} canAsk={canAsk} />
    </Screen>
  );
}
