import type { Paper, PaperDetail } from "@lamella/contract";
import { useTranslation } from "react-i18next";

import { useLinkSharing } from "@/hooks/useLinkSharing";

import { formatCitation, pubmedUrl } from "./citation";

interface PaperSharing {
  sharePaper: (paper: Paper) => void;
  copyCitation: (paper: PaperDetail) => void;
}

export function usePaperSharing(): PaperSharing {
  const { t } = useTranslation("paper");
  const { copyText, shareLink } = useLinkSharing();
  return {
    sharePaper: ({ title, pmid }) => void shareLink(title, pubmedUrl(pmid)),
    copyCitation: (paper) => void copyText(formatCitation(paper), t("copy.citationDone")),
  };
}
