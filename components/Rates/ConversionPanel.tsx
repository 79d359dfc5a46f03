import { Badge } from '@/components/Shared/Badge';
import { formatDay } from '@/lib/domain/days';
import { formatMoney } from '@/lib/domain/money/format';
import { describeProblem, describeSource } from '@/lib/domain/rates/describe';
import { formatEstimate, formatRate } from '@/lib/domain/rates/formatRate';
import { useConversion, type TypedEntry } from '@/lib/hooks/rates/useConversion';
import type { Expense } from '@/types/expense';
import type { Conversion } from '@/types/rates';
import type { Trip } from '@/types/trip';
import { RateActions } from './RateActions';
import { RateCard } from './RateCard';

interface Props {
  trip: Trip;
  entry: TypedEntry;
  saved?: Expense;
}

function StatusBadge({ conversion: { rateStatus, rateSource, rateProvisional } }: { conversion: Conversion }) {
  if (rateStatus === 'same') return <Badge label="Home currency" />;
  if (rateStatus === 'pending') return <Badge label="Getting rate" />;
  if (rateStatus === 'missing') return <Badge label="Rate missing" tone="warning" />;
  if (rateSource !== 'provider') return <Badge label="Own rate" />;
  return rateProvisional ? <Badge label="Provisional" /> : <Badge label="Day’s rate" tone="good" />;
}

export function ConversionPanel({ trip, entry, saved }: Props) {
  const { conversion, estimate, stored } = useConversion(trip, entry, saved);
  const { amount, currency } = entry;
  const home = trip.homeCurrency;
  if (!conversion || (currency === home && !saved) || (amount === null && conversion.rate === null)) return null;

  const { rate, convertedAmount, rateProblem } = conversion;
  const guess = rate === null && rateProblem !== 'tooLarge' ? estimate : null;
  const exact = convertedAmount && formatMoney(convertedAmount, home);
  return (
    <RateCard
      label="Converted"
      badge={<StatusBadge conversion={conversion} />}
      figure={amount && (guess ? formatEstimate(amount, guess.rate, home) : exact)}
      lines={[
        currency === home ? null : rate && formatRate(rate, currency, home),
        describeSource(conversion),
        guess && `Estimated from the rate of ${formatDay(guess.date)}, and not counted in totals.`,
        rateProblem && describeProblem(rateProblem, currency, home),
      ]}
    >
      {stored && currency !== home && <RateActions expense={stored} suggested={rate ?? guess?.rate} />}
    </RateCard>
  );
}
