import { memo } from 'react';
import { AppText } from '@/components/Shared/AppText';
import { SectionHeading } from '@/components/Shared/Card';
import { formatDayFrom } from '@/lib/domain/days';
import { formatWholeTotal } from '@/lib/domain/money/format';
import type { CurrencyCode, Day } from '@/types/basics';
import type { Total } from '@/types/expense';
import { useStyles } from './style';

interface Props {
  day: Day;
  today: Day;
  total: Total | undefined;
  home: CurrencyCode;
}

export const DayHeading = memo(function DayHeading({ day, today, total, home }: Props) {
  const styles = useStyles();
  return (
    <SectionHeading title={formatDayFrom(day, today)} style={styles.day}>
      <AppText variant="caption" style={styles.dayTotal}>
        {total && formatWholeTotal(total, home)}
      </AppText>
    </SectionHeading>
  );
});
