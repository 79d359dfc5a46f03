import type { Day } from '@/types/basics';
import type { Book, BookPictures } from '@/types/book';
import { budgetSection } from './budget';
import { categoriesSection, expensesSection } from './expenses';
import { exchangesSection, handoversSection } from './handovers';
import { journalSections } from './journal';
import { markup, together, type Content } from './markup';
import { peopleSection, planSection } from './people';
import { missingReceiptsSection, receiptsSection } from './receipts';
import { remarksSection } from './remarks';
import { STYLESHEET } from './stylesheet';
import { summarySection, titleBlock } from './summary';

/** The whole book as one page that runs no script and loads nothing. */
export function bookHtml(book: Book, pictures: BookPictures, today: Day): Content {
  const sections = [
    summarySection(book),
    remarksSection(book.trip.remarks),
    journalSections(book),
    [peopleSection(book), planSection(book), handoversSection(book), exchangesSection(book)].map(together),
    expensesSection(book),
    [categoriesSection(book), budgetSection(book)].map(together),
    missingReceiptsSection(book),
    receiptsSection(book, pictures),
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
</html>`;
}
