import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PagedPaperList } from "@/components/list/PagedPaperList";
import { Icon, Text } from "@/components/primitives";
import { EmptyState } from "@/components/shared";
import { useNewWork } from "@/features/network/paperQueries";
import { themedStyles } from "@/theme";

export function NewWorkList(): ReactElement {
  const { t } = useTranslation("network");
  const styles = useStyles();
  const newWork = useNewWork();
  return (
    <PagedPaperList
      query={newWork}
      emptyState={
        <EmptyState picture="waiting" title={t("newWork.empty")} message={t("newWork.emptyHint")} />
      }
      renderReason={({ followedNames }) => (
        <View style={styles.reason}>
          <Icon name="people-outline" size="sm" tone="secondary" />
          <Text variant="label" tone="secondary" numberOfLines={2} style={styles.names}>
            {t("newWork.from", { names: followedNames.join(", ") })}
          </Text>
        </View>
      )}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  reason: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    pointerEvents: "none",
  },
  names: { flexShrink: 1 },
}));
