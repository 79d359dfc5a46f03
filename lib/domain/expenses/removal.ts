import { formatWholeTotal } from '@/lib/domain/money/format';
import { countOf, joinWithAnd } from '@/lib/domain/text';
import type { CurrencyCode } from '@/types/basics';
import type { Total } from '@/types/expense';

/** What deleting some rows of the ledger would take, and leave. */
export interface Removal {
  total: Total;
  /** How many of the rows are refunds. */
  refunds: number;
  photos: number;
  /** Refunds of these expenses that are not among the rows. */
  refundsLeft: number;
}

export function describeRemoval({ total, refunds, photos, refundsLeft }: Removal, home: CurrencyCode) {
  const counted = (count: number, thing: string) => (count > 0 ? [countOf(count, thing)] : []);
  const rows = [...counted(total.count - refunds, 'expense'), ...counted(refunds, 'refund')];
  const gone = joinWithAnd([...rows, ...counted(photos, 'photo')]) || 'Nothing';
  const staying = refundsLeft > 0 ? ` ${countOf(refundsLeft, 'linked refund')} will stay, and still count.` : '';
  return {
    title: `Delete ${joinWithAnd(rows) || 'nothing'}?`,
    message: `${gone} will be gone for good: ${formatWholeTotal(total, home)} in all.${staying}`,
  };
}
