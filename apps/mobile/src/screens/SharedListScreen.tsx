import { useNavigationState } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives";
import { ActionBar, Header, Screen, Wordmark } from "@/components/shared";
import { CopyListButton } from "@/components/sharing/CopyListButton";
import { SharedListFallback } from "@/components/sharing/SharedListFallback";
import { SharedPaperList } from "@/components/sharing/SharedPaperList";
import { setPendingShare, useConsumePendingShare } from "@/features/sharing/pendingShare";
import { useAuthStage } from "@/features/sharing/useAuthStage";
import { useEnterApp } from "@/features/sharing/useEnterApp";
import { useSharedList } from "@/features/sharing/useSharedList";
import type { RootScreenProps } from "@/navigation/types";
import { useBack } from "@/navigation/useBack";

export function SharedListScreen({ route }: RootScreenProps<"SharedList">): ReactElement {
  const { token } = route.params;
  const { t } = useTranslation("sharing");
  const back = useBack();
  const enterApp = useEnterApp();
  const isFirstRoute = useNavigationState(({ routes }) => routes[0]?.key === route.key);
  const authStage = useAuthStage();
  const isCopyPending = useConsumePendingShare(token);
  const query = useSharedList(token);
  const { list } = query;

  function startSignIn({ shouldCopy }: { shouldCopy: boolean }): void {
    setPendingShare({ token, shouldCopy });
    enterApp();
  }

  return (
    <Screen>
      <Header {...(isFirstRoute ? { leading: <Wordmark /> } : back)}>
        {list && authStage === "signedOut" && (
          <Button
            kind="plain"
            label={t("list.signIn")}
            onPress={() => startSignIn({ shouldCopy: false })}
          />
        )}
      </Header>
      {list ? <SharedPaperList list={list} query={query} /> : <SharedListFallback query={query} />}
      {list?.mode === "copy" && (
        <ActionBar>
          {authStage === "signedIn" ? (
            <CopyListButton
              token={token}
              shouldCopyOnMount={isCopyPending}
              onShareChanged={query.reload}
            />
          ) : (
            <Button
              icon="add"
              label={t("list.copy")}
              onPress={() => startSignIn({ shouldCopy: true })}
            />
          )}
        </ActionBar>
      )}
    </Screen>
  );
}
