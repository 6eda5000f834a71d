import type { Topic } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListPlaceholder } from "@/components/list/ListPlaceholder";
import { ListSectionLabel } from "@/components/list/ListSectionLabel";
import { useTopics } from "@/features/topics/useTopics";
import { themedStyles } from "@/theme";

import { LibraryRow } from "./LibraryRow";

export function TopicSection(): ReactElement {
  const { t } = useTranslation("library");
  const styles = useStyles();
  const navigation = useNavigation();
  const topics = useTopics();

  function describeTopic({ searching, status, weekMatchCount }: Topic): string {
    if (searching) return t("topics.searching");
    if (status === "paused") return t("topics.paused");
    if (status === "error") return t("topics.failed", { count: weekMatchCount });
    return t("topics.weekCount", { count: weekMatchCount });
  }

  return (
    <View style={styles.section}>
      <ListSectionLabel label={t("topics.title")} />
      {!topics.data && <ListPlaceholder query={topics} />}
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
}));
