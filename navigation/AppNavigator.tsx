import { DarkTheme, DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { lazyScreen, usePreloadScreens } from '@/components/lazyScreen';
import { ProblemBoundary } from '@/components/Shared/ProblemBoundary';
import { TripPicker } from '@/components/TripPicker';
import { APP_PATH } from '@/lib/constants/appPath';
import { useTheme } from '@/lib/hooks/shared/useTheme';
import type { StackRoutes } from '@/types/routes';
import { withTrip } from './withTrip';

const Stack = createNativeStackNavigator<StackRoutes>();

const Trip = withTrip(lazyScreen((screens) => screens.TripTabs));
const Expense = withTrip(lazyScreen((screens) => screens.ExpenseEditor));
const Cash = withTrip(lazyScreen((screens) => screens.CashScreen));
const Statement = withTrip(lazyScreen((screens) => screens.StatementScreen));
const Handovers = withTrip(lazyScreen((screens) => screens.HandoversScreen));
const Fund = withTrip(lazyScreen((screens) => screens.FundScreen));
const Plan = withTrip(lazyScreen((screens) => screens.PlanScreen));
const Photo = lazyScreen((screens) => screens.PhotoViewer);
const Search = lazyScreen((screens) => screens.SearchScreen);
const Settings = lazyScreen((screens) => screens.AppSettings);
const Categories = lazyScreen((screens) => screens.CategoriesScreen);
const PaymentMethods = lazyScreen((screens) => screens.PaymentMethodsScreen);

// Gives a browser's Back button the app's own history. The address never changes, so a launch opens the trips.
const BROWSER_HISTORY: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => APP_PATH,
  getStateFromPath: () => undefined,
};

export function AppNavigator() {
  usePreloadScreens();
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
        <Stack.Screen name="Photo">{({ route }) => <Photo {...route.params} />}</Stack.Screen>
        <Stack.Screen name="Cash" component={Cash} />
        <Stack.Screen name="Statement" component={Statement} />
        <Stack.Screen name="Handovers" component={Handovers} />
        <Stack.Screen name="Fund" component={Fund} />
        <Stack.Screen name="Plan" component={Plan} />
        <Stack.Screen name="Search">{({ route }) => <Search {...route.params} />}</Stack.Screen>
        <Stack.Screen name="Settings">{({ route }) => <Settings {...route.params} />}</Stack.Screen>
        <Stack.Screen name="Categories" component={Categories} />
        <Stack.Screen name="PaymentMethods" component={PaymentMethods} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
