import { StyleSheet } from 'react-native';
import { HoldingRow } from '@/components/CashScreen/HoldingRow';
import { FigureRow } from '@/components/PeopleTab/FigureRow';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { Section } from '@/components/Shared/Card';
import { Headline, Stat } from '@/components/Shared/Headline';
import { Notice } from '@/components/Shared/Notice';
import { formatMoney } from '@/lib/domain/money/format';
import { closingOf, fundRemarks, fundRows } from '@/lib/domain/settlement/fundRows';
import { negated } from '@/lib/domain/settlement/wording';
import { countOf, joinWithAnd } from '@/lib/domain/text';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import type { Decimal } from '@/types/basics';
import type { FundAccount, Settlement } from '@/types/settlement';
import type { Trip } from '@/types/trip';

interface Props {
  trip: Trip;
  fund: FundAccount;
}

const isOverdrawn = ({ left }: { left: Decimal }) => left.startsWith('-');

function ExchangeButton({ trip }: { trip: Trip }) {
  const navigation = useAppNavigation();
  return (
    <Button kind="quiet" label="Record an exchange" onPress={() => navigation.navigate('Cash', { tripId: trip.id })} />
  );
}

export function FundHeadline({ trip, fund }: Props) {
  const format = (amount: Decimal) => formatMoney(amount, trip.homeCurrency);
  return (
    <>
      <Headline label="Left in the fund" value={format(fund.left)} tone={isOverdrawn(fund) ? 'bad' : 'text'}>
        <Stat label="Money in" value={format(fund.moneyIn)} />
        <Stat label="Money out" value={format(fund.moneyOut)} />
      </Headline>
      {fund.unconvertedCount > 0 ? (
        <Notice
          tone="warning"
          message={`These figures leave out ${countOf(fund.unconvertedCount, 'entry', 'entries')} without a rate. Wait for a connection, or record what you paid for the cash.`}
        >
          <ExchangeButton trip={trip} />
        </Notice>
      ) : (
        isOverdrawn(fund) && (
          <Notice tone="warning" message="The fund has paid out more than came in. Record what was put into it." />
        )
      )}
    </>
  );
}

export function FundAccounts({ trip, fund, settlement }: Props & { settlement: Settlement }) {
  const home = trip.homeCurrency;
  const format = (amount: Decimal) => formatMoney(amount, home);
  const rows = fundRows(fund, trip);
  const closing = closingOf(settlement);
  const short = fund.byCurrency.filter(isOverdrawn).map(({ currency }) => currency);
  return (
    <>
      {rows.length > 0 && (
        <Section title="In and out">
          {rows.map(({ label, side, amount }) => (
            <FigureRow key={label} title={label} figure={format(side === 'moneyIn' ? amount : negated(amount))} />
          ))}
          {fundRemarks(fund).map((remark) => (
            <AppText key={remark} variant="caption" style={styles.remark}>
              {remark}
            </AppText>
          ))}
        </Section>
      )}
      {fund.byCurrency.some(({ currency }) => currency !== home) && (
        <Section title="Left, by currency">
          {fund.byCurrency.map((holding) => (
            <HoldingRow key={holding.currency} holding={holding} home={home} />
          ))}
        </Section>
      )}
      {short.length > 0 && !isOverdrawn(fund) && fund.unconvertedCount === 0 && (
        <Notice
          message={`The fund has paid out more ${joinWithAnd(short)} than it was handed. If it changed money, record that.`}
        >
          <ExchangeButton trip={trip} />
        </Notice>
      )}
      {closing && fund.toSender !== '0' && (
        <Section title="Once everyone is settled">
          {closing.rows.map(({ label, amount }) => (
            <FigureRow key={label} title={label} figure={format(amount)} tone="secondary" />
          ))}
          <FigureRow title={closing.end.label} figure={format(closing.end.amount)} isSum />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ remark: { paddingBottom: 10 } });
