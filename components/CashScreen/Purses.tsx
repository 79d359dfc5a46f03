import { Section } from '@/components/Shared/Card';
import { purseName } from '@/lib/domain/cash/wording';
import { ownersRatesOf } from '@/lib/domain/rates/cashRates';
import type { TripCash } from '@/lib/storage/queries/cash';
import type { Trip } from '@/types/trip';
import { HoldingRow } from './HoldingRow';

/** Each owner's cash, with the average rate at which it converts. */
export function Purses({ trip, cash: { books, holdings, people } }: { trip: Trip; cash: TripCash }) {
  const rateOf = ownersRatesOf(books.exchanges, books.home);
  return [...new Set(holdings.map(({ ownerId }) => ownerId))].map((ownerId) => (
    <Section key={ownerId ?? ''} title={purseName(ownerId, people, trip.mePersonId, trip)}>
      {holdings
        .filter((holding) => holding.ownerId === ownerId)
        .map((holding) => (
          <HoldingRow
            key={holding.currency}
            holding={holding}
            home={books.home}
            rate={rateOf(ownerId, holding.currency)}
          />
        ))}
    </Section>
  ));
}
