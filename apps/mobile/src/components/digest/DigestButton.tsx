import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Pill } from "@/components/shared";
import { useHasUnopenedDigest } from "@/features/digest/openedDigest";

/** Always rendered, so that announcing a digest causes no layout shift. */
export function DigestButton(): ReactElement {
  const { t } = useTranslation("digest");
  const navigation = useNavigation();
  const isUnopened = useHasUnopenedDigest();
  return (
    <Pill
      selected={isUnopened}
      icon={isUnopened ? "mail-unread-outline" : "mail-open-outline"}
      label={t(isUnopened ? "button.unopened" : "button.opened")}
      onPress={() => navigation.navigate("Digest")}
    />
  );
}
