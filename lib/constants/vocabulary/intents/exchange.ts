import { START, upTo, WE } from './patterns';

const MACHINE =
  '(atm, abm, a t m, cash machine, cash ?point, bancomat, bankomat, geldautomat, cajero, bank machine, hole in the wall)';
const CHANGER = `((money ?changers?, money exchange, forex, bureau( de change)?, (casa de )?cambio, kantor, (currency , foreign , cash )exchange, exchange (office, counter, booth, desk, place, bureau, kiosk, shop, house)))`;
const SOME =
  "((my, our, the, some, another, about, last, leftover, left over, remaining, spare, a, of, just, over, in, up, cash, money, out, FUND, FUND's) )*";
const FEE = '(fees?, commission, surcharge, charges?)';

export const EXCHANGE = {
  withdrawal: `withdrew, withdrawn, withdrawal(?! ${FEE}), withdraw, drew ${SOME}SUM, (took, taken, (me, to, could) take, got, drew, drawn, pulled, cashed, lifted) (some )?(cash , money )?out ${SOME}SUM,
    (took, taken, got, to get, drew, pulled) ${SOME}SUM (in )?(cash )?out(?! of (FUND, my (own )?pocket, pocket)), (took, got, pulled, drew) (out (some , more )?(cash, money), (some , more )?(cash, money) out),
    (took, got, pulled, grabbed, lifted) ${SOME}SUM ${upTo(2)}(from, at, out of) ${upTo(3)}(${MACHINE}, machine, bank, teller), cash ?out SUM, ^cash ?out (at, from), (cash, with) SUM from ${upTo(2)}${MACHINE}, (got, took) (some )?(cash, money) from ${upTo(2)}bank, SUM (from, out of) the machine, machine SUM out, cash (at, from) ${upTo(3)}${MACHINE} SUM, cash advance(?! ${FEE}),
    ${START}(DAY )?(${WE} )?(just )?(hit , been to , did , cash out from , cash out at , used , went to , stopped at , at , from , cash from , got cash from , got cash at )?(the , an )?${upTo(1)}${MACHINE}(?! (${FEE}, charged, withdrawal ${FEE}, took, ate, cost, was, is, didn't, wouldn't, had)),
    ${START}${upTo(3)}SUM (cash )?(from, out of, out) ${upTo(2)}${MACHINE}(?! ${FEE}), ${START}SUM (cash )?(from , at , out of )?${upTo(2)}${MACHINE}(?! ${FEE})`,
  /** Out of the fund's own cash, which is money handed over. */
  fromFund: `^(?!.*(${MACHINE}, bank, fee)).*(from, out of) FUND`,
  change: `(changed, exchanged, swapped, converted, traded, sold, switched, turned, cashed, changing, exchanging) ${SOME}SUM, (changed, exchanged, swapped) (some , more )?(money, cash, currency), (changed, exchanged) some [a-z]+ (and got, for, into) SUM, bought SUM ${upTo(6)}cost (me , us )?SUM,
    ${START}(exchange, change)( of)? SUM, (got, received, bought) SUM ${upTo(4)}(for, with, from, using) ${SOME}SUM, SUM ${upTo(6)}(got, bought, gave, became, gets) (me , us )?(back )?SUM`,
  /** A change only with sums in two currencies, or at a changer's. */
  swap: `SUM (cash )?(for, into, to) SUM`,
  changer: `(?<!(to, near, by, outside) (the , a )?)${CHANGER}(?! ${FEE})`,
  verb: 'changed, exchanged, sold, swapped, converted, traded, changing, exchanging',
  fee: `${FEE}, charged`,
  noFee: `(no, zero, without, free of, without a, without any) ${upTo(1)}${FEE}, ${FEE} free, (didn't, did not) charge`,
  feeBefore: `${FEE} ((of, was, is, were, came to, another, about, like, a, an, extra, just, only, on top) )*$`,
  chargedBefore:
    '(charged, slugged, stung, hit, took, kept, added, tacked on) ((me, us, for, with, another, a, an, extra, about) )*$',
  feeAfter: `^(((on top, in, as, for, of, a, the, atm, bank, machine, service, transaction, withdrawal, exchange, foreign, access, handling, local, conversion) )*${FEE}(?! (of , was )?SUM), for the privilege)`,
  intoBefore: '(into, (?<!came (out )?)to) (back , about , only , just )*$',
  gotBefore: `(got, get, received, bought, purchased, collected, picked up, (${CHANGER}, he, she, they, bank, guy) gave, (gave, handed, got, bought, gets) (me, us), became, (came, walked) (away, out) with, ended up with) (back , about , only , just )*$`,
  gaveBefore: `(gave ${upTo(3)}, paid ${upTo(3)}, handed over , cost (me , us )?, shows (as )?, debited (me )?, using )$`,
  rateBefore: `(at, @, rate( (of, was, is))?) $`,
  purchase: `(put, paid for, spent ${upTo(2)}on) ${upTo(3)}(on, by, with) (the , my )?(card, visa), from ${upTo(2)}church, got SUM back from`,
  own: 'my own, own money, personal, for myself, for me',
};
