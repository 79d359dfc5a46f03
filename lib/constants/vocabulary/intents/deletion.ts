import { START, upTo } from './patterns';

const THAT = `(that, it, this, those, the, my, our, last, DAY, both, one, what)`;

export const DELETION = {
  /** What is to go follows the match. */
  verb: `delete, erase, undo, un do, unlog, get rid of, remove(?= ${THAT}), ${START}remove, remove( mine)?$,
    (${START}, (twice, duplicate, mistake, accident, wrong, happen, happened) ${upTo(2)})((scratch, strike, scrap, scrub, trash, bin, discard, wipe, void, nix, ditch,
      drop, kill, axe, cancel, clear, forget, disregard, ignore, chuck, toss, dump, nuke, lose, reverse, revert, zap, never mind, nevermind,
      (cross, throw, strike, wipe, clear, rub) (out, off, away), (take, roll) back, forget about, take (out, off, away))(?= ${THAT}), (cancel, scratch)$),
    (${START}, (twice, duplicate, mistake, accident, wrong) ${upTo(2)})(take, knock, cross, strike, throw, roll, pull, rub, wipe)(?= ${THAT} ${upTo(6)}(back, off, out, away))`,
  /** What is to go comes first. */
  complaint: `(was, is, that's, it's) (a mistake, a duplicate, an accident, an error, in there twice, there twice, logged twice),
    (shouldn't, should not) be (there, in there, here, on the list, in the list, in the ledger), never happened,
    (should be, needs to be, can be, needs) (deleted, removed, deleting, removing), didn't mean to (log, add, save, record)`,
  corrected: `${START}(scratch, strike, cancel, forget, ignore) that (it was(?! a (mistake, duplicate)), it's, make, i meant, that was(?! a (mistake, duplicate)), it should, SUM), (that, it) (under, onto, into, on the card, down to, to SUM)`,
  /** Ends the words for the entry. */
  reason: "i, we, it, it's, because, that was, they",
  /** Alone, these take back a change rather than an entry. */
  undo: `${START}(undo, revert, reverse, (scratch, cancel) that)( that, it, please)*$`,
};
