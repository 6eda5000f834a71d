/* eslint-disable @typescript-eslint/no-require-imports -- `getComponent` loads a screen on first use. */
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { MiniPlayerLayout } from "@/components/briefing/MiniPlayerLayout";
import { useReopenSharedList } from "@/features/sharing/pendingShare";
import { useAuthStage } from "@/features/sharing/useAuthStage";

import { DeferredStackScreen } from "./DeferredScreen";
import { Tabs } from "./Tabs";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderWithMiniPlayer({ children }: { children: ReactElement }): ReactElement {
  return <MiniPlayerLayout>{children}</MiniPlayerLayout>;
}

function renderDeferredWithMiniPlayer({ children }: { children: ReactElement }): ReactElement {
  return (
    <MiniPlayerLayout>
      <DeferredStackScreen>{children}</DeferredStackScreen>
    </MiniPlayerLayout>
  );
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
      {authStage === "signedOut" && (
        <Stack.Screen
          name="SignIn"
          getComponent={() => require("@/screens/auth/SignInScreen").SignInScreen}
        />
      )}
      {authStage === "onboarding" && (
        <Stack.Screen
          name="Onboarding"
          getComponent={() => require("@/screens/auth/OnboardingScreen").OnboardingScreen}
        />
      )}
      {authStage === "signedIn" && (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="Briefing"
            getComponent={() => require("@/screens/BriefingScreen").BriefingScreen}
          />
          <Stack.Group screenLayout={renderWithMiniPlayer}>
            <Stack.Screen
              name="PaperDetail"
              getComponent={() => require("@/screens/PaperDetailScreen").PaperDetailScreen}
              layout={renderDeferredWithMiniPlayer}
            />
            <Stack.Screen
              name="FilteredFeed"
              getComponent={() => require("@/screens/FilteredFeedScreen").FilteredFeedScreen}
              layout={renderDeferredWithMiniPlayer}
            />
            <Stack.Screen
              name="Search"
              getComponent={() => require("@/screens/SearchScreen").SearchScreen}
            />
            <Stack.Screen
              name="Topics"
              getComponent={() => require("@/screens/TopicsScreen").TopicsScreen}
            />
            <Stack.Screen
              name="TopicEditor"
              getComponent={() => require("@/screens/TopicEditorScreen").TopicEditorScreen}
            />
            <Stack.Screen
              name="Interests"
              getComponent={() => require("@/screens/InterestsScreen").InterestsScreen}
            />
            <Stack.Screen
              name="Collection"
              getComponent={() => require("@/screens/CollectionScreen").CollectionScreen}
              layout={renderDeferredWithMiniPlayer}
            />
            <Stack.Screen
              name="LibrarySearch"
              getComponent={() => require("@/screens/LibrarySearchScreen").LibrarySearchScreen}
            />
            <Stack.Screen
              name="NoteEditor"
              getComponent={() => require("@/screens/NoteEditorScreen").NoteEditorScreen}
            />
            <Stack.Screen
              name="TopicMatches"
              getComponent={() => require("@/screens/TopicMatchesScreen").TopicMatchesScreen}
            />
            <Stack.Screen
              name="ShareCollection"
              getComponent={() => require("@/screens/ShareCollectionScreen").ShareCollectionScreen}
            />
            <Stack.Screen
              name="Export"
              getComponent={() => require("@/screens/ExportScreen").ExportScreen}
            />
            <Stack.Screen
              name="AssistantHistory"
              getComponent={() =>
                require("@/screens/AssistantHistoryScreen").AssistantHistoryScreen
              }
            />
            <Stack.Screen
              name="Publications"
              getComponent={() => require("@/screens/PublicationsScreen").PublicationsScreen}
            />
            <Stack.Screen
              name="Snapshot"
              getComponent={() => require("@/screens/SnapshotScreen").SnapshotScreen}
            />
            <Stack.Screen
              name="Network"
              getComponent={() => require("@/screens/NetworkScreen").NetworkScreen}
            />
            <Stack.Screen
              name="Researcher"
              getComponent={() => require("@/screens/ResearcherScreen").ResearcherScreen}
            />
            <Stack.Screen
              name="Conferences"
              getComponent={() => require("@/screens/ConferencesScreen").ConferencesScreen}
            />
            <Stack.Screen
              name="Digest"
              getComponent={() => require("@/screens/DigestScreen").DigestScreen}
            />
            <Stack.Screen
              name="Settings"
              getComponent={() => require("@/screens/SettingsScreen").SettingsScreen}
            />
            <Stack.Screen
              name="Passkeys"
              getComponent={() => require("@/screens/PasskeysScreen").PasskeysScreen}
            />
            <Stack.Screen
              name="Credits"
              getComponent={() => require("@/screens/CreditsScreen").CreditsScreen}
            />
            <Stack.Screen
              name="DeleteAccount"
              getComponent={() => require("@/screens/DeleteAccountScreen").DeleteAccountScreen}
            />
            <Stack.Screen
              name="Paywall"
              getComponent={() => require("@/screens/PaywallScreen").PaywallScreen}
            />
          </Stack.Group>
        </>
      )}
      <Stack.Screen
        name="SharedList"
        getComponent={() => require("@/screens/SharedListScreen").SharedListScreen}
        layout={renderWithMiniPlayer}
        // Removes the route when the stage changes, so that the next stage's first screen opens.
        navigationKey={authStage}
      />
    </Stack.Navigator>
  );
}
