import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PaperRowsSkeleton } from "@/components/paper/PaperRowsSkeleton";
import { Button } from "@/components/primitives";
import { EmptyState } from "@/components/shared";
import { useIsLibraryLoading } from "@/features/library/useLibrary";

const NAVIGATION_ACTIONS = {
  nothingSaved: StackActions.popTo("Tabs", { screen: "Feed" }),
  noMembers: StackActions.push("Collection"),
  deleted: StackActions.popTo("Tabs", { screen: "Library" }),
};

export function CollectionEmpty({
  reason,
}: {
  reason: keyof typeof NAVIGATION_ACTIONS;
}): ReactElement {
  const { t } = useTranslation("library");
  const navigation = useNavigation();
  const isLoading = useIsLibraryLoading();
  if (isLoading) return <PaperRowsSkeleton />;
  return (
    <EmptyState
      picture="saved"
      title={t(`empty.${reason}.title`)}
      message={t(`empty.${reason}.message`)}
    >
      <Button
        label={t(`empty.${reason}.action`)}
        onPress={() => navigation.dispatch(NAVIGATION_ACTIONS[reason])}
      />
    </EmptyState>
  );
}
