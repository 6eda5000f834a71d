import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConferenceFilterBar } from "@/components/conferences/ConferenceFilterBar";
import { ConferenceList } from "@/components/conferences/ConferenceList";
import { ConferencesBanner } from "@/components/conferences/ConferencesBanner";
import { ListPlaceholder } from "@/components/list/ListPlaceholder";
import { SearchHeading } from "@/components/list/SearchHeading";
import { Button } from "@/components/primitives";
import { EmptyState, Header, Screen, ScrollBody } from "@/components/shared";
import { filterConferences, NO_FILTERS } from "@/features/conferences/conferenceFilters";
import { useConferences } from "@/features/conferences/useConferences";
import { useBack } from "@/navigation/useBack";
import { useRecords } from "@/sync";

export function ConferencesScreen(): ReactElement {
  const { t } = useTranslation("conferences");
  const back = useBack();
  const query = useConferences();
  const reminders = useRecords("reminder");
  const [filters, setFilters] = useState(NO_FILTERS);

  function renderContent(): ReactElement {
    if (!query.data) return <ListPlaceholder query={query} />;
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
      <Header {...back} />
      {query.data && <ConferencesBanner hasRefreshFailed={query.isError} />}
      <SearchHeading
        title={t("title")}
        placeholder={t("searchPlaceholder")}
        value={filters.searchText}
        onChangeText={(searchText) => setFilters({ ...filters, searchText })}
      >
        <ConferenceFilterBar
          conferences={query.data ?? []}
          filters={filters}
          onChange={setFilters}
        />
      </SearchHeading>
      {renderContent()}
    </Screen>
  );
}
