import type { LinkingOptions } from "@react-navigation/native";

import type { RootStackParamList } from "./types";

/** Every screen lives under /app, because the web build shares its origin with the API. */
export function createLinking(apiUrl: string): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ["lamella://", apiUrl].filter(Boolean),
    config: {
      path: "app",
      initialRouteName: "Tabs",
      screens: {
        SignIn: "sign-in",
        Onboarding: "welcome",
        Tabs: {
          screens: {
            Feed: "feed",
            Matrix: "matrix",
            Library: "library",
            Assistant: "assistant",
            You: "you",
          },
        },
        PaperDetail: "papers/:pmid",
        FilteredFeed: "weeks/:week",
        Search: "search",
        Topics: "topics",
        TopicEditor: "topics/edit/:topicId?",
        Interests: "you/interests",
        Collection: "library/papers/:collectionId?",
        LibrarySearch: "library/search",
        NoteEditor: "library/notes/:pmid",
        TopicMatches: "library/topics/:topicId",
        ShareCollection: "library/share/:collectionId",
        SharedList: "shared/:token",
        Export: "library/export/:collectionId?",
        AssistantHistory: "assistant/history",
        Briefing: "briefing",
        Publications: "you/publications",
        Snapshot: "you/snapshot",
        Network: "network",
        Researcher: "network/researcher",
        Conferences: "conferences",
        Digest: "digest",
        Settings: "settings",
        Passkeys: "settings/passkeys",
        Credits: "settings/credits",
        DeleteAccount: "settings/delete-account",
        Paywall: "premium",
      },
    },
  };
}
