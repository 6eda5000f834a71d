import { openURL } from "expo-linking";

export interface Links {
  /** Opens an outside page and leaves the app where it is. */
  open(url: string): Promise<void>;
}

export const phoneLinks: Links = {
  async open(url) {
    await openURL(url);
  },
};

export const browserLinks: Links = {
  async open(url) {
    window.open(url, "_blank", "noopener,noreferrer");
  },
};
