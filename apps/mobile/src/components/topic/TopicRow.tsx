import { type Topic, weekStartOf } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, Spinner, Text, Touchable } from "@/components/primitives";
import { themedStyles } from "@/theme";

import { TopicMenu } from "./TopicMenu";
import { TopicStatus } from "./TopicStatus";
import { TopicWarning } from "./TopicWarning";

export function TopicRow({ topic }: { topic: Topic }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isPaused = topic.status === "paused";

  function openPapers(): void {
    navigation.navigate("FilteredFeed", { week: weekStartOf(new Date()), topic: topic.id });
  }

  return (
    <View role="listitem" style={styles.row}>
      <Touchable feedback="highlight" onPress={openPapers} style={styles.summary}>
        <View style={[styles.tile, isPaused && styles.pausedTile]}>
          {topic.searching ? (
            <Spinner />
          ) : (
            <Icon
              name={isPaused ? "pause" : "pricetag-outline"}
              tone={isPaused ? "quiet" : "accent"}
            />
          )}
        </View>
        <View style={styles.words}>
          <Text variant="cardTitle" tone={isPaused ? "secondary" : "main"}>
            {topic.name}
          </Text>
          <Text variant="small" tone="secondary" numberOfLines={2}>
            {topic.query}
          </Text>
          <TopicStatus topic={topic} />
        </View>
      </Touchable>
      <View style={styles.action}>
        <TopicMenu topic={topic} />
      </View>
      {topic.fault && !isPaused && (
        <View role="status" style={styles.warning}>
          <TopicWarning topicId={topic.id} fault={topic.fault} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  row: { borderBottomWidth: size.hairline, borderColor: colors.hairline },
  summary: { flexDirection: "row", gap: space.md, padding: space.lg, paddingRight: size.control },
  tile: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
  pausedTile: { backgroundColor: colors.fill },
  words: { flex: 1, gap: space.xxs },
  action: { position: "absolute", top: space.lg, right: space.xs },
  warning: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
