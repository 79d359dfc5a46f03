import type { Day } from '@/types/basics';
import type { Book, BookPictures } from '@/types/book';
import { categoriesSection, expensesSection } from './expenses';
import { fundSection, handoversSection } from './fund';
import { markup, together } from './markup';
import { peopleSection, planSection } from './people';
import { missingReceiptsSection, receiptsSection } from './receipts';
import { STYLESHEET } from './stylesheet';
import { summarySection, titleBlock } from './summary';

/** The whole book as one page that runs no script and loads nothing. */
export function bookHtml(book: Book, pictures: BookPictures, today: Day): string {
  const sections = [
    summarySection(book),
    fundSection(book),
    handoversSection(book),
    expensesSection(book),
    [categoriesSection(book), peopleSection(book), planSection(book)].map(together),
    receiptsSection(book, pictures),
    missingReceiptsSection(book),
  ];
  return markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${book.trip.name}: settlement book</title>
<style>${STYLESHEET}</style>
</head>
<body>${titleBlock(book, today)}<main>${sections}</main></body>
</html>`.source;
}
