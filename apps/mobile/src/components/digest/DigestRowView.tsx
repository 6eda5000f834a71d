import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { ConferenceRow } from "@/components/conferences/ConferenceRow";
import { FeedRow } from "@/components/feed/FeedRow";
import { Icon, Text, Touchable } from "@/components/primitives";
import type { DigestRow } from "@/features/digest/buildDigestRows";
import { themedStyles } from "@/theme";

import { DigestHeading } from "./DigestHeading";
import { DigestPaperRow } from "./DigestPaperRow";
import { TopPaperReference } from "./TopPaperReference";

interface DigestRowViewProps extends Omit<ComponentProps<typeof FeedRow>, "item"> {
  row: DigestRow;
}

export function DigestRowView({ row, ...handlers }: DigestRowViewProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  switch (row.type) {
    case "heading":
      return <DigestHeading label={row.label} title={row.title} detail={row.detail} />;
    case "topPaper":
      return (
        <View style={styles.rankedRow}>
          <Text variant="heading" tone="accent" style={styles.rank}>
            {row.rank}
          </Text>
          <View style={styles.paper}>
            <FeedRow item={row.item} {...handlers} />
          </View>
        </View>
      );
    case "reference":
      return <TopPaperReference paper={row.item.paper} rank={row.rank} onOpen={handlers.onOpen} />;
    case "paper":
      return <DigestPaperRow item={row.item} onOpen={handlers.onOpen} />;
    case "conference":
      return <ConferenceRow conference={row.conference} />;
    case "link":
      return (
        <Touchable onPress={() => navigation.dispatch(row.action)} style={styles.link}>
          <Text variant="label" tone="accent" style={styles.linkLabel}>
            {row.label}
          </Text>
          <Icon name="chevron-forward" size="sm" tone="accent" />
        </Touchable>
      );
    case "note":
      return (
        <Text variant="small" tone="quiet" style={styles.note}>
          {row.text}
        </Text>
      );
  }
}

const useStyles = themedStyles(({ size, space }) => ({
  rankedRow: { flexDirection: "row" },
  rank: {
    minWidth: size.target,
    marginRight: -space.xs,
    paddingLeft: space.lg,
    paddingTop: space.md,
  },
  paper: { flex: 1 },
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: size.control,
    paddingHorizontal: space.lg,
  },
  linkLabel: { flexShrink: 1 },
  note: { paddingHorizontal: space.lg, paddingTop: space.lg },
}));
