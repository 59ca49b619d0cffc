import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { isManager, useProfile } from "../context/ProfileContext";
import ChallengeReviewScreen from "../screens/Challenges/ChallengeReviewScreen";
import DashboardScreen from "../screens/Dashboard/DashboardScreen";
import HuntsScreen from "../screens/Hunts/HuntsScreen";
import MoreScreen from "../screens/More/MoreScreen";
import RegisterScreen from "../screens/Register/RegisterScreen";
import { useGetReviewQueueQuery } from "../services/data/generatedApi";
import type { TabParams } from "../types/routes";
import FloatingTabBar from "./FloatingTabBar";

const Tab = createBottomTabNavigator<TabParams>();

const REVIEW_QUEUE_POLLING_INTERVAL_MS = 30_000;

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

export default function RoleTabs() {
  const { role } = useProfile();
  const isDirector = role === "director";
  const { data: reviewQueue } = useGetReviewQueueQuery(undefined, {
    skip: !isDirector,
    pollingInterval: REVIEW_QUEUE_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {isDirector && (
        <Tab.Screen name="Dashboard" component={DashboardScreen} />
      )}
      <Tab.Screen
        name="Hunts"
        component={HuntsScreen}
        options={{ title: isManager(role) ? "Hunts" : "My Hunts" }}
      />
      {isDirector && (
        <Tab.Screen
          name="Review"
          component={ChallengeReviewScreen}
          options={{ tabBarBadge: reviewQueue?.pendingCount }}
        />
      )}
      <Tab.Screen name="Register" component={RegisterScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
