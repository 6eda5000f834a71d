import type { Digest, FeedItem, Paper } from "@lamella/contract";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { WhySheet } from "@/components/feed/WhySheet";
import { listUniquePapers } from "@/components/paper/listUniquePapers";
import { Text } from "@/components/primitives";
import { BrandMark, PullToRefresh, VirtualList } from "@/components/shared";
import { buildDigestRows, type DigestRow } from "@/features/digest/buildDigestRows";
import { useMarkDigestOpened } from "@/features/digest/openedDigest";
import { useHiddenPapers } from "@/features/feed/useHiddenPapers";
import { usePull } from "@/hooks/usePull";
import { usePaperList } from "@/features/papers/paperLists";
import { themedStyles } from "@/theme";

import { DigestMasthead } from "./DigestMasthead";
import { DigestRowView } from "./DigestRowView";

interface DigestIssueProps {
  digest: Digest;
  onRefresh: () => Promise<unknown>;
}

function listPapers(rows: DigestRow[]): Paper[] {
  const items = rows.flatMap((row) => ("item" in row ? row.item.paper : []));
  return listUniquePapers([{ items }]);
}

export function DigestIssue({ digest, onRefresh }: DigestIssueProps): ReactElement {
  const { t } = useTranslation("digest");
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { hidden: hiddenPmids, hide } = useHiddenPapers();
  const [explainedItem, setExplainedItem] = useState<FeedItem | null>(null);
  const pull = usePull(onRefresh);
  const rows = useMemo(() => buildDigestRows({ digest, t, hiddenPmids }), [digest, t, hiddenPmids]);
  const openPaper = usePaperList(useMemo(() => listPapers(rows), [rows]));
  const topPmids = rows.flatMap((row) => (row.type === "topPaper" ? row.item.paper.pmid : []));
  useMarkDigestOpened(digest);

  return (
    <>
      <VirtualList
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => (
          <DigestRowView row={item} onOpen={openPaper} onExplain={setExplainedItem} onHide={hide} />
        )}
        refreshControl={<PullToRefresh {...pull} />}
        ListHeaderComponent={<DigestMasthead digest={digest} topPmids={topPmids} />}
        ListFooterComponent={
          <View style={[styles.footer, { marginBottom: bottom }]}>
            <BrandMark />
            <Text variant="reading" tone="secondary" centered>
              {t("end")}
            </Text>
          </View>
        }
      />
      {explainedItem && <WhySheet item={explainedItem} onClosed={() => setExplainedItem(null)} />}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  footer: { alignItems: "center", gap: space.sm, padding: space.xxxl },
}));
