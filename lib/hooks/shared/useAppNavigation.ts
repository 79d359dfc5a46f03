import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackRoutes } from '@/types/routes';

/** The stack's routes, from any screen or tab. To reach a tab from a screen above the trip, use `popTo('Trip', …)`. */
export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();
