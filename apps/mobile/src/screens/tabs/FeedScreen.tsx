import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TopPapersButton } from "@/components/briefing/TopPapersButton";
import { DigestButton } from "@/components/digest/DigestButton";
import { FeedList } from "@/components/feed/FeedList";
import { PasskeyOffer } from "@/components/passkeys/PasskeyOffer";
import { IconButton } from "@/components/primitives";
import { Header, Screen, Wordmark } from "@/components/shared";
import { useRememberedFilters } from "@/features/feed/useFeedFilters";

export function FeedScreen(): ReactElement {
  const { t } = useTranslation("feed");
  const navigation = useNavigation();
  const filtering = useRememberedFilters();
  return (
    <Screen>
      <Header leading={<Wordmark />}>
        <IconButton
          icon="search-outline"
          label={t("openSearch")}
          onPress={() => navigation.navigate("Search")}
        />
        <IconButton
          icon="pricetags-outline"
          label={t("openTopics")}
          onPress={() => navigation.navigate("Topics")}
        />
        <TopPapersButton />
      </Header>
      <FeedList filtering={filtering} notice={<PasskeyOffer />} titleAction={<DigestButton />} />
    </Screen>
  );
}
