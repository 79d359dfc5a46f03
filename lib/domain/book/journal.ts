import Big from 'big.js';
import { drawnBy } from '@/lib/domain/cash/purse';
import { describeUndrawn } from '@/lib/domain/cash/wording';
import { formatDay } from '@/lib/domain/days';
import { isRefund } from '@/lib/domain/expenses/refunds';
import { shownAmount, sumOf } from '@/lib/domain/money/decimal';
import { figureIn } from '@/lib/domain/money/format';
import { isGift } from '@/lib/domain/settlement/handovers';
import { receiverName } from '@/lib/domain/settlement/parties';
import { sizeOf } from '@/lib/domain/settlement/wording';
import { countOf } from '@/lib/domain/text';
import type { CurrencyCode, Day, Money } from '@/types/basics';
import type { Book, BookEntry } from '@/types/book';
import { FUND, type Handover } from '@/types/people';
import type { Exchange } from '@/types/rates';
import { withCode } from './figures';
import { bySettling } from './handovers';
import { detail, remark, section, type Content } from './markup';
import { byText } from './order';
import { table, type Column } from './table';

// An exchange has no time of day, nor has money handed over. So a day runs in the order in which money can flow.
const TURNS = { received: 0, bought: 1, spent: 2, changedBack: 3, handedOut: 4, settledIn: 5, settledOut: 6 };

/** Money into the fund or out of it. */
interface Move extends Money {
  day: Day;
  turn: number;
  side: 'in' | 'out';
  words: string;
  note?: string;
  number?: number;
}

function expenseMove(entry: BookEntry): Move[] {
  const { day, number, item, isCash } = entry;
  const amount = isCash ? entry.amount : shownAmount(entry);
  if (amount === null) return [];
  const currency = isCash ? entry.currency : entry.homeCurrency;
  const [side, words] = isRefund(entry) ? (['in', `Refund: ${item}`] as const) : (['out', item] as const);
  const note = currency === entry.currency ? '' : withCode({ amount: sizeOf(entry.amount), currency: entry.currency });
  return [{ day, turn: TURNS.spent, side, words, note, number, amount: sizeOf(amount), currency }];
}

function exchangeMoves(exchange: Exchange, home: CurrencyCode): Move[] {
  const { day, isWithdrawal } = exchange;
  const [got, gave] = [{ amount: exchange.gotAmount, currency: exchange.gotCurrency }, drawnBy(exchange, home)];
  const turn = got.currency === home ? TURNS.changedBack : TURNS.bought;
  const [from, into] = isWithdrawal ? ['Withdrawal, for', 'Withdrawal of'] : ['Changed from', 'Changed into'];
  const moneyIn: Move = { ...got, day, turn, side: 'in', words: gave ? `${from} ${withCode(gave)}` : 'Withdrawal' };
  return gave ? [{ ...gave, day, turn, side: 'out', words: `${into} ${withCode(got)}` }, moneyIn] : [moneyIn];
}

function handoverMove(handover: Handover, { people, trip }: Book): Move {
  const { day, amount, currency, note, fromId, toId } = handover;
  const move = { day, amount, currency, note };
  if (fromId === FUND)
    return { ...move, turn: TURNS.handedOut, side: 'out', words: `To ${receiverName(toId, people, trip)}` };
  const words = isGift(handover) ? 'Gift from outside' : `From ${receiverName(fromId, people, trip)}`;
  return { ...move, turn: TURNS.received, side: 'in', words };
}

/** A day's settling payments are one line in and one out: Settling up lists each of them. */
function settlingMoves(payments: Handover[]): Move[] {
  const groups = new Map<string, [Handover, ...Handover[]]>();
  for (const payment of payments) {
    const key = [payment.day, payment.currency, payment.toId === FUND].join();
    groups.set(key, [payment, ...(groups.get(key) ?? [])]);
  }
  return [...groups.values()].map((group) => {
    const [{ day, currency, toId }] = group;
    const way =
      toId === FUND
        ? ({ side: 'in', turn: TURNS.settledIn } as const)
        : ({ side: 'out', turn: TURNS.settledOut } as const);
    const words = `${countOf(group.length, 'payment')} listed under Settling up`;
    return { ...way, day, currency, words, amount: sumOf(group.map(({ amount }) => amount)) };
  });
}

function journalTable(moves: Move[], currency: CurrencyCode): Content {
  // Added up as the rows are written out, which is once each and in order.
  const sums = { in: new Big(0), out: new Big(0) };
  const balance = () => figureIn(currency, sums.in.minus(sums.out).toFixed());
  const column = (head: string, side: Move['side']): Column<Move> => ({
    head,
    width: 14,
    isFigure: true,
    cell(move) {
      if (move.side !== side) return null;
      sums[side] = sums[side].plus(move.amount);
      return figureIn(currency, move.amount);
    },
    foot: () => figureIn(currency, sums[side].toFixed()),
  });
  return table(moves, [
    { head: 'Date', width: 13, cell: ({ day }) => formatDay(day) },
    { head: 'Receipt', width: 9, cell: ({ number }) => number },
    { head: 'Entry', width: 36, cell: ({ words, note }) => [words, detail(note)], foot: 'Total, and left in the fund' },
    column('In', 'in'),
    column('Out', 'out'),
    { head: `Balance, ${currency}`, width: 15, isFigure: true, cell: balance, foot: balance },
  ]);
}

/** For each currency of the fund, all that came in and went out, down to what it holds. */
export function journalSections(book: Book): Content {
  const { fund, homeCurrency: home } = book.settlement;
  if (!fund) return null;
  const ofFund = (handovers: Handover[]) => handovers.filter(({ fromId, toId }) => fromId === FUND || toId === FUND);
  const { settling, others } = bySettling(book);
  const moves = [
    ...ofFund(others).map((handover) => handoverMove(handover, book)),
    ...fund.exchanges.flatMap((exchange) => exchangeMoves(exchange, home)),
    ...book.entries.filter(({ payerId }) => payerId === FUND).flatMap(expenseMove),
    ...settlingMoves(ofFund(settling)),
  ].sort((one, other) => byText(one.day, other.day) || one.turn - other.turn);
  return fund.byCurrency
    .map(({ currency }) => currency)
    .sort((one, other) => Number(other === home) - Number(one === home))
    .map((currency) =>
      section(
        `Cash journal, ${currency}`,
        remark(
          currency === home &&
            'The fund’s cash and its account together. What it paid by card or transfer is here, in any currency.',
        ),
        journalTable(
          moves.filter((move) => move.currency === currency),
          currency,
        ),
        remark(currency === home && fund.undrawnCount > 0 && describeUndrawn(fund.undrawnCount, home)),
      ),
    );
}
