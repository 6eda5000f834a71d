import type { Publication } from "@lamella/contract";
import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState, LargeTitle, SectionLabel, VirtualList } from "@/components/shared";
import { SearchField } from "@/components/shared/SearchField";
import {
  filterPublications,
  groupByYear,
  type PublicationItem,
} from "@/features/profile/publicationItems";
import { themedStyles } from "@/theme";
import { formatCount } from "@/utils/numbers";

import { PublicationRow } from "./PublicationRow";

export function PublicationList({ publications }: { publications: Publication[] }): ReactElement {
  const { t } = useTranslation("profile");
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const items = useMemo(
    () => groupByYear(filterPublications(publications, deferredQuery)),
    [publications, deferredQuery],
  );

  function formatWorkCount(count: number): string {
    return t("workCount", { count, formattedCount: formatCount(count) });
  }

  function renderItem({ item }: { item: PublicationItem }): ReactElement {
    if (item.kind === "publication") return <PublicationRow publication={item.publication} />;
    return (
      <View style={styles.year}>
        <SectionLabel
          label={item.year?.toString() ?? t("publications.undated")}
          detail={formatWorkCount(item.count)}
        />
      </View>
    );
  }

  return (
    <>
      <View style={styles.header}>
        <LargeTitle
          title={t("publications.title")}
          meta={t("publications.meta", { works: formatWorkCount(publications.length) })}
        />
        <SearchField value={query} onChangeText={setQuery} placeholder={t("publications.search")} />
      </View>
      {/* The key resets the scroll offset for each query. */}
      <VirtualList
        key={deferredQuery}
        data={items}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
        ListEmptyComponent={
          <EmptyState
            picture="papers"
            title={t("publications.noMatchTitle")}
            message={t("publications.noMatchMessage")}
          />
        }
      />
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  header: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  year: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
}));
