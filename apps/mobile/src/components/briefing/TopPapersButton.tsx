import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/primitives";
import { TOP_PAPER_COUNT } from "@/features/briefing/topPapers";
import { usePlayTopPapers } from "@/features/briefing/usePlayTopPapers";

export function TopPapersButton(): ReactElement {
  const { t } = useTranslation("briefing");
  const playTopPapers = usePlayTopPapers();
  const label = t("playTopPapers", { count: TOP_PAPER_COUNT });
  return <IconButton icon="headset-outline" label={label} onPress={playTopPapers} />;
}
