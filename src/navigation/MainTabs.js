import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import Community from "~/scenes/Community";
import Earthquakes from "~/scenes/Earthquakes";
import Home from "~/scenes/Home";
import Pharmacies from "~/scenes/Pharmacies";
import Transport from "~/scenes/Transport";

import TabBar from "./TabBar";

const Tabs = createBottomTabNavigator();

export default function MainTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={Home} />
      <Tabs.Screen name="Earthquakes" component={Earthquakes} />
      <Tabs.Screen name="Transport" component={Transport} />
      <Tabs.Screen name="Pharmacies" component={Pharmacies} />
      <Tabs.Screen name="Community" component={Community} />
    </Tabs.Navigator>
  );
}
