import type { Profile } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Spinner, Text } from "@/components/primitives";
import { Banner } from "@/components/shared";
import { themedStyles } from "@/theme";

/** Explains why a linked profile's publications are missing or stale. Null when they are neither. */
export function SyncNotice({ profile }: { profile: Profile }): ReactElement | null {
  const { t } = useTranslation("profile");
  const styles = useStyles();
  const hasPublications = profile.publications.length > 0;

  if (profile.fault) {
    const fault = t(`faults.${profile.fault}`);
    const message = hasPublications ? t("faultAfterSync", { fault }) : fault;
    return <Banner inset icon="warning-outline" message={message} />;
  }
  if (profile.syncedAt === null) {
    return (
      <View role="status" style={styles.progress}>
        <Spinner />
        <Text variant="small" tone="secondary" centered>
          {t("status.syncing")}
        </Text>
      </View>
    );
  }
  if (hasPublications) return null;
  return (
    <Banner inset tone="accent" icon="information-circle-outline" message={t("status.noWorks")} />
  );
}

const useStyles = themedStyles(({ space }) => ({
  progress: { gap: space.md, paddingVertical: space.xxl },
}));
