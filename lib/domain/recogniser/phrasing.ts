import { distance } from 'fastest-levenshtein';
import type { ClassModel } from './classTrigrams';
import { CLASS, lettersOf, type Lexicon, type Term } from './lexicon';

const MOST_PATHS = 4;
const MOST_UNFINISHED = 2;
/** A word that the acoustic model does not know comes out as up to this many that it does. */
const MOST_PARTS = 3;
const WHOLE_FIGURE = /^\d+(,\d{3})*([.:]\d+)?$/;
const ITEM_CLASSES: string[] = [CLASS.thing, CLASS.place, CLASS.rare, CLASS.unknown];

/** Of the word model's log probability, against the acoustic model's. */
const WEIGHT = 0.8;
/** Every word costs something, so without a reward for length the shortest text would win. */
const REWARD_A_LETTER = 0.4;
/** The log probability of each way in which a spelling can depart from the lexicon. */
const CHANCE = {
  runTogether: -3,
  splitApart: -2.5,
  soundalike: -4,
  soundalikeLetter: -0.5,
  soundalikeSpace: -1.5,
  unknown: -4.5,
  unknownLetter: -0.75,
  digit: -2.3,
};

export interface WordModel {
  classModel: ClassModel;
  lexicon: Lexicon;
  /** The terms that these words, run together, could be a spelling of. */
  soundalikesOf(parts: string[]): Term[];
}

export interface Word {
  text: string;
  wordClass: string;
  /** How many characters were heard as this word. */
  letters: number;
  /** How many of them had to change, for a word that was matched by its sound. */
  respelled?: number;
}

interface History {
  words: Word[];
  /** The words that are no part of the item's name. */
  gist: string;
  nextClass: Map<string, number>;
}

/** One way of dividing what was heard into the lexicon's terms. */
interface Path {
  history: History;
  /** The letters since the last whole term. */
  open: Lexicon;
  logChance: number;
}

/** The last word or two, and the paths up to where they began. */
interface Tail {
  paths: Path[];
  parts: string[];
}

