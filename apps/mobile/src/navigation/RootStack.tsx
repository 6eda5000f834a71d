import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { OnboardingScreen } from "@/screens/auth/OnboardingScreen";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { FilteredFeedScreen } from "@/screens/FilteredFeedScreen";
import { InterestsScreen } from "@/screens/InterestsScreen";
import { PaperDetailScreen } from "@/screens/PaperDetailScreen";
import { SearchScreen } from "@/screens/SearchScreen";
import { TopicEditorScreen } from "@/screens/TopicEditorScreen";
import { TopicsScreen } from "@/screens/TopicsScreen";
import { useSessionStore } from "@/stores/sessionStore";

import { Tabs } from "./Tabs";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactElement {
  const session = useSessionStore((state) => state.session);
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      // A link that was opened while signed out is followed after sign-in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {!session && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {session?.onboarded === false && (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {session?.onboarded && (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="PaperDetail" component={PaperDetailScreen} />
          <Stack.Screen name="FilteredFeed" component={FilteredFeedScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Topics" component={TopicsScreen} />
          <Stack.Screen name="TopicEditor" component={TopicEditorScreen} />
          <Stack.Screen name="Interests" component={InterestsScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
