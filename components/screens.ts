// All that a launch does not show. A browser loads it as one file, so a trip that has opened lacks none of it.
export { AppSettings } from './AppSettings';
export { CashScreen } from './CashScreen';
export { CategoriesScreen } from './CategoriesScreen';
export { ExpenseEditor } from './ExpenseEditor';
export { FundScreen } from './FundScreen';
export { HandoversScreen } from './HandoversScreen';
export { PaymentMethodsScreen } from './PaymentMethodsScreen';
export { PhotoViewer } from './PhotoViewer';
export { PlanScreen } from './PlanScreen';
export { SearchScreen } from './SearchScreen';
export { StatementScreen } from './StatementScreen';
export { TripForm } from './TripForm';
export { RangePicker } from './TripPicker/RangePicker';
export { TripTabs } from './TripTabs';