/** A digit or a sign takes about as long to say as four letters. */
export const spokenLengthOf = (text: string) => text.replace(/[1-9$€£¥]/g, 'four').replace(/[\d ',.?!:-]/g, '').length;

const best = (paths: Path[], most: number) => paths.sort((a, b) => b.logChance - a.logChance).slice(0, most);
const classChance = ({ history }: Path, wordClass: string) => Math.log(history.nextClass.get(wordClass) ?? 0);
const adding = (path: Path, logChance: number, open = path.open): Path => ({
  history: path.history,
  open,
  logChance: path.logChance + logChance,
});
const atBoundary = (paths: Path[]) => paths.filter(({ open }) => open.depth === 0);

/** For a word that the lexicon lacks. Round figures are the likelier. */
const unlisted = (word: string): [wordClass: string, logChance: number] =>
  /^\d/.test(word)
    ? [CLASS.figure, CHANCE.digit * word.replace(/\D|0+$/g, '').length]
    : [CLASS.unknown, CHANCE.unknown + CHANCE.unknownLetter * word.length];

/** A text as it grows piece by piece, with the word model's readings of it. */
export class Phrasing {
  private ended?: Phrasing;

  private constructor(
    private readonly model: WordModel,
    private readonly length: number,
    private readonly tails: Tail[],
    /** The paths up to the last word, that word as far as it goes, and the paths into it. */
    private readonly before: Path[],
    private readonly word = '',
    private readonly within = before,
  ) {}

  static empty(model: WordModel): Phrasing {
    const history = { words: [], gist: '', nextClass: model.classModel(CLASS.edge, CLASS.edge) };
    return new Phrasing(model, 0, [], [{ history, open: model.lexicon, logChance: 0 }]);
  }

  with(piece: string): Phrasing {
    const isInFigure = /^\d/.test(this.word) && (/\d$/.test(this.word) ? /^[\d.,:]/ : /^\d/).test(piece);
    const isInWord = /^\p{L}/u.test(this.word) && /^[\p{L}']/u.test(piece);
    if (isInFigure || isInWord) return this.spell(piece);
    return /[\p{L}\p{Sc}\d]/u.test(piece) ? this.endWord().spell(piece.trim()) : this.endWord();
  }

  /** What the best path so far adds to the acoustic score, counting what its last letters could become. */
  prospect(): { score: number; gist: string } {
    const paths = this.within.map((path) =>
      path.open.depth === 0 ? path : adding(path, Math.log(path.open.chanceAfter(path.history.nextClass))),
    );
    const [wordClass, logChance] = unlisted(this.word);
    const others = this.word === '' ? [] : atBoundary(this.before);
    paths.push(...others.map((path) => adding(path, classChance(path, wordClass) + logChance)));
    const likeliest = paths.reduce((a, b) => (b.logChance > a.logChance ? b : a));
    return { score: this.scoreOf(likeliest), gist: `${likeliest.history.gist}|${this.word.toLowerCase()}` };
  }

  /** The ways to read the text as a whole sentence, best first. */
  readings(): { words: Word[]; score: number }[] {
    const paths = atBoundary(this.endWord().before).map((path) => adding(path, classChance(path, CLASS.edge)));
    return best(paths, MOST_PATHS).map((path) => ({ words: path.history.words, score: this.scoreOf(path) }));
  }

  private scoreOf({ logChance }: Path): number {
    return WEIGHT * logChance + REWARD_A_LETTER * this.length;
  }

  private withWord(path: Path, word: Word, logChance: number): Path {
    const { words, gist } = path.history;
    const history = {
      words: [...words, word],
      gist: ITEM_CLASSES.includes(word.wordClass) ? gist : `${gist} ${word.text}`,
      nextClass: this.model.classModel(words.at(-1)?.wordClass ?? CLASS.edge, word.wordClass),
    };
    return {
      history,
      open: this.model.lexicon,
      logChance: path.logChance + classChance(path, word.wordClass) + logChance,
    };
  }

  private withTerm(path: Path, { written, wordClass, probability }: Term, letters: number, respelled = 0): Path {
    return this.withWord(path, { text: written, wordClass, letters, respelled }, Math.log(probability));
  }

  private close(path: Path): Path[] {
    return path.open.whole.map((term) => this.withTerm(path, term, path.open.depth));
  }

  /** The acoustic model often runs two words together, so a term may end at any letter. */
  private spell(text: string): Phrasing {
    let paths = this.within;
    let spelled = this.word.length;
    for (const letter of lettersOf(text)) {
      const fresh = spelled++ > 1 && this.model.lexicon.next(letter);
      const next: Path[] = [];
      for (const path of paths) {
        const open = path.open.next(letter);
        if (open) next.push(adding(path, 0, open));
        if (fresh && path.open.depth > 1)
          next.push(...this.close(path).map((closed) => adding(closed, CHANCE.runTogether, fresh)));
      }
      paths = best(next, MOST_PATHS + MOST_UNFINISHED);
    }
    return new Phrasing(
      this.model,
      this.length + spokenLengthOf(text),
      this.tails,
      this.before,
      this.word + text,
      paths,
    );
  }

  private asSpelled(): Path[] {
    const text = this.word.replace(/[.,:]$/, '');
    const [wordClass, logChance] = unlisted(text);
    const word = { text, wordClass, letters: lettersOf(text).length };
    const oddness = wordClass === CLASS.figure && !WHOLE_FIGURE.test(text) ? CHANCE.unknown : 0;
    return atBoundary(this.before).map((path) => this.withWord(path, word, logChance + oddness));
  }

  private bySound({ paths, parts }: Tail): Path[] {
    const letters = parts.join('');
    return this.model.soundalikesOf(parts).flatMap((term) => {
      const respelled = distance(letters, term.letters);
      const spaces = Math.max(0, parts.length - 1 - term.breaks.length);
      const logChance = CHANCE.soundalike + CHANCE.soundalikeLetter * respelled + CHANCE.soundalikeSpace * spaces;
      return paths.map((path) => adding(this.withTerm(path, term, letters.length, respelled), logChance));
    });
  }

  /** It also splits words, so a term may go on after a space. */
  private endWord(): Phrasing {
    if (this.word === '') return this;
    if (!this.ended) {
      const tails = [{ paths: atBoundary(this.before), parts: [] }, ...this.tails.slice(0, MOST_PARTS - 1)].map(
        ({ paths, parts }) => ({ paths, parts: [...parts, lettersOf(this.word)] }),
      );
      const listed = this.within.flatMap((path) => this.close(path));
      const whole = [...listed, ...this.asSpelled(), ...tails.flatMap((tail) => this.bySound(tail))];
      const unfinished = this.within.map((path) => adding(path, path.open.hasBreak ? 0 : CHANCE.splitApart));
      this.ended = new Phrasing(this.model, this.length, tails, [
        ...best(whole, MOST_PATHS),
        ...best(unfinished, MOST_UNFINISHED),
      ]);
    }
    return this.ended;
  }
}
