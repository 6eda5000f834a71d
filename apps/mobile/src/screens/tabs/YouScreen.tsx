import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountCard } from "@/components/account/AccountCard";
import { AppearanceRow } from "@/components/account/AppearanceRow";
import { SignOutRow } from "@/components/account/SignOutRow";
import { PremiumRow } from "@/components/premium/PremiumRow";
import { Header, LargeTitle, ListGroup, ListRow, Screen, ScrollBody } from "@/components/shared";
import { useTopicAllowance } from "@/features/topics/useTopicAllowance";

export function YouScreen(): ReactElement {
  const { t } = useTranslation(["you", "topics", "navigation"]);
  const navigation = useNavigation();
  const allowance = useTopicAllowance();
  return (
    <Screen>
      <Header leading={<LargeTitle title={t("navigation:You")} />} />
      <ScrollBody>
        <AccountCard />
        <ListGroup>
          <PremiumRow />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="person-outline"
            label={t("interests.title")}
            onPress={() => navigation.navigate("Interests")}
          />
          <ListRow
            icon="pricetags-outline"
            label={t("topics:title")}
            value={allowance && t("topics:allowance", { ...allowance })}
            onPress={() => navigation.navigate("Topics")}
          />
          <AppearanceRow />
        </ListGroup>
        <ListGroup>
          <SignOutRow />
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}
