import type { Topic } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState, SectionLabel } from "@/components/shared";
import { useTopicAllowance } from "@/features/topics/useTopicAllowance";
import { themedStyles } from "@/theme";

import { TopicRow } from "./TopicRow";

export function TopicList({ topics }: { topics: Topic[] }): ReactElement {
  const { t } = useTranslation("topics");
  const styles = useStyles();
  const allowance = useTopicAllowance();

  if (topics.length === 0) {
    return <EmptyState picture="topics" title={t("empty.title")} message={t("empty.message")} />;
  }
  return (
    <View style={styles.section}>
      <SectionLabel label={t("section")} detail={allowance && t("allowance", { ...allowance })} />
      <View role="list" style={styles.rows}>
        {topics.map((topic) => (
          <TopicRow key={topic.id} topic={topic} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  section: { marginTop: space.sm },
  rows: { marginHorizontal: -space.lg },
}));
