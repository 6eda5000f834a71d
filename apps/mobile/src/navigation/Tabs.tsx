/* eslint-disable @typescript-eslint/no-require-imports -- `getComponent` loads a screen on first use. */
import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MiniPlayer } from "@/components/briefing/MiniPlayer";
import { NotificationController } from "@/components/notifications/NotificationController";
import { Icon, type IconName } from "@/components/primitives";
import { useOfflinePapers } from "@/features/papers/useOfflinePapers";
import { usePendingPurchaseRetry } from "@/features/premium/usePendingPurchaseRetry";
import { useTopics } from "@/features/topics/useTopics";
import { FeedScreen } from "@/screens/tabs/FeedScreen";
import { useTheme } from "@/theme";

import { DeferredTabScreen } from "./DeferredScreen";
import type { TabParamList } from "./types";

const Tab = createBottomTabNavigator<TabParamList>();

const ICONS: Record<keyof TabParamList, { open: IconName; closed: IconName }> = {
  Feed: { open: "newspaper", closed: "newspaper-outline" },
  Matrix: { open: "grid", closed: "grid-outline" },
  Library: { open: "bookmarks", closed: "bookmarks-outline" },
  Assistant: { open: "chatbubble-ellipses", closed: "chatbubble-ellipses-outline" },
  You: { open: "person-circle", closed: "person-circle-outline" },
};

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <MiniPlayer />
      <BottomTabBar {...props} />
    </>
  );
}

export function Tabs(): ReactElement {
  const { t } = useTranslation("navigation");
  const { colors, size, space, typography } = useTheme();
  const { bottom } = useSafeAreaInsets();
  // A topic's search must renew the feed whichever screen is open when it ends.
  useTopics();
  useOfflinePapers();
  usePendingPurchaseRetry();

  function optionsOf(name: keyof TabParamList): BottomTabNavigationOptions {
    return {
      title: t(name),
      headerShown: false,
      tabBarInactiveTintColor: colors.textQuiet,
      tabBarLabelStyle: typography.tabLabel,
      tabBarStyle: { height: size.row + space.xs + bottom },
      tabBarIcon: ({ focused }) => (
        <Icon
          name={ICONS[name][focused ? "open" : "closed"]}
          size="lg"
          tone={focused ? "accent" : "quiet"}
        />
      ),
    };
  }

  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={({ route }) => optionsOf(route.name)}>
        <Tab.Screen name="Feed" component={FeedScreen} />
        <Tab.Group
          screenLayout={({ route, children }) => (
            <DeferredTabScreen name={route.name}>{children}</DeferredTabScreen>
          )}
        >
          <Tab.Screen
            name="Matrix"
            getComponent={() => require("@/screens/tabs/MatrixScreen").MatrixScreen}
          />
          <Tab.Screen
            name="Library"
            getComponent={() => require("@/screens/tabs/LibraryScreen").LibraryScreen}
          />
          <Tab.Screen
            name="Assistant"
            getComponent={() => require("@/screens/tabs/AssistantScreen").AssistantScreen}
          />
          <Tab.Screen
            name="You"
            getComponent={() => require("@/screens/tabs/YouScreen").YouScreen}
          />
        </Tab.Group>
      </Tab.Navigator>
      <NotificationController />
    </>
  );
}
