import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives";
import { usePlanGate } from "@/features/premium/usePlanGate";
import { useTopics } from "@/features/topics/useTopics";

/** Opens the editor, or the Paywall at the plan's limit. */
export function AddTopicButton(): ReactElement {
  const { t } = useTranslation("topics");
  const navigation = useNavigation();
  const checkPlanLimit = usePlanGate();
  const topicCount = useTopics().data?.length ?? 0;

  function addTopic(): void {
    if (checkPlanLimit("topics", topicCount)) navigation.navigate("TopicEditor");
  }

  return <Button icon="add" label={t("add")} onPress={addTopic} />;
}
