import type { Thread } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Text, Touchable } from "@/components/primitives";
import { themedStyles } from "@/theme";
import { formatAgo } from "@/utils/dates";

interface ThreadRowProps {
  thread: Thread;
  onOpen: () => void;
  onDelete: () => void;
}

export function ThreadRow({ thread, onOpen, onDelete }: ThreadRowProps): ReactElement {
  const { t } = useTranslation("assistant");
  const { t: tCommon } = useTranslation("common");
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable onPress={onOpen} style={styles.body}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {thread.title}
        </Text>
        <Text variant="meta" tone="quiet">
          {formatAgo(thread.updatedAt, tCommon)}
        </Text>
      </Touchable>
      <IconButton
        icon="trash-outline"
        size="md"
        tone="quiet"
        label={t("history.deleteLabel", { title: thread.title })}
        onPress={onDelete}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: space.sm,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  body: { flex: 1, gap: space.xs, paddingVertical: space.md, paddingHorizontal: space.lg },
}));
