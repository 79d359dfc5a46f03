// Every screen but the picker. A browser loads them as one file, so a trip that has opened lacks none of them.
export { AppSettings } from '@/components/AppSettings';
export { CashScreen } from '@/components/CashScreen';
export { CategoriesScreen } from '@/components/CategoriesScreen';
export { ExpenseEditor } from '@/components/ExpenseEditor';
export { FundScreen } from '@/components/FundScreen';
export { HandoversScreen } from '@/components/HandoversScreen';
export { PaymentMethodsScreen } from '@/components/PaymentMethodsScreen';
export { PhotoViewer } from '@/components/PhotoViewer';
export { PlanScreen } from '@/components/PlanScreen';
export { SearchScreen } from '@/components/SearchScreen';
export { StatementScreen } from '@/components/StatementScreen';
export { TripTabs } from './TripTabs';
