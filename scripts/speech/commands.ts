import { listOf } from '@/lib/domain/parse/text/phrases';
import type { Example } from './countWords';
import { priceAt, turnOf } from './everyday';

// What people say to a ledger besides an expense, in its usual words. The labelled sentences have each wording once.

const USUAL = `undo, undo, undo that, scratch that, delete that, delete the ITEM, delete the last one, make that NUMBER,
  make that PRICE, actually that was PAID, actually it was PRICE, change the ITEM to PRICE, that was for everyone,
  how much today, how much have I spent, how much cash do I have, what's left for CATEGORY, what does NAME owe,
  what's LARGE UNIT in UNIT, NAME paid me back NUMBER, NAME paid me back PRICE, I paid NAME back PRICE, I lent NAME PRICE,
  took out LARGE UNIT, took out LARGE UNIT fee NUMBER, withdrew LARGE UNIT, changed PRICE for LARGE UNIT, refund PRICE PAID`;

const REFUNDS = `refund PRICE, refund for the ITEM PRICE PAID, ITEM refund PRICE PAID, got a refund of PRICE for the ITEM,
  returned the ITEM PRICE back on the card, returned the ITEM and got PRICE back, got PRICE back for the ITEM,
  got the deposit back PRICE PAID, the ITEM refunded PRICE to my card, they refunded PRICE in cash`;

const EXCHANGES = `took out LARGE UNIT from the ATM, took out LARGE UNIT with a PRICE fee, took out PRICE fee PRICE,
  took out LARGE UNIT fee two fifty, took LARGE UNIT out of the cash machine, withdrew LARGE UNIT fee NUMBER,
  withdrew PRICE from the cash machine, withdrew LARGE UNIT with a fee of NUMBER, cash withdrawal LARGE UNIT,
  ATM withdrawal LARGE UNIT, changed PRICE into LARGE UNIT, changed PRICE to LARGE UNIT, exchanged PRICE for LARGE UNIT,
  exchanged PRICE into LARGE UNIT, exchanged PRICE and got LARGE UNIT, got LARGE UNIT for PRICE`;

const HANDOVERS = `I lent NAME NUMBER, lent NAME PRICE, NAME lent me PRICE, borrowed PRICE from NAME, I gave NAME PRICE,
  NAME gave me PRICE, NAME gave NAME PRICE, NAME paid NAME back PRICE, paid NAME back NUMBER, got PRICE back from NAME,
  NAME paid his dues PRICE, NAME paid her dues PRICE, everyone put NUMBER in the fund, everyone put PRICE into the fund,
  NAME put PRICE in the fund, I put PRICE into the fund, gave NAME PRICE from the fund, gave NAME NUMBER from the fund,
  reimbursed NAME PRICE from the fund, the church gave us PRICE, we received a gift of PRICE`;

const CHANGES = `make it NUMBER, make it PRICE, make that PAID, change that to PRICE, change that to PAID, change it to NUMBER,
  change the ITEM to NUMBER, actually that was PRICE, actually it was PAID, that was PAID, no that was PRICE,
  no that was in UNIT, that should be PRICE, that should be NUMBER, the last one should be NUMBER, that was yesterday,
  that was for NAME, that was from the fund, NAME paid for that, move the ITEM to CATEGORY, move that to CATEGORY,
  set the CATEGORY budget to NUMBER, set the CATEGORY budget to PRICE, change the CATEGORY budget to PRICE`;

const DELETIONS = `undo the last one, cancel that, remove that, remove the ITEM, remove the last entry, delete the last entry,
  delete the last expense, don't log that, don't save that, never mind`;

const QUESTIONS = `how much yesterday, how much so far, how much did I spend today, how much did we spend yesterday,
  how much have we spent on CATEGORY, how much have I spent on CATEGORY, how much is left, how much is left for CATEGORY,
  how much is in the fund, how much cash is left, how much is PRICE in UNIT, how much does NAME owe, how much do I owe,
  what's left, what's left in the budget, what's the total, what did we spend today, what do I owe, who owes me,
  are we over budget, am I over budget, find the ITEM, find ITEM, show me the ITEM, search for ITEM`;

const USUAL_REPEATS = 7;
const OTHER_REPEATS = 3;
const NAME = 'Ana';

const CHOICES: Record<string, string[]> = {
  ITEM: listOf('taxi, lunch, hotel, coffee, dinner, tickets, train'),
  CATEGORY: listOf('food, transport, lodging, shopping, activities'),
  UNIT: listOf('euros, dollars, pounds'),
  PAID: listOf('cash, card'),
  LARGE: listOf('200, 1000, 1500, 3000, 500, 10000, 30000, 2850, 64500, 400000, 2000000'),
  NAME: [NAME],
};

export function commandExamples(): Example[] {
  const others = [REFUNDS, EXCHANGES, HANDOVERS, CHANGES, DELETIONS, QUESTIONS].join();
  const shapes = [...Array<string>(USUAL_REPEATS).fill(USUAL), ...Array<string>(OTHER_REPEATS).fill(others)];
  return shapes.flatMap(listOf).map((shape, index) => ({
    say: shape
      .replaceAll('PRICE', 'NUMBER UNIT')
      .replaceAll('NUMBER', String(priceAt(index)))
      .replace(/[A-Z]{4,}/g, (slot) => turnOf(CHOICES[slot] ?? [], index)),
    trip: { people: [NAME] },
    want: {},
  }));
}
