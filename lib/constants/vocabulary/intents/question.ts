import { START, upTo, WE } from './patterns';

const SUBJECT = '(i, we, NAME, FUND, EVERYONE, anyone, anybody)';

export const QUESTION = {
  asking: `${START}(how, how's, hows, how're, what(?! (a, an, was it, it's)), what's, whats, what're, what've, what'd, which, who, who's, whos, whose, where, where's, when (did, was), why),
    ${START}((did, didn't, do, does, have, has, haven't, hasn't, am, is, are, was, were) ${SUBJECT}, did (that, it, this, the) ${upTo(6)}(get, go, come, save, register), (was, were) (the, that, it) .*or, (is, are, has, does) (SUM, the, my, our, there, it, that, this, any, anything), (was, were) there,
      (can, could, may) ${WE} (still )?(afford, spend, see, get a), (will, shall, should) (i, we), (do, did) you, any (idea, money, cash, budget), anything (left, logged)),
    ${START}((show, tell, give, get, read) (me, us)(?! SUM), find, search, look (up, for), (pull, bring) up, convert, calculate, work out, add up, total up,
      check (the, my, our, if, whether, how, what, who), remind me (what, how, who), (?<!you )know, wonder, i wonder, i'm wondering, wondering, curious),
    (?<!(catch, know, sure, remember, forget, forgot, see, seen, checked, idea, say) )how (much, many), SUM (is, equals, comes to) (what, how), what's (that, left, it),
    (is, comes to, are at) what$`,
  /** A question only with no sum. */
  bare: `${START}(show, list, display, see, view, check), ${START}${upTo(2)}(total, totals, balance, balances, remaining, status, spending, average, allowance, summary), (cash, money, budget, anything) left,
    ${START}(left, spent) (DAY, so far, for, in), so far$, expenses$, budget check, (over, under, on) budget`,
  /** The whole of a bare conversion, before the currency wanted. */
  conversion: `${START}SUM (in, into, to) [^ ]+( [^ ]+)?( please)?$`,
  dues: 'dues, paid (in, into), put (in, into), contributed, chipped in',
  balance: `owe, owes, owed, owing, settle, settled, square, even, (my, NAME's) (balance, share), balances, (NAME's, NAME), (get, gets, getting) back`,
  /** Between two people, only the plan can say. */
  betweenTwo: '(i, NAME) (still )?owes? (to )?(NAME, me)',
  own: 'i, me, my',
  anyone: "who, whom, who's, anyone, anybody, EVERYONE, balances, we",
  fund: 'FUND',
  cash: `(cash, wallet, pocket, on me, on hand)`,
  holding: 'left, have, got, remaining, carrying, balance',
  left: `left, remaining, remains, budget, budgets, afford, allowance, can ${WE} (still )?spend, on track, overspent, overspending, doing`,
  spent: `spent, spend, spending, total, totals, damage, cost, costs, gone, blown, dropped, come to, (are we, am i) at, ${START}how much`,
  search: `find, search, look (up, for), (pull, bring) up, show, list, when, where, where's, (did, have) ${WE} (already , ever )?(log, logged, add, added, enter, entered, record, recorded, put in, pay, paid), (much, what) (was, were, did)`,
  /** Figures that no card gives. */
  beyond: `average, averaging, biggest, largest, most, least, cheapest, dearest, per, each, weather, time, rate, why, without, except, excluding, apart, besides, not,
    before, since, after, until, between, than, compared, withdraw, withdrew, withdrawn, month, weekend, tomorrow`,
  spending: 'spent, spend, spending, paid, pay',
  worth: `(much is, much are, what's, whats, what is, convert) SUM, SUM (is, equals, worth)`,
  today: 'today, tonight',
  week: 'this week, the week',
  lastWeek: 'last week',
  filler: `how, much, many, what, what's, whats, what've, what'd, which, when, where, where's, who, show, tell, find, search, look, list, pull, bring, check, see, know,
    does, can, could, am, far, any, anything, everything, money, spending, expenses, entries, entry, trip, whole, logged, added, entered, recorded, yet, ever, if, whether,
    totals, damage, gone, blown, come, running, remaining, remains, budget, budgets, still, afford, allowance, track, overspent, overspending, doing, how's, looking,
    week, status, wonder, times, one, out, daily, question, quick, current, currently, every, category`,
};
