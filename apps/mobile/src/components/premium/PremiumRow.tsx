import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/shared";
import { useMe } from "@/features/account/useMe";

export function PremiumRow(): ReactElement {
  const { t } = useTranslation("premium");
  const navigation = useNavigation();
  const plan = useMe().data?.plan;
  return (
    <ListRow
      icon="ribbon-outline"
      label={t("name")}
      value={plan && t(`row.${plan}`)}
      onPress={() => navigation.navigate("Paywall")}
    />
  );
}
