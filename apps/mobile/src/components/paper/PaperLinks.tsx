import type { PaperDetail } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow } from "@/components/shared";
import { doiUrl, pmcUrl } from "@/features/papers/citation";
import { useOpenLink } from "@/features/papers/useOpenLink";
import { usePaperSharing } from "@/features/papers/usePaperSharing";

export function PaperLinks({ paper }: { paper: PaperDetail }): ReactElement {
  const { t } = useTranslation("paper");
  const openLink = useOpenLink();
  const { copyCitation } = usePaperSharing();
  const { doi, pmcId } = paper;
  return (
    <ListGroup>
      {pmcId && (
        <ListRow
          icon="lock-open-outline"
          trailingIcon="open-outline"
          label={t("links.free")}
          value={t("links.pmc")}
          onPress={() => openLink(pmcUrl(pmcId))}
        />
      )}
      {doi && (
        <ListRow
          icon="globe-outline"
          trailingIcon="open-outline"
          label={t("links.publisher")}
          value={t("facts.doi")}
          onPress={() => openLink(doiUrl(doi))}
        />
      )}
      <ListRow
        icon="document-text-outline"
        trailingIcon="copy-outline"
        label={t("copy.citation")}
        value={t("copy.style")}
        onPress={() => copyCitation(paper)}
      />
    </ListGroup>
  );
}
