import type { IsoDate, ListedJournal } from "@lamella/contract";
import { useNavigation, useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useCallback, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Text } from "@/components/primitives";
import { EmptyState, PullToRefresh, SectionLabel, VirtualList } from "@/components/shared";
import { SearchField } from "@/components/shared/SearchField";
import { favoriteIdsOf, type JournalLine, linesOf } from "@/features/journals/journalLines";
import { createJournalSearch } from "@/features/journals/searchJournals";
import { useFavorites } from "@/features/journals/useFavorites";
import { usePull } from "@/hooks/usePull";
import { useHasSynced } from "@/sync";
import { themedStyles } from "@/theme";

import { JournalRow } from "./JournalRow";

interface JournalListProps {
  journals: ListedJournal[];
  /** The week that the counts belong to. */
  week: IsoDate;
  onRefresh: () => Promise<unknown>;
}

/** New favorites rise to the top on a search or a pull, never under the finger that stars them. */
export function JournalList({ journals, week, onRefresh }: JournalListProps): ReactElement {
  const { t } = useTranslation("journals");
  const styles = useStyles();
  const navigation = useNavigation();
  const list = useRef<FlashListRef<JournalLine>>(null);
  const { favoriteIds, setFavorite } = useFavorites();
  const hasSynced = useHasSynced();
  const [leading, setLeading] = useState(() => (hasSynced ? favoriteIds : favoriteIdsOf(journals)));
  const [text, setText] = useState("");
  const find = useMemo(() => createJournalSearch(journals), [journals]);
  const lines = useMemo(() => linesOf(find(text), leading), [find, text, leading]);
  const pull = usePull(() => {
    setLeading(favoriteIds);
    return onRefresh();
  });
  useScrollToTop(list);

  const open = useCallback(
    ({ id }: ListedJournal) => navigation.navigate("FilteredFeed", { week, journal: id }),
    [navigation, week],
  );

  function search(next: string): void {
    setText(next);
    setLeading(favoriteIds);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderLine({ item }: { item: JournalLine }): ReactElement {
    return typeof item === "string" ? (
      <View style={styles.section}>
        <SectionLabel label={t(`sections.${item}`)} detail={t("thisWeek")} />
      </View>
    ) : (
      <JournalRow
        journal={item}
        isFavorite={favoriteIds.has(item.id)}
        onToggle={setFavorite}
        onOpen={open}
      />
    );
  }

  if (journals.length === 0) {
    return <EmptyState picture="waiting" title={t("empty.title")} message={t("empty.message")} />;
  }
  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder={t("search")} value={text} onChangeText={search} />
      </View>
      <VirtualList
        ref={list}
        data={lines}
        keyExtractor={(line) => (typeof line === "string" ? line : line.id)}
        getItemType={(line) => typeof line}
        renderItem={renderLine}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshControl={<PullToRefresh {...pull} />}
        ListHeaderComponent={
          leading.size === 0 && !text ? (
            <Text variant="small" tone="secondary" style={styles.hint}>
              {t("hint")}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState picture="papers" title={t("noMatch.title")} message={t("noMatch.message")}>
            <Button kind="secondary" label={t("noMatch.action")} onPress={() => search("")} />
          </EmptyState>
        }
      />
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  search: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  hint: { paddingHorizontal: space.lg, paddingTop: space.sm },
  section: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
}));
