import { DarkTheme, DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { AppSettings } from '@/components/AppSettings';
import { CashScreen } from '@/components/CashScreen';
import { CategoriesScreen } from '@/components/CategoriesScreen';
import { ExpenseEditor } from '@/components/ExpenseEditor';
import { FundScreen } from '@/components/FundScreen';
import { HandoversScreen } from '@/components/HandoversScreen';
import { PaymentMethodsScreen } from '@/components/PaymentMethodsScreen';
import { PhotoViewer } from '@/components/PhotoViewer';
import { PlanScreen } from '@/components/PlanScreen';
import { SearchScreen } from '@/components/SearchScreen';
import { ProblemBoundary } from '@/components/Shared/ProblemBoundary';
import { StatementScreen } from '@/components/StatementScreen';
import { TripPicker } from '@/components/TripPicker';
import { APP_PATH } from '@/lib/constants/appPath';
import { useTheme } from '@/lib/hooks/shared/useTheme';
import type { StackRoutes } from '@/types/routes';
import { TripTabs } from './TripTabs';
import { withTrip } from './withTrip';

const Stack = createNativeStackNavigator<StackRoutes>();

// Named only inside functions, so that Metro's inline requires run a screen's code when it is first shown.
const Trip = withTrip(() => TripTabs);
const Expense = withTrip(() => ExpenseEditor);
const Cash = withTrip(() => CashScreen);
const Statement = withTrip(() => StatementScreen);
const Handovers = withTrip(() => HandoversScreen);
const Fund = withTrip(() => FundScreen);
const Plan = withTrip(() => PlanScreen);

// Gives a browser's Back button the app's own history. The address never changes, so a launch opens the trips.
const BROWSER_HISTORY: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => APP_PATH,
  getStateFromPath: () => undefined,
};

export function AppNavigator() {
  const { scheme, page } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: page } }}
      linking={BROWSER_HISTORY}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        // Else iOS starts its back swipe anywhere, and takes the photo viewer's swipe and the map's drag.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={({ children, navigation, route }) => (
          <ProblemBoundary onBack={route.name === 'Trips' ? undefined : navigation.goBack}>{children}</ProblemBoundary>
        )}
      >
        <Stack.Screen name="Trips" component={TripPicker} />
        <Stack.Screen name="Trip" component={Trip} />
        <Stack.Screen name="Expense" component={Expense} />
        <Stack.Screen name="Photo">{({ route }) => <PhotoViewer {...route.params} />}</Stack.Screen>
        <Stack.Screen name="Cash" component={Cash} />
        <Stack.Screen name="Statement" component={Statement} />
        <Stack.Screen name="Handovers" component={Handovers} />
        <Stack.Screen name="Fund" component={Fund} />
        <Stack.Screen name="Plan" component={Plan} />
        <Stack.Screen name="Search">{({ route }) => <SearchScreen {...route.params} />}</Stack.Screen>
        <Stack.Screen name="Settings">{({ route }) => <AppSettings {...route.params} />}</Stack.Screen>
        <Stack.Screen name="Categories" getComponent={() => CategoriesScreen} />
        <Stack.Screen name="PaymentMethods" getComponent={() => PaymentMethodsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
