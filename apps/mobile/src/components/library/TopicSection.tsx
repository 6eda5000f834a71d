import type { Topic } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PendingList } from "@/components/shared";
import { useTopics } from "@/features/topics/useTopics";
import { themedStyles } from "@/theme";

import { LibraryRow } from "./LibraryRow";
import { LibrarySectionLabel } from "./LibrarySectionLabel";

export function TopicSection(): ReactElement {
  const { t } = useTranslation("library");
  const styles = useStyles();
  const navigation = useNavigation();
  const topics = useTopics();

  function describeTopic({ searching, status, weekMatchCount }: Topic): string {
    if (searching) return t("topics.searching");
    if (status === "paused") return t("topics.paused");
    return t("topics.weekCount", { count: weekMatchCount });
  }

  return (
    <View style={styles.section}>
      <LibrarySectionLabel label={t("topics.title")} />
      {!topics.data && (
        <View style={styles.pending}>
          <PendingList query={topics} />
        </View>
      )}
      {topics.data?.map((topic) => (
        <LibraryRow
          key={topic.id}
          icon="pricetag-outline"
          title={topic.name}
          subtitle={describeTopic(topic)}
          onPress={() => navigation.navigate("TopicMatches", { topicId: topic.id })}
        />
      ))}
      {topics.data?.length === 0 && (
        <LibraryRow
          icon="add"
          title={t("topics.add")}
          subtitle={t("topics.addHint")}
          onPress={() => navigation.navigate("Topics")}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  section: { paddingBottom: space.xxl },
  pending: { paddingHorizontal: space.lg, paddingTop: space.sm },
}));
