import { AppText } from '@/components/Shared/AppText';
import { SectionHeading } from '@/components/Shared/Card';
import { paceOf, type TripDays } from '@/lib/domain/budgets/allowance';
import type { Day } from '@/types/basics';
import type { ExpenseFilter, Total } from '@/types/expense';
import { DaysCard } from './DaysCard';
import { PaceTiles } from './PaceTiles';
import { useStyles } from './style';

interface Props {
  trip: TripDays;
  total: Total;
  hasTotalBudget: boolean;
  today: Day;
  onList: (filter: ExpenseFilter) => void;
}

export function Days({ trip, total, hasTotalBudget, today, onList }: Props) {
  const styles = useStyles();
  const pace = paceOf(trip, today);
  return (
    <>
      <SectionHeading title="By day" />
      {trip.budget !== null && trip.endDate !== null && !hasTotalBudget && (
        <AppText variant="caption" style={styles.remark}>
          Until there is a total budget, all spending counts against the sum of the categories’ budgets.
        </AppText>
      )}
      <PaceTiles trip={trip} pace={pace} total={total} today={today} />
      <DaysCard trip={trip} pace={pace} today={today} onList={onList} />
    </>
  );
}
