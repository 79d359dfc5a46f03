import { StyleSheet } from 'react-native';
import { HoldingRow } from '@/components/CashScreen/HoldingRow';
import { FigureRow } from '@/components/PeopleTab/FigureRow';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { Section } from '@/components/Shared/Card';
import { Headline, Stat } from '@/components/Shared/Headline';
import { Notice } from '@/components/Shared/Notice';
import { formatMoney } from '@/lib/domain/money/format';
import { fundRemarks, fundRows } from '@/lib/domain/settlement/fundRows';
import { negated } from '@/lib/domain/settlement/wording';
import { countOf, joinWithAnd } from '@/lib/domain/text';
import { useAppNavigation } from '@/lib/hooks/useAppNavigation';
import type { Decimal } from '@/types/basics';
import type { FundAccount } from '@/types/settlement';
import type { Trip } from '@/types/trip';

export function FundSummary({ trip, fund }: { trip: Trip; fund: FundAccount }) {
  const navigation = useAppNavigation();
  const home = trip.homeCurrency;
  const format = (amount: Decimal) => formatMoney(amount, home);
  const rows = fundRows(fund);
  const isOverdrawn = fund.left.startsWith('-');
  const short = fund.byCurrency.filter(({ left }) => left.startsWith('-')).map(({ currency }) => currency);
  const exchangeButton = (
    <Button kind="quiet" label="Record an exchange" onPress={() => navigation.navigate('Cash', { tripId: trip.id })} />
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
      {rows.length > 0 && (
        <Section title="In and out">
          {rows.map(({ label, side, amount }) => (
            <FigureRow key={label} title={label} figure={format(side === 'moneyIn' ? amount : negated(amount))} />
          ))}
          {fundRemarks(fund, home).map((remark) => (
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

const styles = StyleSheet.create({ remark: { paddingBottom: 10 } });
