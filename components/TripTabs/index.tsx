import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { BudgetTab } from '@/components/BudgetTab';
import { ExpensesTab } from '@/components/ExpensesTab';
import { MapTab } from '@/components/MapTab';
import { PeopleTab } from '@/components/PeopleTab';
import { ProblemBoundary } from '@/components/Shared/ProblemBoundary';
import { TripHeader } from '@/components/TripOptions/TripHeader';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { TripTabRoutes } from '@/types/routes';
import type { Trip } from '@/types/trip';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TripTabRoutes>();

export function TripTabs({ trip }: { trip: Trip }) {
  const { rates } = useServices();
  useEffect(() => void rates.openTrip(trip.id), [rates, trip.id]);
  return (
    <View style={styles.fill}>
      <TripHeader trip={trip} />
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ProblemBoundary>{children}</ProblemBoundary>}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Expenses">
          {({ route, navigation }) => (
            <ExpensesTab
              trip={trip}
              filter={route.params?.filter}
              onFilter={(filter) => navigation.setParams({ filter })}
            />
          )}
        </Tabs.Screen>
        <Tabs.Screen name="Map">{() => <MapTab trip={trip} />}</Tabs.Screen>
        <Tabs.Screen name="Budget">{() => <BudgetTab trip={trip} />}</Tabs.Screen>
        <Tabs.Screen name="People">{() => <PeopleTab trip={trip} />}</Tabs.Screen>
      </Tabs.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
