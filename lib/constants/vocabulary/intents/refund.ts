import { NOT, upTo } from './patterns';

const REFUND = '(refunds?, rebate, cash ?back, chargeback, reimbursement, compensation, payout, reversal)';

const MONEY =
  '((it, that, me, us, my, our, the, a, all, half, some, of, in, money, cash, deposit, key, came, went, is, was) )';
const ACCOUNT = '(card, visa, account, credit, debit, bank, amex, mastercard, cash, FUND)';
const SUM_BACK = `SUM ${MONEY}*(back, returned)(?! (to (?!me, us)[^ ]+, home, and forth, pack, massage, seat, row, rub, there, in DAY))`;

export const REFUND_WORDS = {
  sure: `(?<!(no, non, without) )${REFUND}(?! (fee, insurance, protection, policy)), refunded, reimbursed, credited, reversed, compensated, (money, deposit, bond) (came |is )?(back, returned), (deposit, bond) (on, for, from) ${upTo(4)}back,
    (got, get, received, gave, give, given, handed, paid, sent, put, wired, transferred, claimed) ${MONEY}*back (?!for)${upTo(2)}SUM, (got, sent, gave) back (the, my, our),
    (charge, money, fee) ${upTo(4)}came back, (gave, paid, sent, handed) (me, us) (${upTo(4)}(SUM, deposit, money, fare, fee) ${upTo(2)}, ${MONEY}*)back,
    (got, get, received, gave, sent, put, returned, took ${upTo(3)}back, cancelled, canceled) ${upTo(8)}${SUM_BACK}, ^${SUM_BACK}, SUM ${MONEY}*back (on, onto, to, in, into) (the , my , our )?${ACCOUNT},
    claimed ${upTo(3)}back, came back ${upTo(3)}(card, account, visa), returned (the, my, our, a, an, some, those, that, two, three, unused, extra, leftover, SUM), insurance paid( out)?, money back`,
  /** Money may have come in. */
  possible: `${SUM_BACK}, took back, paid out, back .*got SUM, sold(?! out), received ${upTo(1)}SUM, (gave, paid, sent) (me, us) SUM, (got, was, were) (paid, given) SUM, raised SUM, (i, we) (won, earned, found), ^(earned, found, won) SUM, income, winnings, store credit, returned,
    got SUM (from, off), (took, brought, sent) (the, my, our, it, them) ${upTo(3)}back(?! (to, home, from)), credit (of, from, for), knocked SUM off`,
  /** "Returned the car, 40 euros for fuel" may be a cost. */
  cost: `^(?!.*(refund, refunded, back)).*returned .*(paid, bought, rented, hired, got a, had, fee, charged, cost, late, fuel, gas, petrol, damage)`,
  /** It went out, or to one of the team. */
  given:
    '^(i )?paid back, (i, we) (gave, paid, sent, refunded, reimbursed) (him, her, them, NAME), (from, out of) FUND',
  each: 'each, apiece, per, SUM a (head, night, ticket, person)',
  refused: `${NOT} ${upTo(4)}(${REFUND}, back), waiting (for, on), (asked, applied, asking) for, requested, expecting, pending, still no`,
  /** These are no part of the item. */
  filler: `${REFUND}, refunded, reimbursed, credited, reversed, compensated, returned, received, partial, full, money, back, (handed, turned) in, given, claimed, account, came through`,
};
