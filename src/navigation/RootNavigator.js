import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createStackNavigator();

/** The screens of a signed-in user. Unmounting it discards the navigation state. */
export function RootNavigator() {
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : 'slide_from_right',
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
