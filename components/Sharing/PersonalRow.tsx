import { AppText } from '@/components/Shared/AppText';
import { CheckRow } from '@/components/Shared/ListRow';
import { isOwnPurchase } from '@/lib/domain/settlement/dues';
import type { Sharing } from '@/types/people';

/** On a trip that settles by dues: whether the fund or the sharers bear an expense. */
export function PersonalRow({ sharing, onChange }: { sharing: Sharing; onChange: (isPersonal: boolean) => void }) {
  if (isOwnPurchase(sharing)) {
    return (
      <AppText variant="caption">
        The payer is the only sharer, so this is personal and the fund does not repay it.
      </AppText>
    );
  }
  return (
    <CheckRow
      icon="person-outline"
      title="Personal expense"
      detail={sharing.isPersonal ? 'Its sharers bear it, on top of their dues.' : 'Otherwise the fund bears it.'}
      isChecked={sharing.isPersonal ?? false}
      onChange={onChange}
    />
  );
}
