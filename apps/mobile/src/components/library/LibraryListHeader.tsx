import { PLAN_LIMITS } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListSectionLabel } from "@/components/list/ListSectionLabel";
import { useMe } from "@/features/account/useMe";
import { useIsLibraryLoading } from "@/features/library/useLibrary";
import { useRecords } from "@/sync";

import { LibraryRow } from "./LibraryRow";

export function LibraryListHeader(): ReactElement {
  const { t } = useTranslation(["library", "common"]);
  const navigation = useNavigation();
  const isLoading = useIsLibraryLoading();
  const savedCount = useRecords("saved").size;
  const usedCount = useRecords("collection").size;
  const plan = useMe().data?.plan;
  const limit = plan ? PLAN_LIMITS[plan].collections : Infinity;
  const showsUsage = !isLoading && Number.isFinite(limit);
  return (
    <>
      <LibraryRow
        icon="bookmarks-outline"
        title={t("allSaved")}
        subtitle={isLoading ? t("common:loading") : t("paperCount", { count: savedCount })}
        onPress={() => navigation.navigate("Collection")}
      />
      <ListSectionLabel
        label={t("collections")}
        detail={showsUsage ? t("collectionUsage", { usedCount, limit }) : undefined}
      />
    </>
  );
}
