import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/shared";
import { useTopics } from "@/features/topics/useTopics";
import { themedStyles } from "@/theme";

/** Invites a first topic, or names a search that still runs. It sits under the grid, so no cell moves. */
export function TopicsNotice(): ReactElement | null {
  const { t } = useTranslation("matrix");
  const styles = useStyles();
  const navigation = useNavigation();
  const topics = useTopics().data;
  const searching = topics?.filter((topic) => topic.searching) ?? [];

  if (topics?.length === 0) {
    return (
      <View style={styles.invite}>
        <Banner
          inset
          tone="accent"
          icon="pricetags-outline"
          message={t("invite.message")}
          action={{ label: t("invite.action"), onPress: () => navigation.navigate("TopicEditor") }}
        />
      </View>
    );
  }
  if (!searching[0]) return null;
  return (
    <Banner
      tone="accent"
      icon="search-outline"
      message={t("searching", { count: searching.length, topic: searching[0].name })}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  invite: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
