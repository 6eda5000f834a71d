import type { Topic } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { IconButton } from "@/components/primitives";
import { ActionMenu, ConfirmDialog, showToast } from "@/components/shared";
import { useDeleteTopic, useSetTopicStatus } from "@/features/topics/topicActions";

export function TopicMenu({ topic: { id, name, status } }: { topic: Topic }): ReactElement {
  const { t } = useTranslation("topics");
  const navigation = useNavigation();
  const deleteTopic = useDeleteTopic();
  const setStatus = useSetTopicStatus(id);
  const [shown, setShown] = useState<"menu" | "deletion">();
  const close = (): void => setShown(undefined);
  const isPaused = status === "paused";

  function onError(error: Error): void {
    close();
    showToast({ message: describeError(error) });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        size="md"
        tone="quiet"
        label={t("menu.open", { name })}
        onPress={() => setShown("menu")}
      />
      <ActionMenu
        visible={shown === "menu"}
        title={name}
        onClose={close}
        actions={[
          {
            label: t("menu.edit"),
            icon: "create-outline",
            onPress: () => navigation.navigate("TopicEditor", { topicId: id }),
          },
          {
            label: t(isPaused ? "menu.resume" : "menu.pause"),
            icon: isPaused ? "play-outline" : "pause-outline",
            onPress: () => setStatus.mutate(isPaused ? "active" : "paused", { onError }),
          },
          {
            label: t("menu.delete"),
            icon: "trash-outline",
            destructive: true,
            onPress: () => setShown("deletion"),
          },
        ]}
      />
      <ConfirmDialog
        destructive
        visible={shown === "deletion"}
        title={t("delete.title", { name })}
        message={t("delete.message")}
        confirmLabel={t("delete.confirm")}
        loading={deleteTopic.isPending}
        onConfirm={() => deleteTopic.mutate(id, { onError })}
        onClose={close}
      />
    </>
  );
}
