import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FeedList } from "@/components/feed/FeedList";
import { IconButton } from "@/components/primitives";
import { Header, Screen, Wordmark } from "@/components/shared";

export function FeedScreen(): ReactElement {
  const { t } = useTranslation("feed");
  const navigation = useNavigation();
  return (
    <Screen>
      <Header leading={<Wordmark />}>
        <IconButton
          icon="pricetags-outline"
          label={t("openTopics")}
          onPress={() => navigation.navigate("Topics")}
        />
      </Header>
      <FeedList />
    </Screen>
  );
}
