import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BreakScreen } from '../screens/Break/BreakScreen';
import { RouteMapScreen } from '../screens/RouteMap/RouteMapScreen';
import { StopsScreen } from '../screens/Stops/StopsScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Stops" component={StopsScreen} />
      <Tab.Screen name="Map" component={RouteMapScreen} />
      <Tab.Screen name="Break" component={BreakScreen} />
    </Tab.Navigator>
  );
}
