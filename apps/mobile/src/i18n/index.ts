import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import assistant from "./en/assistant.json";
import auth from "./en/auth.json";
import briefing from "./en/briefing.json";
import common from "./en/common.json";
import conferences from "./en/conferences.json";
import deletion from "./en/deletion.json";
import digest from "./en/digest.json";
import errors from "./en/errors.json";
import evidence from "./en/evidence.json";
import exporting from "./en/exporting.json";
import feed from "./en/feed.json";
import journals from "./en/journals.json";
import library from "./en/library.json";
import matrix from "./en/matrix.json";
import navigation from "./en/navigation.json";
import network from "./en/network.json";
import notifications from "./en/notifications.json";
import onboarding from "./en/onboarding.json";
import paper from "./en/paper.json";
import passkeys from "./en/passkeys.json";
import premium from "./en/premium.json";
import profile from "./en/profile.json";
import search from "./en/search.json";
import settings from "./en/settings.json";
import sharing from "./en/sharing.json";
import sync from "./en/sync.json";
import topics from "./en/topics.json";
import you from "./en/you.json";

const en = {
  assistant,
  auth,
  briefing,
  common,
  conferences,
  deletion,
  digest,
  errors,
  evidence,
  exporting,
  feed,
  journals,
  library,
  matrix,
  navigation,
  network,
  notifications,
  onboarding,
  paper,
  passkeys,
  premium,
  profile,
  search,
  settings,
  sharing,
  sync,
  topics,
  you,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en },
  lng: getLocales()[0]?.languageTag,
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  // React already treats every value as text.
  interpolation: { escapeValue: false },
});
