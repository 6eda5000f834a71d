import type { Paper, PaperDetail } from "@lamella/contract";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";

import { showToast } from "@/components/shared";

import { formatCitation, pubmedUrl } from "./citation";

interface PaperSharing {
  share: (paper: Paper) => void;
  copyCitation: (paper: PaperDetail) => void;
}

export function usePaperSharing(): PaperSharing {
  const { t } = useTranslation("paper");

  async function copy(text: string, confirmation: string): Promise<void> {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast({ message: isCopied ? confirmation : t("copy.failed") });
  }

  function share({ title, pmid }: Paper): void {
    const url = pubmedUrl(pmid);
    Share.share({ title, message: `${title}\n${url}` }).catch(async (error: Error) => {
      // A browser rejects both when the user cancels and when it has no share sheet.
      if (error.name !== "AbortError") await copy(url, t("copy.linkDone"));
    });
  }

  return {
    share,
    copyCitation: (paper) => void copy(formatCitation(paper), t("copy.citationDone")),
  };
}
