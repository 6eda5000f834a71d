import type { Topic } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, Spinner, Text, Touchable } from "@/components/primitives";
import { themedStyles } from "@/theme";

import { DeleteTopicButton } from "./DeleteTopicButton";
import { TopicStatus } from "./TopicStatus";

export function TopicRow({ topic }: { topic: Topic }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View role="listitem" style={styles.row}>
      <Touchable
        feedback="highlight"
        onPress={() => navigation.navigate("TopicEditor", { topicId: topic.id })}
        style={styles.summary}
      >
        <View style={styles.tile}>
          {topic.searching ? <Spinner /> : <Icon name="pricetag-outline" tone="accent" />}
        </View>
        <View style={styles.words}>
          <Text variant="cardTitle">{topic.name}</Text>
          <Text variant="small" tone="secondary" numberOfLines={3}>
            {topic.query}
          </Text>
          <TopicStatus topic={topic} />
        </View>
      </Touchable>
      <View style={styles.action}>
        <DeleteTopicButton topic={topic} />
      </View>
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
  words: { flex: 1, gap: space.xxs },
  action: { position: "absolute", top: space.lg, right: space.xs },
}));
