import type { TopicFault } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { WarningNote } from "./WarningNote";

interface TopicWarningProps {
  topicId: string;
  fault: TopicFault;
}

export function TopicWarning({
  topicId,
  fault: { kind, message },
}: TopicWarningProps): ReactElement {
  const { t } = useTranslation("topics");
  const navigation = useNavigation();
  return kind === "query" ? (
    <WarningNote
      badge={{ label: t("fault.query"), icon: "warning-outline" }}
      message={message}
      fix={{
        label: t("fault.edit"),
        onPress: () => navigation.navigate("TopicEditor", { topicId }),
      }}
    />
  ) : (
    <WarningNote
      badge={{ label: t("fault.outage"), icon: "cloud-offline-outline" }}
      message={message}
    />
  );
}
