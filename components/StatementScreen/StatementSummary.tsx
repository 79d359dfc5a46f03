import { View } from 'react-native';
import { HandoverRow } from '@/components/HandoversScreen/HandoverRow';
import { balanceTone } from '@/components/PeopleTab/balanceTone';
import { FigureRow } from '@/components/PeopleTab/FigureRow';
import { AppText } from '@/components/Shared/AppText';
import { Section, SectionHeading } from '@/components/Shared/Card';
import { Headline } from '@/components/Shared/Headline';
import { Notice } from '@/components/Shared/Notice';
import { formatMoney } from '@/lib/domain/money/format';
import {
  balanceTerms,
  describeUnconverted,
  describeUnsettled,
  peopleOf,
  sizeOf,
  BALANCE_WORDS,
  sideOf,
} from '@/lib/domain/settlement/wording';
import type { Handover } from '@/types/people';
import type { Statement } from '@/types/settlement';
import { useStyles } from './style';

interface Props {
  statement: Statement;
  onEdit: (handover: Handover) => void;
}

export function StatementSummary({ statement, onEdit }: Props) {
  const styles = useStyles();
  const { settlement, account, handovers } = statement;
  const home = settlement.homeCurrency;
  const people = peopleOf(settlement);
  return (
    <View style={styles.summary}>
      <Headline label="Share of the trip" value={formatMoney(account.share, home)} />
      <Notice tone="warning" message={describeUnconverted(statement)} />
      {settlement.hasBalances && (
        <>
          <Section title="Balance">
            {balanceTerms(statement).map(({ label, amount }) => (
              <FigureRow key={label} title={label} figure={formatMoney(amount, home)} tone="secondary" />
            ))}
            <FigureRow
              title={BALANCE_WORDS[sideOf(account.balance)]}
              figure={formatMoney(sizeOf(account.balance), home)}
              tone={balanceTone(account.balance)}
              isSum
            />
          </Section>
          {settlement.settlesBy === 'dues' && (
            <AppText variant="caption" style={styles.remark}>
              The trip settles by dues, so the fund bears their share, except for what is personal.
            </AppText>
          )}
          <Notice message={describeUnsettled(settlement)} />
        </>
      )}
      {handovers.length > 0 && (
        <Section title="Money handed over">
          {handovers.map((handover) => (
            <HandoverRow
              key={handover.id}
              handover={handover}
              people={people}
              names={settlement}
              onPress={() => onEdit(handover)}
            />
          ))}
        </Section>
      )}
      <SectionHeading title="Their part of each expense" />
    </View>
  );
}
