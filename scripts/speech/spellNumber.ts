const ONES = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen`.split(/\s+/);
const TENS = '- - twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const WESTERN = { million: 1_000_000, thousand: 1000, hundred: 100 };
const SCALES = {
  british: WESTERN,
  american: WESTERN,
  indian: { crore: 10_000_000, lakh: 100_000, thousand: 1000, hundred: 100 },
};

export type Dialect = keyof typeof SCALES;

/** A whole number below a billion in words. British and Indian speakers put "and" before the last two digits. */
export function spellNumber(number: number, dialect: Dialect): string {
  if (number < 20) return ONES[number]!;
  if (number < 100)
    return (
      TENS[Math.floor(number / 10)] + (number % 10 ? `${dialect === 'indian' ? ' ' : '-'}${ONES[number % 10]}` : '')
    );
  const [word, size] = Object.entries(SCALES[dialect]).find(([, scale]) => number >= scale)!;
  const rest = number % size;
  const head = `${spellNumber(Math.floor(number / size), dialect)} ${word}`;
  return rest === 0
    ? head
    : `${head} ${rest < 100 && dialect !== 'american' ? 'and ' : ''}${spellNumber(rest, dialect)}`;
}
