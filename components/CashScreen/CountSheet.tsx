import { useState } from 'react';
import { AmountField } from '@/components/Shared/AmountField';
import { Button, ButtonRow } from '@/components/Shared/Button';
import { IconTile } from '@/components/Shared/Icon';
import { Notice } from '@/components/Shared/Notice';
import { OptionField } from '@/components/Shared/OptionField';
import { Sheet } from '@/components/Shared/Sheet';
import { purseName } from '@/lib/domain/cash/wording';
import { formatMoney } from '@/lib/domain/money/format';
import { useCashCount } from '@/lib/hooks/cash/useCashCount';
import { useCategories } from '@/lib/hooks/lists/queries';
import type { AnySheetControl } from '@/lib/hooks/shared/useSheet';
import type { TripCash } from '@/lib/storage/queries/cash';
import type { OwnedHolding } from '@/types/cash';
import { FUND } from '@/types/people';
import type { Trip } from '@/types/trip';

interface Props {
  control: AnySheetControl;
  trip: Trip;
  cash: TripCash;
  first: OwnedHolding;
}

const keyOf = ({ ownerId, currency }: OwnedHolding) => `${ownerId} ${currency}`;

export function CountSheet({ control, trip, cash: { holdings, people }, first }: Props) {
  const home = trip.homeCurrency;
  const categories = useCategories() ?? [];
  const [key, setKey] = useState(keyOf(first));
  const holding = holdings.find((each) => keyOf(each) === key) ?? first;
  const { ownerId, currency, left } = holding;
  const count = useCashCount(trip, holding, () => control.close());
  const { difference, record } = count;
  // While the sheet closes, the figures already have the shortfall in them.
  const outcome = control.phase === 'open' ? count.outcome : null;
  const hasAccount = ownerId === FUND && currency === home;
  const footer = (
    <>
      <Notice tone="bad" message={record.error} />
      <ButtonRow>
        <Button kind="plain" label={outcome === 'short' ? 'Leave it' : 'Done'} onPress={() => control.close()} />
        {outcome === 'short' && <Button label="Record as spent" isBusy={record.isBusy} onPress={record.run} />}
      </ButtonRow>
    </>
  );
  return (
    <Sheet control={control} title="Count my cash" footer={footer}>
      {holdings.length > 1 && (
        <OptionField
          label="Which cash"
          options={holdings.map((each) => ({
            id: keyOf(each),
            name: `${purseName(each.ownerId, people, trip.mePersonId, trip)} · ${each.currency}`,
          }))}
          value={key}
          onChange={(chosen) => {
            setKey(chosen);
            count.setTyped('');
          }}
        />
      )}
      <AmountField
        label={`Counted, in ${currency}`}
        autoFocus
        hint={`The ledger has ${formatMoney(left, currency, home)}${hasAccount ? ', with what is in the bank' : ''}.`}
        currency={currency}
        value={count.typed}
        error={count.problem}
        onChangeText={count.setTyped}
      />
      {outcome === 'even' && <Notice tone="good" icon="checkmark-circle-outline" message="It matches the ledger." />}
      {outcome === 'over' && (
        <Notice
          message={`That is ${difference} more than the ledger has. Look for a withdrawal, an exchange or a refund that was not recorded.`}
        />
      )}
      {outcome === 'short' && (
        <>
          <Notice
            tone="warning"
            message={`${difference} is missing. It can be recorded as a cash expense${ownerId === FUND ? ' of the fund, shared by everyone' : ''}.`}
          />
          <OptionField
            label="Category"
            options={categories.map((category) => ({ ...category, leading: <IconTile {...category} /> }))}
            value={count.categoryId}
            onChange={count.setCategoryId}
          />
        </>
      )}
    </Sheet>
  );
}
