import { createBookService } from '@/lib/services/book/bookService';

export const textOf = (html) =>
  html
    .replace(/<\/t[dh]>(?!<\/tr>)/g, ' | ')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();

export const sectionOf = (html, title) => html.match(new RegExp(`<section aria-label="${title}".*?</section>`, 's'))[0];

/** A section's table rows, each as "cell | cell". */
export const rowsOf = (html, title) =>
  sectionOf(html, title)
    .match(/<tr.*?<\/tr>/gs)
    .map(textOf);

/** The HTML of a team's book, without its receipts. */
export async function bookOf(team, onProgress = undefined) {
  let html;
  const book = createBookService(team, { printer: { print: async (printout) => void ({ html } = printout) } });
  await book.print(team.trip.id, { withReceipts: false, onProgress });
  return html;
}
