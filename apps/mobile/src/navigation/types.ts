import type { IsoDate, PlanLimitName } from "@lamella/contract";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
  Feed: undefined;
  Matrix: { view?: "topics" | "journals" } | undefined;
  Library: undefined;
  /** `pmid` starts a thread about that paper. */
  Assistant: { threadId?: string; pmid?: string } | undefined;
  You: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `from` is the route key of the list that the paper was opened from. */
  PaperDetail: { pmid: string; from?: string };
  /** With any of the three ids it lists a matrix cell, a topic or a journal. */
  FilteredFeed: { week: IsoDate; subspecialty?: string; topic?: string; journal?: string };
  Search: undefined;
  Topics: undefined;
  /** With no `topicId` it makes a new topic. */
  TopicEditor: { topicId?: string } | undefined;
  Interests: undefined;
  /** With no `collectionId` it lists all saved papers. */
  Collection: { collectionId?: string } | undefined;
  LibrarySearch: undefined;
  NoteEditor: { pmid: string };
  TopicMatches: { topicId: string };
  ShareCollection: { collectionId: string };
  /** Needs no session. */
  SharedList: { token: string };
  /** With no `collectionId` it exports all saved papers. */
  Export: { collectionId?: string } | undefined;
  AssistantHistory: undefined;
  Briefing: undefined;
  Publications: undefined;
  Snapshot: undefined;
  Network: undefined;
  /** Without `orcid`, it matches by `name`. */
  Researcher: { orcid?: string; name?: string };
  Conferences: undefined;
  Digest: undefined;
  Settings: undefined;
  Passkeys: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
  /** `limit` is the plan limit that the user reached. */
  Paywall: { limit?: PlanLimitName } | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how useNavigation() gets its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
