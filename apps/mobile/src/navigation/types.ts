import type { IsoDate } from "@lamella/contract";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
  Feed: undefined;
  Matrix: { view?: "topics" | "journals" } | undefined;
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
