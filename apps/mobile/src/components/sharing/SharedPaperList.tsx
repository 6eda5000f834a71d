import type { Paper } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListTitle } from "@/components/library/ListTitle";
import { SaveButton } from "@/components/library/SaveButton";
import { BuildNotice } from "@/components/paper/BuildNotice";
import { PaperRow } from "@/components/paper/PaperRow";
import { Text } from "@/components/primitives";
import { EmptyState, VirtualList } from "@/components/shared";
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
        <>
          <Text variant="section" tone="quiet" style={styles.label}>
            {t("list.label")}
          </Text>
          <ListTitle title={list.name} meta={t(`list.meta.${list.mode}`, { paperCount })}>
            <BuildNotice />
          </ListTitle>
        </>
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

const useStyles = themedStyles(({ space }) => ({
  label: { paddingHorizontal: space.lg, paddingTop: space.sm },
}));
