import { Badge } from '@/components/Shared/Badge';
import { formatDay } from '@/lib/domain/days';
import { formatConverted } from '@/lib/domain/money/format';
import { describeRate, describeSource, PROBLEM_WORDS } from '@/lib/domain/rates/describe';
import { formatEstimate } from '@/lib/domain/rates/formatRate';
import { useConversion, type TypedEntry } from '@/lib/hooks/rates/useConversion';
import type { Expense } from '@/types/expense';
import type { Conversion, GivenRate } from '@/types/rates';
import type { Trip } from '@/types/trip';
import { RateActions } from './RateActions';
import { RateCard } from './RateCard';

interface Props {
  trip: Trip;
  entry: TypedEntry;
  saved?: Expense;
  ownRate: GivenRate | null;
  onOwnRate: (ownRate: GivenRate | null) => void;
}

const BLANK_LINE = '\u00a0';

function StatusBadge({ conversion: { rateStatus, rateSource, rateProvisional } }: { conversion: Conversion }) {
  if (rateStatus === 'same') return <Badge label="Home currency" />;
  if (rateStatus === 'pending') return <Badge label="Getting rate" />;
  if (rateStatus === 'missing') return <Badge label="Rate missing" tone="warning" />;
  if (rateSource !== 'provider') return <Badge label="Own rate" />;
  return rateProvisional ? <Badge label="Provisional" /> : <Badge label="Day’s rate" tone="good" />;
}

export function ConversionPanel({ trip, entry, saved, ownRate, onOwnRate }: Props) {
  const { conversion, estimate } = useConversion(trip, entry, ownRate, saved);
  const { amount, currency } = entry;
  const home = trip.homeCurrency;
  if (currency === home && !saved) return null;

  const { rate, rateProblem } = conversion ?? {};
  const guess = rate === null && rateProblem !== 'tooLarge' ? estimate : null;
  const exact = conversion && formatConverted(conversion);
  const figure = amount && (guess ? formatEstimate(amount, guess.rate, home) : exact);
  const basis = guess
    ? `Estimate from ${formatDay(guess.date)}, not in totals`
    : conversion && describeRate(conversion, currency);
  const origin = rateProblem ? PROBLEM_WORDS[rateProblem] : conversion && describeSource(conversion);
  const isAsked = amount !== null || Boolean(rate);
  // Each line keeps its place while empty: an answer that made the card grow would move the fields under a tap.
  return (
    <RateCard
      label="Converted"
      badge={conversion && isAsked && <StatusBadge conversion={conversion} />}
      figure={figure || '–'}
      lines={currency === home ? [] : [basis || BLANK_LINE, origin || BLANK_LINE]}
    >
      {currency !== home && (
        <RateActions
          trip={trip}
          entry={amount === null ? null : { ...entry, amount }}
          conversion={conversion}
          suggested={rate ?? guess?.rate}
          onChange={onOwnRate}
        />
      )}
    </RateCard>
  );
}
