import { NOT, START, upTo, WE } from './patterns';

export const NONE = {
  /** Nothing is to be written, whatever else is said. */
  denial: `(don't, dont, do not, no need to, never, not to, don't bother, don't need to, don't want to, shouldn't) (log, logging, add,
      adding, record, recording, save, saving, enter, count, track, write, include, put (that, this, it), delete, remove, erase, undo),
    ${START}(don't, do not) (change, put, touch), (is, that's, it's, was) not (an expense, for the (app, ledger)), nothing to (log, add, record),
    (not, wasn't) talking to you, stop (listening, recording), ${START}(testing, test test, this is (just )?a test, just a test, mic check),
    remind (me, us, NAME, EVERYONE) (DAY )?(to, about, tomorrow, later), (remember, don't forget, don't let me forget) (to, that, we, i, the),
    (set a )?reminder`,
  /** After a price, it was not paid. */
  passedUp: `${NOT} (even , actually , end up )*(buy, buying, bought, get (it, one, them, any), getting (it, one), take it, go, going, bother,
      do it, book, paying( that)?, pay (it, that, anything)), (walked, walk) (away, off, out, instead), (${WE}, so) (just )?(passed, skipped, declined, walked, left it, put it back, said no),
    no way, no thanks, no thank you, changed (my, our) minds?, decided (not, against), gave it a miss, turned (it, him, them) down`,
  paidAfterAll: `(and, so, but) ${upTo(3)}(paid, bought (it, one, them), took it)`,
  /** Between an unreal verb and the sum, a purchase that was made after all. */
  afterAll: `so, but, and, then, instead, used, paid`,
};
