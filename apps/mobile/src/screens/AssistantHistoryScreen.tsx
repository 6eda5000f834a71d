import type { Thread } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeError } from "@/api/describeError";
import { ThreadRow } from "@/components/assistant/ThreadRow";
import { ListTitle } from "@/components/library/ListTitle";
import { Button } from "@/components/primitives";
import {
  Banner,
  ConfirmDialog,
  EmptyState,
  Header,
  OfflineState,
  PendingList,
  Screen,
  showToast,
  VirtualList,
} from "@/components/shared";
import { PaginationFooter } from "@/components/shared/PaginationFooter";
import { useDeleteThread, useThreadHistory } from "@/features/assistant/useThreadHistory";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { RootScreenProps } from "@/navigation/types";
import { useBack } from "@/navigation/useBack";
import { themedStyles } from "@/theme";

export function AssistantHistoryScreen({
  navigation,
}: RootScreenProps<"AssistantHistory">): ReactElement {
  const { t } = useTranslation("assistant");
  const styles = useStyles();
  const back = useBack();
  const isOnline = useIsOnline();
  const history = useThreadHistory();
  const deletion = useDeleteThread();
  const [threadToDelete, setThreadToDelete] = useState<Thread>();

  function openAssistant(threadId?: string): void {
    navigation.popTo("Tabs", { screen: "Assistant", params: { threadId } });
  }

  function deleteThread(threadId: string): void {
    deletion.mutate(threadId, {
      onError: (error) => showToast({ message: describeError(error) }),
      onSettled: () => setThreadToDelete(undefined),
    });
  }

  function loadNextPage(): void {
    if (history.hasNextPage && !history.isFetchingNextPage) void history.fetchNextPage();
  }

  return (
    <Screen>
      <Header {...back} />
      {!isOnline && history.data && (
        <Banner icon="cloud-offline-outline" message={t("history.offline")} />
      )}
      <VirtualList
        data={history.data?.pages.flatMap(({ items }) => items) ?? []}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <ThreadRow
            thread={item}
            onOpen={() => openAssistant(item.id)}
            onDelete={() => setThreadToDelete(item)}
          />
        )}
        onEndReached={loadNextPage}
        ListHeaderComponent={<ListTitle title={t("history.title")} />}
        ListEmptyComponent={
          history.data ? (
            <EmptyState
              picture="waiting"
              title={t("history.emptyTitle")}
              message={t("history.emptyMessage")}
            >
              <Button label={t("history.emptyAction")} onPress={() => openAssistant()} />
            </EmptyState>
          ) : (
            <View style={styles.pending}>
              {isOnline ? <PendingList query={history} /> : <OfflineState />}
            </View>
          )
        }
        ListFooterComponent={<PaginationFooter query={history} />}
      />
      {threadToDelete && (
        <ConfirmDialog
          visible
          destructive
          title={t("history.deleteTitle")}
          message={t("history.deleteMessage", { title: threadToDelete.title })}
          confirmLabel={t("history.delete")}
          loading={deletion.isPending}
          onConfirm={() => deleteThread(threadToDelete.id)}
          onClose={() => setThreadToDelete(undefined)}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({ pending: { padding: space.lg } }));
