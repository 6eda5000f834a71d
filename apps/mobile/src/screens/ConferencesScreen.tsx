import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConferenceFilterBar } from "@/components/conferences/ConferenceFilterBar";
import { ConferenceList } from "@/components/conferences/ConferenceList";
import { ConferencesBanner } from "@/components/conferences/ConferencesBanner";
import { Button, IconButton } from "@/components/primitives";
import {
  EmptyState,
  Header,
  LargeTitle,
  PendingList,
  Screen,
  ScrollBody,
} from "@/components/shared";
import { SearchField } from "@/components/shared/SearchField";
import { filterConferences, NO_FILTERS } from "@/features/conferences/conferenceFilters";
import { useConferences } from "@/features/conferences/useConferences";
import { useBack } from "@/navigation/useBack";
import { useRecords } from "@/sync";
import { themedStyles } from "@/theme";

export function ConferencesScreen(): ReactElement {
  const { t } = useTranslation("conferences");
  const styles = useStyles();
  const back = useBack();
  const query = useConferences();
  const reminders = useRecords("reminder");
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isSearching, setSearching] = useState(false);

  function toggleSearch(): void {
    setSearching(!isSearching);
    setFilters({ ...filters, searchText: "" });
  }

  function renderContent(): ReactElement {
    if (!query.data) {
      return (
        <ScrollBody>
          <PendingList query={query} />
        </ScrollBody>
      );
    }
    const matches = filterConferences(query.data, filters, reminders);
    if (matches.length > 0) {
      // The key resets the scroll position when the filters change.
      return (
        <ConferenceList
          key={JSON.stringify(filters)}
          conferences={matches}
          onRefresh={query.refetch}
        />
      );
    }
    const reason = filters.isStarredOnly && reminders.size === 0 ? "noStars" : "noMatches";
    return (
      <ScrollBody>
        <EmptyState picture="filters" title={t(`${reason}.title`)} message={t(`${reason}.message`)}>
          <Button label={t("showAll")} onPress={() => setFilters(NO_FILTERS)} />
        </EmptyState>
      </ScrollBody>
    );
  }

  return (
    <Screen>
      <Header {...back}>
        <IconButton
          icon={isSearching ? "close" : "search-outline"}
          label={t(isSearching ? "search.close" : "search.open")}
          onPress={toggleSearch}
        />
      </Header>
      <View style={styles.controls}>
        {isSearching ? (
          <SearchField
            autoFocus
            value={filters.searchText}
            placeholder={t("search.placeholder")}
            onChangeText={(searchText) => setFilters({ ...filters, searchText })}
          />
        ) : (
          <LargeTitle title={t("title")} />
        )}
        <ConferenceFilterBar
          conferences={query.data ?? []}
          filters={filters}
          onChange={setFilters}
        />
      </View>
      {query.data && <ConferencesBanner hasRefreshFailed={query.isError} />}
      {renderContent()}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  controls: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    borderBottomWidth: size.hairline,
    borderBottomColor: colors.hairline,
  },
}));
