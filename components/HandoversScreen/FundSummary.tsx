import { FigureRow } from '@/components/PeopleTab/FigureRow';
import { Button } from '@/components/Shared/Button';
import { Section } from '@/components/Shared/Card';
import { Headline, Stat } from '@/components/Shared/Headline';
import { Notice } from '@/components/Shared/Notice';
import { currencyOf } from '@/lib/constants/currencies';
import { figureIn, formatMoney } from '@/lib/domain/money/format';
import { sizeOf } from '@/lib/domain/settlement/wording';
import { countOf, joinWithAnd } from '@/lib/domain/text';
import { useAppNavigation } from '@/lib/hooks/useAppNavigation';
import type { Decimal } from '@/types/basics';
import type { FundAccount, FundCurrency } from '@/types/settlement';
import type { Trip } from '@/types/trip';

const PARTS = [
  ['contributions', 'Put in by the team'],
  ['gifts', 'Gifts'],
  ['spent', 'Spent'],
  ['refunds', 'Paid back'],
  ['giftsLeft', 'Gifts not yet used'],
] as const;

function CurrencyRow({ trip, envelope }: { trip: Trip; envelope: FundCurrency }) {
  const { currency, moneyIn, exchanged, moneyOut, left } = envelope;
  const isSold = exchanged.startsWith('-');
  const flows = Object.entries({ In: moneyIn, [isSold ? 'Sold' : 'Bought']: sizeOf(exchanged), Out: moneyOut })
    .filter(([, amount]) => amount !== '0')
    .map(([label, amount]) => `${label}\u00a0${figureIn(currency, amount)}`);
  return (
    <FigureRow
      title={currencyOf(currency).name}
      figure={formatMoney(left, currency, trip.homeCurrency)}
      detail={flows.join(' · ')}
    />
  );
}

export function FundSummary({ trip, fund }: { trip: Trip; fund: FundAccount }) {
  const navigation = useAppNavigation();
  const format = (amount: Decimal) => formatMoney(amount, trip.homeCurrency);
  const parts = PARTS.filter(([part]) => fund[part] !== '0');
  const difference =
    fund.rateDifference === '0' ? undefined : `With ${format(fund.rateDifference)} from rates and rounding`;
  const isOverdrawn = fund.left.startsWith('-');
  const short = fund.byCurrency.filter(({ left }) => left.startsWith('-')).map(({ currency }) => currency);
  const exchangeButton = (
    <Button
      kind="quiet"
      label="Record an exchange"
      onPress={() => navigation.navigate('Exchanges', { tripId: trip.id })}
    />
  );
  return (
    <>
      <Headline label="Left in the team fund" value={format(fund.left)} tone={isOverdrawn ? 'bad' : 'text'}>
        <Stat label="Money in" value={format(fund.moneyIn)} />
        <Stat label="Money out" value={format(fund.moneyOut)} />
      </Headline>
      {fund.unconvertedCount > 0 ? (
        <Notice
          tone="warning"
          message={`These figures leave out ${countOf(fund.unconvertedCount, 'entry', 'entries')} without a rate. Wait for a connection, or record what you paid for the cash.`}
        >
          {exchangeButton}
        </Notice>
      ) : (
        isOverdrawn && (
          <Notice tone="warning" message="The fund has paid out more than came in. Record what was put into it." />
        )
      )}
      {parts.length > 0 && (
        <Section title="In and out">
          {parts.map(([part, title]) => (
            <FigureRow
              key={part}
              title={title}
              figure={format(fund[part])}
              detail={part === 'spent' ? difference : undefined}
            />
          ))}
        </Section>
      )}
      {fund.byCurrency.some(({ currency }) => currency !== trip.homeCurrency) && (
        <Section title="Left, by currency">
          {fund.byCurrency.map((envelope) => (
            <CurrencyRow key={envelope.currency} trip={trip} envelope={envelope} />
          ))}
        </Section>
      )}
      {short.length > 0 && !isOverdrawn && fund.unconvertedCount === 0 && (
        <Notice
          message={`The fund has paid out more ${joinWithAnd(short)} than it was handed. If it changed money, record that.`}
        >
          {exchangeButton}
        </Notice>
      )}
    </>
  );
}
