import { dateSchema, type IsoDate } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FeedList } from "@/components/feed/FeedList";
import { EmptyState, Header, Screen } from "@/components/shared";
import { type FeedSubject, subjectOf } from "@/features/feed/feedSubject";
import { useFreshFilters, useRememberedFilters } from "@/features/feed/useFeedFilters";
import type { RootScreenProps } from "@/navigation/types";
import { useBack } from "@/navigation/useBack";

export function FilteredFeedScreen({ route }: RootScreenProps<"FilteredFeed">): ReactElement {
  const { t } = useTranslation("feed");
  const back = useBack();
  const subject = subjectOf(route.params);
  // The week may come from a mistyped link.
  const week = dateSchema.safeParse(route.params.week).data;
  return (
    <Screen>
      <Header {...back} />
      {week ? (
        <WeekList key={JSON.stringify(subject)} week={week} subject={subject} />
      ) : (
        <EmptyState
          picture="papers"
          title={t("empty.noWeekTitle")}
          message={t("empty.noWeekMessage")}
        />
      )}
    </Screen>
  );
}

function WeekList({ week, subject }: { week: IsoDate; subject?: FeedSubject }): ReactElement {
  const fresh = useFreshFilters();
  const remembered = useRememberedFilters();
  return (
    <FeedList key={week} week={week} subject={subject} filtering={subject ? fresh : remembered} />
  );
}
