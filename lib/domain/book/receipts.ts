import { formatDay } from '@/lib/domain/days';
import { isRefund } from '@/lib/domain/expenses/refunds';
import { countOf } from '@/lib/domain/text';
import type { Book, BookEntry, BookPictures } from '@/types/book';
import { numberColumn, withCode } from './figures';
import { markup, remark, section, together, type Content } from './markup';
import { table } from './table';

const PICTURES_ACROSS = 2;

function receiptFigure(entry: BookEntry, index: number, picture: string | undefined): Content {
  const { number, item, day, photos } = entry;
  const which = photos.length > 1 && ` · ${index + 1} of ${photos.length}`;
  return markup`<figure>
    <figcaption><b>No. ${number}</b> ${item}<small>${formatDay(day)} · ${withCode(entry)}${which}</small></figcaption>
    ${picture ? markup`<img src="${picture}" alt="Receipt for expense ${number}">` : remark('This photo could not be read on this device.')}
  </figure>`;
}

export function receiptsSection({ entries }: Book, pictures: BookPictures): Content {
  const count = entries.reduce((sum, { photos }) => sum + photos.length, 0);
  if (count === 0) return null;
  if (!pictures) return section('Receipts', remark(`This copy leaves out ${countOf(count, 'receipt photo')}.`));
  const figures = entries.flatMap((entry) =>
    entry.photos.map((name, index) => receiptFigure(entry, index, pictures.get(name))),
  );
  // A block a row, since a page break is only reliably kept out of a block.
  const rows = Array.from({ length: Math.ceil(count / PICTURES_ACROSS) }, (_, row) =>
    together(markup`<div class="pictures">${figures.slice(row * PICTURES_ACROSS, (row + 1) * PICTURES_ACROSS)}</div>`),
  );
  return markup`<div class="new-page">${section('Receipts', rows)}</div>`;
}

export function missingReceiptsSection({ entries }: Book): Content {
  if (entries.length === 0) return null;
  const missing = entries.filter((entry) => entry.photos.length === 0 && !isRefund(entry));
  return section(
    'Expenses without a receipt',
    missing.length === 0
      ? remark('None: every expense has a receipt.')
      : table(missing, [
          numberColumn(entries.length),
          { head: 'Date', width: 15, cell: ({ day }) => formatDay(day) },
          { head: 'Item', width: 54, cell: ({ item }) => item },
          { head: 'Amount', width: 25, isFigure: true, cell: withCode },
        ]),
  );
}
