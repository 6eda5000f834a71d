import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { SavedPaperList } from "@/components/library/SavedPaperList";
import { Button, Text } from "@/components/primitives";
import { Banner, EmptyState, Screen } from "@/components/shared";
import { SearchBar } from "@/components/shared/SearchBar";
import { searchLibrary } from "@/features/library/searchLibrary";
import { useSavedPmids } from "@/features/library/useLibrary";
import { usePapers } from "@/features/papers/usePapers";
import type { RootScreenProps } from "@/navigation/types";
import { useRecords } from "@/sync";
import { themedStyles } from "@/theme";

export function LibrarySearchScreen({
  navigation,
}: RootScreenProps<"LibrarySearch">): ReactElement {
  const { t } = useTranslation("library");
  const styles = useStyles();
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());
  const pmids = useSavedPmids();
  const papers = usePapers(pmids);
  const notes = useRecords("note");
  const results = useMemo(
    () => searchLibrary({ pmids, papers, notes }, query),
    [notes, papers, pmids, query],
  );
  const missingCount = pmids.filter((pmid) => !papers.has(pmid)).length;

  return (
    <Screen>
      <SearchBar
        value={text}
        onChangeText={setText}
        placeholder={t("search.label")}
        onCancel={() => navigation.goBack()}
      />
      {query !== "" && missingCount > 0 && (
        <Banner
          icon="cloud-download-outline"
          message={t("search.incomplete", { count: missingCount })}
        />
      )}
      <SavedPaperList
        scrollResetKey={query}
        pmids={results}
        header={
          results.length > 0 ? (
            <Text role="status" variant="meta" tone="quiet" style={styles.count}>
              {t("paperCount", { count: results.length })}
            </Text>
          ) : null
        }
        emptyState={
          query ? (
            <EmptyState
              picture="papers"
              title={t("search.noResults")}
              message={t("search.noResultsHint")}
            >
              <Button
                kind="secondary"
                label={t("search.searchAll")}
                onPress={() => navigation.navigate("Search")}
              />
            </EmptyState>
          ) : (
            <EmptyState picture="saved" title={t("search.start")} message={t("search.startHint")} />
          )
        }
      />
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  count: { paddingHorizontal: space.lg, paddingTop: space.md },
}));
