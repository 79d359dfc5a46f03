import { markup, remark, section, subheading, type Content } from './markup';

const TITLE = 'Treasurer’s remarks';

// What leaves room for the signatures on a full first page.
const MOST_LINES = 6;
const MOST_CHARACTERS = 700;

function openingOf(remarks: string): string {
  const characters = [...remarks.split('\n').slice(0, MOST_LINES).join('\n')];
  const opening = characters.slice(0, MOST_CHARACTERS).join('');
  return characters.length > MOST_CHARACTERS ? opening.replace(/\s\S{0,30}$/, '') : opening;
}

const written = (text: string) => markup`<p class="written">${text}</p>`;

/** For the first page. */
export function remarksInBrief(remarks: string): Content {
  const opening = openingOf(remarks);
  if (opening === remarks) return remarks && [subheading(TITLE), written(remarks)];
  return [subheading(TITLE), written(`${opening.trimEnd()} …`), remark('The next page has them in full.')];
}

export const remarksSection = (remarks: string): Content =>
  openingOf(remarks) !== remarks && section(TITLE, written(remarks));
