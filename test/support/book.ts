import { createBookService, type BookOptions } from '@/lib/services/book/bookService';
import type { Core } from '@/lib/services/core';
import type { Trip } from '@/types/trip';
import { createTestPhotoFiles } from './photoFiles';

export const textOf = (html: string) =>
  html
    .replace(/<\/t[dh]>(?!<\/tr>)/g, ' | ')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();

export const sectionOf = (html: string, title: string) =>
  html.match(new RegExp(`<section aria-label="${title}".*?</section>`, 's'))![0];

/** A section's table rows, each as "cell | cell". */
export const rowsOf = (html: string, title: string) =>
  sectionOf(html, title)
    .match(/<tr.*?<\/tr>/gs)!
    .map(textOf);

/** The HTML of a team's book, without its receipts. */
export async function bookOf(team: Core & { trip: Trip }, onProgress?: BookOptions['onProgress']) {
  let html = '';
  const book = createBookService(team, {
    photoFiles: createTestPhotoFiles(),
    printer: { print: async (printout) => void ({ html } = printout) },
  });
  await book.print(team.trip.id, { withReceipts: false, onProgress });
  return html;
}
