import type { Conference } from "@lamella/contract";
import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ListSectionLabel } from "@/components/list/ListSectionLabel";
import { Text } from "@/components/primitives";
import { PullToRefresh, VirtualList } from "@/components/shared";
import { type ConferenceSection, groupByDeadline } from "@/features/conferences/deadlines";
import { useToday } from "@/features/conferences/useToday";
import { usePull } from "@/hooks/usePull";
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
  const refreshProps = usePull(onRefresh);
  const items = groupByDeadline(conferences, today).flatMap((section) => [
    section,
    ...section.conferences,
  ]);

  function renderItem({ item }: { item: ConferenceSection | Conference }): ReactElement {
    if ("id" in item) return <ConferenceRow conference={item} />;
    return (
      <ListSectionLabel
        label={t(`sections.${item.kind}`)}
        detail={String(item.conferences.length)}
      />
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
      refreshControl={<PullToRefresh {...refreshProps} />}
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
  footer: { padding: space.xxl },
}));
