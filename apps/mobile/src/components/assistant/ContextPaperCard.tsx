import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { Spinner, Touchable } from "@/components/primitives";
import { Card, InlineError, SectionLabel } from "@/components/shared";
import { useOpenPaper, usePaper } from "@/features/papers/usePaper";

import { PaperSummary } from "./PaperSummary";

export function ContextPaperCard({ pmid }: { pmid: string }): ReactElement {
  const { t } = useTranslation("assistant");
  const openPaper = useOpenPaper();
  const { paper, error, retry } = usePaper(pmid);
  if (!paper) {
    return error ? <InlineError message={describeError(error)} onRetry={retry} /> : <Spinner />;
  }
  return (
    <Touchable onPress={() => openPaper(paper)}>
      <Card>
        <SectionLabel label={t("context")} tone="accent" />
        <PaperSummary paper={paper} />
      </Card>
    </Touchable>
  );
}
