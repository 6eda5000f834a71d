import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PremiumRow } from "@/components/premium/PremiumRow";
import { ListGroup, ListRow } from "@/components/shared";
import { useFollows } from "@/features/network/useFollows";
import { useDaysToNextDeadline } from "@/features/profile/useDaysToNextDeadline";
import { useProfile } from "@/features/profile/useProfile";
import { useTopicAllowance } from "@/features/topics/useTopicAllowance";
import { formatCount } from "@/utils/numbers";

export function ProfileLinks(): ReactElement {
  const { t } = useTranslation(["you", "topics", "navigation"]);
  const navigation = useNavigation();
  const allowance = useTopicAllowance();
  const publicationCount = useProfile().data?.publications.length;
  const followCount = useFollows().data?.length;
  const daysLeft = useDaysToNextDeadline();
  return (
    <ListGroup>
      <ListRow
        icon="document-text-outline"
        label={t("navigation:Publications")}
        value={publicationCount ? formatCount(publicationCount) : undefined}
        onPress={() => navigation.navigate("Publications")}
      />
      <ListRow
        icon="pricetags-outline"
        label={t("topics:title")}
        value={allowance && t("topics:allowance", { ...allowance })}
        onPress={() => navigation.navigate("Topics")}
      />
      <ListRow
        icon="people-outline"
        label={t("navigation:Network")}
        value={followCount ? t("rows.following", { count: followCount }) : undefined}
        onPress={() => navigation.navigate("Network")}
      />
      <ListRow
        icon="calendar-outline"
        label={t("navigation:Conferences")}
        value={daysLeft === null ? undefined : t("rows.nextDeadline", { count: daysLeft })}
        onPress={() => navigation.navigate("Conferences")}
      />
      <ListRow
        icon="mail-open-outline"
        label={t("rows.digest")}
        onPress={() => navigation.navigate("Digest")}
      />
      <PremiumRow />
    </ListGroup>
  );
}
