import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { Notice } from '@/components/Shared/Notice';
import { OptionField, type Option } from '@/components/Shared/OptionField';
import { sharersOf } from '@/lib/domain/sharing/describe';
import { everyoneIds } from '@/lib/domain/sharing/everyone';
import { inMode, withSharers } from '@/lib/domain/sharing/split';
import { usePeople } from '@/lib/hooks/people/usePeople';
import type { CurrencyCode, Day, Decimal, Id } from '@/types/basics';
import type { Sharing } from '@/types/people';
import type { Trip } from '@/types/trip';
import { PayerPicker } from './PayerPicker';
import { PeopleChecklist } from './PeopleChecklist';
import { PersonalRow } from './PersonalRow';
import { UnevenParts } from './UnevenParts';

const SPLIT_MODES: Option<Sharing['splitMode']>[] = [
  { id: 'equal', name: 'Equally' },
  { id: 'weights', name: 'By weight', detail: '2 for a couple, 0.5 for a child' },
  { id: 'amounts', name: 'Exact parts', detail: 'What each person had, in the currency paid' },
];

interface Props {
  trip: Trip;
  /** Null while the form's amount is not valid. */
  amount: Decimal | null;
  currency: CurrencyCode;
  day: Day;
  payerLabel?: string;
  value: Sharing;
  onChange: (value: Sharing) => void;
  error?: string;
}

export function SharingFields({ trip, amount, currency, day, payerLabel, value, onChange, error }: Props) {
  const people = usePeople(trip.id, Object.keys(value.shares));
  if (!people || (people.length === 0 && value.payerId === null)) return null;
  const sharers = sharersOf(value.shares, people);
  const isUneven = value.splitMode !== 'equal';
  const change = (changes: Partial<Sharing>) => onChange({ ...value, ...changes });
  const choose = (personIds: Id[]) => change(withSharers(value, personIds));
  return (
    <View style={styles.fields}>
      <PayerPicker trip={trip} label={payerLabel} value={value.payerId} onChange={(payerId) => change({ payerId })} />
      <View>
        <View style={styles.heading}>
          <AppText variant="label" style={styles.label}>
            Shared by {sharers.length} of {people.length}
          </AppText>
          <Button kind="quiet" label="Everyone" onPress={() => choose(everyoneIds(trip, people, day))} />
          <Button kind="quiet" label="None" onPress={() => choose([])} />
        </View>
        <PeopleChecklist people={people} checked={sharers.map(({ id }) => id)} onChange={choose} />
      </View>
      {(sharers.length > 1 || isUneven) && (
        <OptionField
          label="Split"
          options={SPLIT_MODES}
          value={value.splitMode}
          onChange={(mode) => mode !== value.splitMode && change(inMode(value.shares, mode))}
        />
      )}
      {isUneven && (
        <UnevenParts
          sharers={sharers}
          split={value}
          amount={amount}
          currency={currency}
          home={trip.homeCurrency}
          onChange={(shares) => change({ shares })}
        />
      )}
      {trip.settlesBy === 'dues' && <PersonalRow sharing={value} onChange={(isPersonal) => change({ isPersonal })} />}
      <Notice tone="bad" message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 14 },
  // The buttons' own padding would leave their words short of the form's edge.
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginRight: -12 },
  label: { flexGrow: 1 },
});
