import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/settings/SwitchRow";
import { ListGroup, ListRow } from "@/components/shared";
import { useNotificationToggle } from "@/features/settings/useNotificationToggle";

const NEXT_ISSUE_PATTERN = "EEE d MMM, h\u00a0a";

export function NextIssueCard({ nextIssueAt }: { nextIssueAt: string }): ReactElement {
  const { t } = useTranslation("digest");
  const navigation = useNavigation();
  const toggle = useNotificationToggle("digest");
  return (
    <ListGroup>
      <ListRow
        icon="calendar-outline"
        label={t("nextIssue")}
        value={format(nextIssueAt, NEXT_ISSUE_PATTERN)}
        onPress={() => navigation.navigate("Settings")}
      />
      {!toggle.disabled && (
        <SwitchRow icon="notifications-outline" label={t("notify")} {...toggle} />
      )}
    </ListGroup>
  );
}
