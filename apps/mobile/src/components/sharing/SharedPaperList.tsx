import type { Paper } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SaveButton } from "@/components/library/SaveButton";
import { BuildNotice } from "@/components/paper/BuildNotice";
import { PaperRow } from "@/components/paper/PaperRow";
import { Text } from "@/components/primitives";
import { EmptyState, LargeTitle, VirtualList } from "@/components/shared";
import { pubmedUrl } from "@/features/papers/citation";
import { usePaperList } from "@/features/papers/paperLists";
import { useOpenLink } from "@/features/papers/useOpenLink";
import { useAuthStage } from "@/features/sharing/useAuthStage";
import type { SharedList, SharedListQuery } from "@/features/sharing/useSharedList";
import { themedStyles } from "@/theme";

import { SharedListFooter } from "./SharedListFooter";

interface SharedPaperListProps {
  list: SharedList;
  query: SharedListQuery;
}

export function SharedPaperList({ list, query }: SharedPaperListProps): ReactElement {
  const { t } = useTranslation("sharing");
  const styles = useStyles();
  const isSignedIn = useAuthStage() === "signedIn";
  const openInApp = usePaperList(list.papers, query.loadNextPage);
  const openLink = useOpenLink();
  const paperCount = t("list.paperCount", { count: list.total });

  function renderPaper({ item }: { item: Paper }): ReactElement {
    return isSignedIn ? (
      <PaperRow paper={item} onOpen={openInApp} actions={<SaveButton paper={item} />} />
    ) : (
      <PaperRow paper={item} onOpen={({ pmid }) => openLink(pubmedUrl(pmid))} />
    );
  }

  return (
    <VirtualList
      data={list.papers}
      keyExtractor={({ pmid }) => pmid}
      renderItem={renderPaper}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <View style={styles.heading}>
          <Text variant="section" tone="quiet">
            {t("list.label")}
          </Text>
          <LargeTitle title={list.name} meta={t(`list.meta.${list.mode}`, { paperCount })} />
          <BuildNotice />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          picture="waiting"
          title={t("list.empty.title")}
          message={t("list.empty.message")}
        />
      }
      ListFooterComponent={<SharedListFooter query={query} />}
    />
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  heading: {
    gap: space.xs,
    padding: space.lg,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
}));
