import type { Topic } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { IconButton } from "@/components/primitives";
import { ConfirmDialog, showToast } from "@/components/shared";
import { useDeleteTopic } from "@/features/topics/topicActions";

export function DeleteTopicButton({ topic: { id, name } }: { topic: Topic }): ReactElement {
  const { t } = useTranslation("topics");
  const deleteTopic = useDeleteTopic();
  const [isAsking, setAsking] = useState(false);

  function onError(error: Error): void {
    setAsking(false);
    showToast({ message: describeError(error) });
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        size="md"
        tone="quiet"
        label={t("row.delete", { name })}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t("delete.title", { name })}
        message={t("delete.message")}
        confirmLabel={t("delete.confirm")}
        loading={deleteTopic.isPending}
        onConfirm={() => deleteTopic.mutate(id, { onError })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
