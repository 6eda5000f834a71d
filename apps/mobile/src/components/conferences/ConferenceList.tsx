import type { Conference } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/primitives";
import { PullToRefresh, SectionLabel, VirtualList } from "@/components/shared";
import { type ConferenceSection, groupByDeadline } from "@/features/conferences/deadlines";
import { useToday } from "@/features/conferences/useToday";
import { themedStyles } from "@/theme";

import { ConferenceRow } from "./ConferenceRow";

interface ConferenceListProps {
  conferences: Conference[];
  onRefresh: () => Promise<unknown>;
}

export function ConferenceList({ conferences, onRefresh }: ConferenceListProps): ReactElement {
  const { t } = useTranslation("conferences");
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const today = useToday();
  const [isRefreshing, setRefreshing] = useState(false);
  const items = groupByDeadline(conferences, today).flatMap((section) => [
    section,
    ...section.conferences,
  ]);

  function refreshList(): void {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  }

  function renderItem({ item }: { item: ConferenceSection | Conference }): ReactElement {
    if ("id" in item) return <ConferenceRow conference={item} />;
    return (
      <View style={styles.section}>
        <SectionLabel label={t(`sections.${item.kind}`)} detail={String(item.conferences.length)} />
      </View>
    );
  }

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => ("id" in item ? item.id : `section:${item.kind}`)}
      getItemType={(item) => ("id" in item ? "conference" : "section")}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refreshList} />}
      contentContainerStyle={{ paddingBottom: bottom }}
      ListFooterComponent={
        <Text variant="meta" tone="quiet" centered style={styles.footer}>
          {t("footer")}
        </Text>
      }
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  section: { paddingTop: space.xl, paddingBottom: space.xs, paddingHorizontal: space.lg },
  footer: { padding: space.xxl },
}));
