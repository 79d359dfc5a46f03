import Big from 'big.js';
import { View } from 'react-native';
import { AppText, type Tone } from '@/components/Shared/AppText';
import { Card } from '@/components/Shared/Card';
import { dayFigures, todaysAllowance, type Pace, type TripDays } from '@/lib/domain/budgets/allowance';
import { formatMoney, formatUnconverted } from '@/lib/domain/money/format';
import { addTotals } from '@/lib/domain/money/totals';
import { countOf } from '@/lib/domain/text';
import type { CurrencyCode, Day, Decimal } from '@/types/basics';
import type { Total } from '@/types/expense';
import { useStyles } from './style';

interface TileProps {
  label: string;
  amount: Decimal;
  note: string;
  tone?: Tone;
  /** What the figure was worked out from. */
  counted: Total;
  home: CurrencyCode;
}

function Tile({ label, amount, note, tone, counted, home }: TileProps) {
  // On two lines, since the longest line decides whether two tiles fit side by side.
  const unconverted = formatUnconverted(counted, home)?.replace(': ', ':\n');
  return (
    <Card accessible style={useStyles().tile}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="amount" tone={tone}>
        {formatMoney(amount, home)}
      </AppText>
      <AppText variant="caption">{note}</AppText>
      {unconverted && (
        <AppText variant="badge" tone="warning">
          {unconverted}
        </AppText>
      )}
    </Card>
  );
}

function againstBudget(forecast: Decimal, { budget, homeCurrency }: TripDays): Pick<TileProps, 'note' | 'tone'> {
  if (budget === null) return { note: 'at this pace' };
  const excess = new Big(forecast).minus(budget);
  const gap = formatMoney(excess.abs().toFixed(), homeCurrency);
  if (excess.gt(0)) return { note: `${gap} too much`, tone: 'bad' };
  return { note: excess.eq(0) ? 'on budget' : `${gap} to spare`, tone: 'good' };
}

export function PaceTiles({ trip, pace, total, today }: { trip: TripDays; pace: Pace; total: Total; today: Day }) {
  const { startDate, homeCurrency: home } = trip;
  const { average, forecast } = pace;
  const todays = todaysAllowance(trip, today);
  const planned = today < startDate && dayFigures(trip, startDate, today).allowance;
  return (
    <View style={useStyles().stats}>
      {planned && (
        <Tile
          label="Daily allowance"
          amount={planned}
          note="from the first day"
          counted={addTotals([pace.prepaid, pace.afterwards])}
          home={home}
        />
      )}
      {todays && (
        <>
          <Tile
            label="Daily allowance"
            amount={todays.allowance}
            note={`${countOf(todays.daysLeft, 'day')} left`}
            counted={todays.counted}
            home={home}
          />
          <Tile
            label="Left today"
            amount={todays.left}
            note={`after ${formatMoney(todays.part.converted, home)}`}
            tone={todays.left.startsWith('-') ? 'bad' : 'good'}
            counted={todays.counted}
            home={home}
          />
        </>
      )}
      {average && <Tile {...average} label="Daily average" note={`over ${countOf(average.days, 'day')}`} home={home} />}
      {forecast && (
        <Tile {...againstBudget(forecast, trip)} label="Forecast" amount={forecast} counted={total} home={home} />
      )}
    </View>
  );
}
