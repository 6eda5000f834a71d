import type { Topic } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { EmptyState, SectionLabel } from "@/components/shared";
import { useSubspecialties } from "@/features/account/useSubspecialties";
import { useTopicAllowance } from "@/features/topics/useTopicAllowance";
import { themedStyles } from "@/theme";

import { TopicRow } from "./TopicRow";

/** Grouped by subspecialty, with the topics that have none at the end. */
export function TopicList({ topics }: { topics: Topic[] }): ReactElement {
  const { t } = useTranslation("topics");
  const styles = useStyles();
  const allowance = useTopicAllowance();
  const subspecialties = useSubspecialties().data ?? [];

  if (topics.length === 0) {
    return <EmptyState picture="topics" title={t("empty.title")} message={t("empty.message")} />;
  }

  const named = subspecialties.map(({ id, name }) => ({
    name,
    members: topics.filter((topic) => topic.subspecialtyId === id),
  }));
  const others = topics.filter((topic) => !named.some(({ members }) => members.includes(topic)));
  const groups = [
    ...named,
    { name: t(others.length < topics.length ? "otherSection" : "section"), members: others },
  ].filter(({ members }) => members.length > 0);

  return (
    <>
      {groups.map(({ name, members }) => (
        <View key={name} style={styles.section}>
          <SectionLabel label={name} />
          <View role="list" aria-label={name} style={styles.rows}>
            {members.map((topic) => (
              <TopicRow key={topic.id} topic={topic} />
            ))}
          </View>
        </View>
      ))}
      {allowance && (
        <Text centered variant="meta" tone="quiet">
          {t("planUse", { ...allowance })}
        </Text>
      )}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  section: { marginTop: space.sm },
  rows: { marginHorizontal: -space.lg },
}));
