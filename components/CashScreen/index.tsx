import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { Section } from '@/components/Shared/Card';
import { EmptyState } from '@/components/Shared/EmptyState';
import { ListRow } from '@/components/Shared/ListRow';
import { Loading } from '@/components/Shared/Loading';
import { Screen } from '@/components/Shared/Screen';
import { currencyOf } from '@/lib/constants/currencies';
import { formatRate } from '@/lib/domain/rates/formatRate';
import { useRecentChoices } from '@/lib/hooks/queries/expenses';
import { useExchanges } from '@/lib/hooks/rates/queries';
import { useSheet } from '@/lib/hooks/useSheet';
import type { Exchange } from '@/types/rates';
import type { Trip } from '@/types/trip';
import { ExchangeRow } from './ExchangeRow';
import { ExchangeSheet } from './ExchangeSheet';
import { styles } from './style';

export function CashScreen({ trip }: { trip: Trip }) {
  const home = trip.homeCurrency;
  const found = useExchanges(trip);
  const used = useRecentChoices(trip.id).data?.usedCurrencies ?? [];
  const sheet = useSheet<Exchange | null>();
  const likely = [...new Set([...used, ...(found?.exchanges ?? []).map(({ gotCurrency }) => gotCurrency), home])];
  const footer = <Button label="Record an exchange" icon="add" onPress={() => sheet.open(null)} />;
  return (
    <Screen title="Cash exchanges" footer={footer}>
      {!found ? (
        <Loading />
      ) : found.exchanges.length === 0 ? (
        <EmptyState
          icon="swap-horizontal"
          title="No exchanges yet"
          message="Record what you gave and got at a bank, a money changer or a cash machine. Cash expenses then use the rate that you really paid."
        />
      ) : (
        <>
          {found.averages.length > 0 && (
            <Section title="Your average rates">
              {found.averages.map(([currency, rate]) => (
                <ListRow key={currency} title={currencyOf(currency).name} value={formatRate(rate, currency, home)} />
              ))}
            </Section>
          )}
          <AppText variant="caption" style={styles.explanation}>
            The average converts cash expenses, earlier ones too, and money handed over. Other payments keep the rate of
            their day.
          </AppText>
          <Section title="Exchanges">
            {found.exchanges.map((exchange) => (
              <ExchangeRow
                key={exchange.id}
                exchange={exchange}
                home={home}
                isWaiting={found.waiting.some(({ id }) => id === exchange.id)}
                onPress={() => sheet.open(exchange)}
              />
            ))}
          </Section>
        </>
      )}
      {sheet.subject !== undefined && (
        <ExchangeSheet control={sheet} trip={trip} saved={sheet.subject} likely={likely} />
      )}
    </Screen>
  );
}
