import { dateSchema } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FeedList } from "@/components/feed/FeedList";
import { EmptyState, Header, Screen } from "@/components/shared";
import type { RootScreenProps } from "@/navigation/types";

export function FilteredFeedScreen({
  navigation,
  route,
}: RootScreenProps<"FilteredFeed">): ReactElement {
  const { t } = useTranslation("feed");
  // The week may come from a mistyped link.
  const week = dateSchema.safeParse(route.params.week).data;
  return (
    <Screen>
      <Header backLabel={t("title")} onBack={navigation.goBack} />
      {week ? (
        <FeedList week={week} />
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
