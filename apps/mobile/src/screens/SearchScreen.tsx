import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { SearchResults } from "@/components/search/SearchResults";
import { SearchStart } from "@/components/search/SearchStart";
import { Screen } from "@/components/shared";
import { SearchBar } from "@/components/shared/SearchBar";
import { useRecentSearches } from "@/features/search/useRecentSearches";
import { useSearch } from "@/features/search/useSearch";
import type { RootScreenProps } from "@/navigation/types";

export function SearchScreen({ navigation }: RootScreenProps<"Search">): ReactElement {
  const { t } = useTranslation("search");
  const [text, setText] = useState("");
  const search = useSearch(text);
  const recent = useRecentSearches();
  const saveRecentSearch = (): void => recent.add(text);

  return (
    <Screen>
      <SearchBar
        value={text}
        onChangeText={setText}
        onSubmit={saveRecentSearch}
        onCancel={() => navigation.goBack()}
        placeholder={t("placeholder")}
        loading={search.isPlaceholderData && search.isFetching}
      />
      {text.trim() ? (
        <SearchResults search={search} onOpen={saveRecentSearch} />
      ) : (
        <SearchStart recent={recent} onSelect={setText} />
      )}
    </Screen>
  );
}
