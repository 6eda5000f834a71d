import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives";
import { EmptyState, LargeTitle, PendingList, ScrollBody } from "@/components/shared";
import { useProfile } from "@/features/profile/useProfile";

import { SyncNotice } from "./SyncNotice";

/** The loading, error and empty states of a screen that needs publications. */
export function NoPublications({ title }: { title: string }): ReactElement {
  const { t } = useTranslation("profile");
  const navigation = useNavigation();
  const profileQuery = useProfile();
  const profile = profileQuery.data;
  return (
    <ScrollBody>
      <LargeTitle title={title} />
      {profile ? (
        <EmptyState
          picture="papers"
          title={t("empty.title")}
          message={profile.orcidId === null ? t("empty.notLinked") : undefined}
        >
          {profile.orcidId !== null && <SyncNotice profile={profile} />}
          <Button
            label={t("empty.action")}
            onPress={() => navigation.navigate("Tabs", { screen: "You" }, { pop: true })}
          />
        </EmptyState>
      ) : (
        <PendingList query={profileQuery} />
      )}
    </ScrollBody>
  );
}
