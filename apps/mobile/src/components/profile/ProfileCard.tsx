import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { Button } from "@/components/primitives";
import { Card, InlineError, Skeleton, SkeletonLine } from "@/components/shared";
import { useMe } from "@/features/account/useMe";
import { useProfile } from "@/features/profile/useProfile";
import { themedStyles } from "@/theme";

import { LinkOrcidForm } from "./LinkOrcidForm";
import { OrcidStatus } from "./OrcidStatus";
import { ProfileHeader } from "./ProfileHeader";
import { ResearchSummary } from "./ResearchSummary";
import { SyncNotice } from "./SyncNotice";

export function ProfileCard(): ReactElement {
  const styles = useStyles();
  const userQuery = useMe();
  const user = userQuery.data;
  const profile = useProfile().data;

  if (!user) {
    return (
      <Card>
        <PendingContent query={userQuery} />
      </Card>
    );
  }

  const { orcidId } = profile ?? user;
  return (
    <Card style={styles.card}>
      <ProfileHeader user={user} name={profile?.name ?? null} />
      {orcidId === null ? (
        <LinkOrcidForm />
      ) : (
        <>
          <OrcidStatus orcidId={orcidId} syncedAt={profile?.syncedAt ?? null} />
          <LinkedContent />
        </>
      )}
    </Card>
  );
}

function LinkedContent(): ReactElement {
  const { t } = useTranslation("profile");
  const navigation = useNavigation();
  const profileQuery = useProfile();
  const profile = profileQuery.data;
  if (!profile) return <PendingContent query={profileQuery} />;
  return (
    <>
      <SyncNotice profile={profile} />
      {profile.publications.length > 0 && (
        <>
          <ResearchSummary totals={profile.totals} />
          <Button
            kind="secondary"
            icon="share-outline"
            label={t("snapshot.open")}
            onPress={() => navigation.navigate("Snapshot")}
          />
        </>
      )}
    </>
  );
}

function PendingContent({ query }: { query: UseQueryResult }): ReactElement {
  return query.error ? (
    <InlineError message={describeError(query.error)} onRetry={() => query.refetch()} />
  ) : (
    <Skeleton>
      <SkeletonLine thick width="70%" />
      <SkeletonLine width="50%" />
    </Skeleton>
  );
}

const useStyles = themedStyles(({ space }) => ({ card: { gap: space.lg } }));
