import { StyleSheet } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button, ButtonRow } from '@/components/Shared/Button';
import { Section } from '@/components/Shared/Card';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Headline } from '@/components/Shared/Headline';
import { Loading } from '@/components/Shared/Loading';
import { Screen } from '@/components/Shared/Screen';
import { leadingHolding } from '@/lib/domain/cash/purses';
import { cashLabel } from '@/lib/domain/cash/wording';
import { formatMoney } from '@/lib/domain/money/format';
import { awaitingDayRate } from '@/lib/domain/rates/cashRates';
import { partyName } from '@/lib/domain/settlement/parties';
import type { ExchangeSubject } from '@/lib/hooks/cash/useExchangeForm';
import { useCash } from '@/lib/hooks/rates/queries';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { TripCash } from '@/lib/storage/queries/cash';
import type { OwnedHolding } from '@/types/cash';
import type { Exchange } from '@/types/rates';
import type { Trip } from '@/types/trip';
import { CashNotes } from './CashNotes';
import { CountSheet } from './CountSheet';
import { ExchangeRow } from './ExchangeRow';
import { ExchangeSheet } from './ExchangeSheet';
import { Purses } from './Purses';

function Cash({ trip, cash, onEdit }: { trip: Trip; cash: TripCash; onEdit: (exchange: Exchange) => void }) {
  const { books, holdings, people, hasFund } = cash;
  const { home, exchanges } = books;
  const counting = useSheet<OwnedHolding>();
  if (exchanges.length + holdings.length === 0) {
    return (
      <EmptyState
        icon="cash-outline"
        title="No cash yet"
        message="Record a withdrawal or an exchange. You then see how much cash is left, and it converts at the rate that you really paid."
      />
    );
  }
  const leading = leadingHolding(holdings, trip);
  const first = leading ?? holdings[0];
  const waiting = awaitingDayRate(exchanges, home);
  const ownerOf = ({ ownerId }: Exchange) => (ownerId ? partyName(ownerId, people, trip) : hasFund ? 'Whose?' : null);
  return (
    <>
      {leading && (
        <Headline
          label={cashLabel(leading.ownerId)}
          value={formatMoney(leading.left, leading.currency, home)}
          tone={leading.left.startsWith('-') ? 'bad' : 'text'}
        />
      )}
      {first && (
        <Button
          kind="plain"
          label="Count my cash"
          icon="calculator-outline"
          onPress={() => counting.open(first)}
          style={styles.count}
        />
      )}
      <CashNotes trip={trip} cash={cash} onEdit={onEdit} />
      <Purses trip={trip} cash={cash} />
      {exchanges.length > 0 && (
        <>
          <Section title="Withdrawals and exchanges">
            {[...exchanges].reverse().map((exchange) => (
              <ExchangeRow
                key={exchange.id}
                exchange={exchange}
                home={home}
                owner={ownerOf(exchange)}
                isWaiting={waiting.includes(exchange)}
                onPress={() => onEdit(exchange)}
              />
            ))}
          </Section>
          <AppText variant="caption" style={styles.explanation}>
            Their average converts cash expenses, earlier ones too, and money handed over. Other payments keep the rate
            of their day.
          </AppText>
        </>
      )}
      {counting.subject && <CountSheet control={counting} trip={trip} cash={cash} first={counting.subject} />}
    </>
  );
}

export function CashScreen({ trip }: { trip: Trip }) {
  const cash = useCash(trip);
  const sheet = useSheet<ExchangeSubject>();
  const footer = (
    <ButtonRow>
      <Button kind="plain" label="Exchange" aria-label="Record an exchange" onPress={() => sheet.open({})} />
      <Button label="Withdrawal" aria-label="Record a withdrawal" onPress={() => sheet.open({ isWithdrawal: true })} />
    </ButtonRow>
  );
  return (
    <Screen title="Cash" footer={footer}>
      {cash ? <Cash trip={trip} cash={cash} onEdit={sheet.open} /> : <Loading />}
      {cash && sheet.subject && <ExchangeSheet control={sheet} trip={trip} cash={cash} subject={sheet.subject} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ count: { alignSelf: 'center' }, explanation: { paddingHorizontal: 8 } });
