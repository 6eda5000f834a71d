import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";

import { showToast } from "@/components/shared";

interface LinkSharing {
  copyText: (text: string, confirmation: string) => Promise<void>;
  copyLink: (url: string) => Promise<void>;
  shareLink: (title: string, url: string) => Promise<void>;
}

export function useLinkSharing(): LinkSharing {
  const { t } = useTranslation("paper");

  async function copyText(text: string, confirmation: string): Promise<void> {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast({ message: isCopied ? confirmation : t("copy.failed") });
  }

  function copyLink(url: string): Promise<void> {
    return copyText(url, t("copy.linkDone"));
  }

  async function shareLink(title: string, url: string): Promise<void> {
    await Share.share({ title, message: `${title}\n${url}` }).catch(async (error: Error) => {
      // A browser rejects both when the user cancels and when it has no share sheet.
      if (error.name !== "AbortError") await copyLink(url);
    });
  }

  return { copyText, copyLink, shareLink };
}
