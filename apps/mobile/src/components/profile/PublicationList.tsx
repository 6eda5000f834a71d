import type { Publication } from "@lamella/contract";
import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ListSectionLabel } from "@/components/list/ListSectionLabel";
import { SearchHeading } from "@/components/list/SearchHeading";
import { EmptyState, VirtualList } from "@/components/shared";
import {
  filterPublications,
  groupByYear,
  type PublicationItem,
} from "@/features/profile/publicationItems";
import { formatCount } from "@/utils/numbers";

import { PublicationRow } from "./PublicationRow";

export function PublicationList({ publications }: { publications: Publication[] }): ReactElement {
  const { t } = useTranslation("profile");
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
      <ListSectionLabel
        label={item.year?.toString() ?? t("publications.undated")}
        detail={formatWorkCount(item.count)}
      />
    );
  }

  return (
    <>
      <SearchHeading
        title={t("publications.title")}
        meta={t("publications.meta", { works: formatWorkCount(publications.length) })}
        placeholder={t("publications.search")}
        value={query}
        onChangeText={setQuery}
      />
      {/* The key resets the scroll offset for each query. */}
      <VirtualList
        key={deferredQuery}
        data={items}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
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
