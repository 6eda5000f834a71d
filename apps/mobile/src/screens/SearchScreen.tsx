import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text, Touchable } from "@/components/primitives";
import { SearchResults } from "@/components/search/SearchResults";
import { SearchStart } from "@/components/search/SearchStart";
import { Screen } from "@/components/shared";
import { SearchField } from "@/components/shared/SearchField";
import { useRecentSearches } from "@/features/search/useRecentSearches";
import { useSearch } from "@/features/search/useSearch";
import type { RootScreenProps } from "@/navigation/types";
import { themedStyles } from "@/theme";

export function SearchScreen({ navigation }: RootScreenProps<"Search">): ReactElement {
  const { t } = useTranslation(["search", "common"]);
  const styles = useStyles();
  const [text, setText] = useState("");
  const search = useSearch(text);
  const recent = useRecentSearches();
  const saveRecentSearch = (): void => recent.add(text);

  return (
    <Screen>
      <View style={styles.bar}>
        <View style={styles.field}>
          <SearchField
            autoFocus
            value={text}
            onChangeText={setText}
            onSubmit={saveRecentSearch}
            placeholder={t("placeholder")}
            loading={search.isPlaceholderData && search.isFetching}
          />
        </View>
        <Touchable onPress={() => navigation.goBack()} style={styles.cancel}>
          <Text variant="button" tone="accent">
            {t("common:cancel")}
          </Text>
        </Touchable>
      </View>
      {text.trim() ? (
        <SearchResults search={search} onOpen={saveRecentSearch} />
      ) : (
        <SearchStart recent={recent} onSelect={setText} />
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  bar: {
    flexDirection: "row",
    paddingLeft: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  field: { flex: 1 },
  cancel: { justifyContent: "center", paddingLeft: space.md, paddingRight: space.lg },
}));
