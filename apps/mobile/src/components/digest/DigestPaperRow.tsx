import type { FeedItem, Paper } from "@lamella/contract";
import type { ReactElement } from "react";

import { SaveButton } from "@/components/library/SaveButton";
import { PaperRow } from "@/components/paper/PaperRow";
import { useIsOpened } from "@/features/feed/openedPapers";

interface DigestPaperRowProps {
  item: FeedItem;
  onOpen: (paper: Paper) => void;
}

export function DigestPaperRow({ item, onOpen }: DigestPaperRowProps): ReactElement {
  const isOpened = useIsOpened(item.paper.pmid);
  return (
    <PaperRow
      paper={item.paper}
      onOpen={onOpen}
      isOpened={isOpened}
      isNewlyIndexed={item.newlyIndexed}
      maxSummaryLines={2}
      actions={<SaveButton paper={item.paper} />}
    />
  );
}
