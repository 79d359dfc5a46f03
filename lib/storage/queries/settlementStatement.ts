import { statementLines, type StatementExpense } from '@/lib/domain/settlement/statement';
import type { Id } from '@/types/basics';
import type { Statement } from '@/types/settlement';
import { shownAmountOf, signed } from '../migrations/second/shownAmounts';
import type { Reader } from '../reader';
import { decodeRow, type Row } from '../records';
import { handoversNaming, NAMING_PERSON } from './people';
import { tripSettlement } from './settlement';

const COLUMNS = `'expenseId', id, 'day', day, 'item', item, 'currency', currency, 'payerId', payerId,
  'shares', shares, 'kind', kind, 'isPersonal', isPersonal, 'amount', ${signed('expenses', 'amount')},
  'convertedAmount', ${signed('expenses', shownAmountOf('expenses'))}`;

/** Null once the person has been removed. */
export async function personStatement(ledger: Reader, tripId: Id, personId: Id): Promise<Statement | null> {
  const settlement = await tripSettlement(ledger, tripId);
  const account = settlement.accounts.find(({ person }) => person.id === personId);
  if (!account) return null;
  const [row] = await ledger.select<{ expenses: string }>(
    `SELECT json_group_array(json_object(${COLUMNS}) ORDER BY day DESC, occurredAt DESC, id DESC) AS expenses
     FROM expenses WHERE ${NAMING_PERSON}`,
    [tripId, personId, personId],
  );
  const expenses = (JSON.parse(row?.expenses ?? '[]') as Row[]).map((each) =>
    decodeRow<StatementExpense>('expenses', each),
  );
  return {
    settlement,
    account,
    lines: statementLines(settlement, account, expenses),
    handovers: await handoversNaming(ledger, account.person),
  };
}
