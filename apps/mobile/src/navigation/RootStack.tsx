import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { MiniPlayerLayout } from "@/components/briefing/MiniPlayerLayout";
import { useReopenSharedList } from "@/features/sharing/pendingShare";
import { useAuthStage } from "@/features/sharing/useAuthStage";
import { AssistantHistoryScreen } from "@/screens/AssistantHistoryScreen";
import { OnboardingScreen } from "@/screens/auth/OnboardingScreen";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { BriefingScreen } from "@/screens/BriefingScreen";
import { CollectionScreen } from "@/screens/CollectionScreen";
import { ConferencesScreen } from "@/screens/ConferencesScreen";
import { CreditsScreen } from "@/screens/CreditsScreen";
import { DeleteAccountScreen } from "@/screens/DeleteAccountScreen";
import { DigestScreen } from "@/screens/DigestScreen";
import { ExportScreen } from "@/screens/ExportScreen";
import { FilteredFeedScreen } from "@/screens/FilteredFeedScreen";
import { InterestsScreen } from "@/screens/InterestsScreen";
import { LibrarySearchScreen } from "@/screens/LibrarySearchScreen";
import { NetworkScreen } from "@/screens/NetworkScreen";
import { NoteEditorScreen } from "@/screens/NoteEditorScreen";
import { PaperDetailScreen } from "@/screens/PaperDetailScreen";
import { PasskeysScreen } from "@/screens/PasskeysScreen";
import { PaywallScreen } from "@/screens/PaywallScreen";
import { PublicationsScreen } from "@/screens/PublicationsScreen";
import { ResearcherScreen } from "@/screens/ResearcherScreen";
import { SearchScreen } from "@/screens/SearchScreen";
import { SettingsScreen } from "@/screens/SettingsScreen";
import { ShareCollectionScreen } from "@/screens/ShareCollectionScreen";
import { SharedListScreen } from "@/screens/SharedListScreen";
import { SnapshotScreen } from "@/screens/SnapshotScreen";
import { TopicEditorScreen } from "@/screens/TopicEditorScreen";
import { TopicMatchesScreen } from "@/screens/TopicMatchesScreen";
import { TopicsScreen } from "@/screens/TopicsScreen";

import { Tabs } from "./Tabs";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderWithMiniPlayer({ children }: { children: ReactElement }): ReactElement {
  return <MiniPlayerLayout>{children}</MiniPlayerLayout>;
}

export function RootStack(): ReactElement {
  const authStage = useAuthStage();
  useReopenSharedList();

  // No screen is a native modal, because on iOS it would cover the `ToastHost`.
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      // A link that was opened while signed out is followed after sign-in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {authStage === "signedOut" && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {authStage === "onboarding" && (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {authStage === "signedIn" && (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Briefing" component={BriefingScreen} />
          <Stack.Group screenLayout={renderWithMiniPlayer}>
            <Stack.Screen name="PaperDetail" component={PaperDetailScreen} />
            <Stack.Screen name="FilteredFeed" component={FilteredFeedScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Topics" component={TopicsScreen} />
            <Stack.Screen name="TopicEditor" component={TopicEditorScreen} />
            <Stack.Screen name="Interests" component={InterestsScreen} />
            <Stack.Screen name="Collection" component={CollectionScreen} />
            <Stack.Screen name="LibrarySearch" component={LibrarySearchScreen} />
            <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
            <Stack.Screen name="TopicMatches" component={TopicMatchesScreen} />
            <Stack.Screen name="ShareCollection" component={ShareCollectionScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="AssistantHistory" component={AssistantHistoryScreen} />
            <Stack.Screen name="Publications" component={PublicationsScreen} />
            <Stack.Screen name="Snapshot" component={SnapshotScreen} />
            <Stack.Screen name="Network" component={NetworkScreen} />
            <Stack.Screen name="Researcher" component={ResearcherScreen} />
            <Stack.Screen name="Conferences" component={ConferencesScreen} />
            <Stack.Screen name="Digest" component={DigestScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Passkeys" component={PasskeysScreen} />
            <Stack.Screen name="Credits" component={CreditsScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </>
      )}
      <Stack.Screen
        name="SharedList"
        component={SharedListScreen}
        layout={renderWithMiniPlayer}
        // Removes the route when the stage changes, so that the next stage's first screen opens.
        navigationKey={authStage}
      />
    </Stack.Navigator>
  );
}
