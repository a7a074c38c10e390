import { createStackNavigator } from "@react-navigation/stack";
import { useReducedMotion } from "react-native-reanimated";

import useCommune from "~/hooks/useCommune";
import Account from "~/scenes/Account";
import Article from "~/scenes/Article";
import BlockedUsers from "~/scenes/BlockedUsers";
import CityPicker from "~/scenes/CityPicker";
import Compose from "~/scenes/Compose";
import DailySummary from "~/scenes/DailySummary";
import EarthquakeDetail from "~/scenes/EarthquakeDetail";
import EditProfile from "~/scenes/EditProfile";
import Explore from "~/scenes/Explore";
import Inbox from "~/scenes/Inbox";
import Moderation from "~/scenes/Moderation";
import NotificationSettings from "~/scenes/NotificationSettings";
import Onboarding from "~/scenes/Onboarding";
import PhotoViewer from "~/scenes/PhotoViewer";
import PostDetail from "~/scenes/PostDetail";
import Profile from "~/scenes/Profile";
import Safety from "~/scenes/Safety";
import SignIn from "~/scenes/SignIn";
import Sources from "~/scenes/Sources";
import Weather from "~/scenes/Weather";
import { usePreferencesStore } from "~/stores/preferences";

import MainTabs from "./MainTabs";

const Stack = createStackNavigator();

// These screens need the user's city.
const SCREENS = {
  Main: MainTabs,
  EarthquakeDetail,
  Weather,
  Explore,
  Article,
  DailySummary,
  Compose,
  PostDetail,
  PhotoViewer,
  Profile,
  Inbox,
  Account,
  CityPicker,
  NotificationSettings,
  Sources,
  SignIn,
  EditProfile,
  BlockedUsers,
  Moderation,
};

export default function RootStack() {
  const commune = useCommune();
  const hasCompletedOnboarding = usePreferencesStore(
    (state) => state.hasCompletedOnboarding,
  );
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        ...(isMotionReduced && { animation: "none" }),
      }}
    >
      {!hasCompletedOnboarding && (
        <Stack.Screen name="Onboarding" component={Onboarding} />
      )}
      {commune &&
        Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      <Stack.Screen name="Safety" component={Safety} />
    </Stack.Navigator>
  );
}
