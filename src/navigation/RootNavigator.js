import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDiscardConfirmationsOnUnmount } from '../components/OverlayProvider';
import { DailyCashLoadScreen } from '../screens/DailyCashLoad/DailyCashLoadScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { ContactFormScreen } from '../screens/Contacts/ContactFormScreen';
import { ContactsScreen } from '../screens/Contacts/ContactsScreen';
import { StopDetailScreen } from '../screens/StopDetail/StopDetailScreen';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createStackNavigator();

/** The screens of a signed-in user. Unmounting it discards the navigation state. */
export function RootNavigator() {
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  useDiscardConfirmationsOnUnmount();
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
        <Stack.Screen name="StopDetail" component={StopDetailScreen} />
        <Stack.Screen name="Contacts" component={ContactsScreen} />
        <Stack.Screen name="ContactForm" component={ContactFormScreen} />
        <Stack.Screen name="DailyCashLoad" component={DailyCashLoadScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
