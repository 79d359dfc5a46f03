import { PAGE_MARGIN } from '@/lib/constants/paper';
import { markup } from './markup';
import { COLUMN_RULES } from './table';

// Paper has one theme. Lines are borders, because printers drop backgrounds.
const INK = '#16182b';
const FAINT = '#565a70';
const RULE = '#d5d7e2';
const ACCENT = '#4a25d9';

// No paper size is set and widths are fluid, so it fits A4 and Letter alike. Each row is a table of its own:
// WebKit keeps a block on one page, but not a table row. A browser prints from a frame with no width, where laying
// the book out for the screen would only hold the app up.
export const STYLESHEET = markup`
@page {
  margin: ${PAGE_MARGIN}pt;
  @bottom-left { content: 'Settlement book'; font: 7.5pt Helvetica, Arial, sans-serif; color: ${FAINT}; }
  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    font: 7.5pt Helvetica, Arial, sans-serif;
    color: ${FAINT};
  }
}
@media screen and (max-width: 1px) { body { display: none; } }
* { box-sizing: border-box; margin: 0; }
body {
  font: 8.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  color: ${INK};
  overflow-wrap: anywhere;
  counter-reset: section;
  -webkit-text-size-adjust: none;
}
header { border-top: 3pt solid ${ACCENT}; padding: 10pt 0; color: ${FAINT}; font-size: 9.5pt; }
.kind { color: ${ACCENT}; font-weight: 600; letter-spacing: 0.14em; text-transform: uppercase; font-size: 8.5pt; }
.sender { margin-top: 6pt; font-size: 13pt; color: ${INK}; }
h1, h2 { font-family: Georgia, 'Noto Serif', serif; font-weight: 400; color: ${INK}; }
h1 { font-size: 24pt; line-height: 1.15; margin: 3pt 0; }
h2 { font-size: 14pt; margin: 22pt 0 7pt; counter-increment: section; }
h2::before { content: counter(section); color: ${ACCENT}; margin-right: 8pt; }
h3 { font-size: 9.5pt; margin: 12pt 0 0; }
h2, h3, h2 + .remark { break-after: avoid; }
small { display: block; font-size: 7.25pt; font-weight: 400; color: ${FAINT}; white-space: pre-line; }
.remark { color: ${FAINT}; font-size: 8pt; margin: 3pt 0; }
.together, .open, dl { break-inside: avoid; }
.new-page { break-before: page; }
.new-page h2 { margin-top: 0; }

dl { display: flex; flex-wrap: wrap; border: solid ${RULE}; border-width: 0.5pt 0; padding: 7pt 0; margin-bottom: 10pt; }
dl div { flex: 1 1 auto; padding-right: 14pt; }
dt, th { font-size: 7pt; font-weight: 600; letter-spacing: 0.05em; text-transform: uppercase; color: ${FAINT}; }
dd { font-size: 15pt; }
.open { border-left: 2.5pt solid ${INK}; margin-top: 10pt; padding: 2pt 0 2pt 9pt; }
ul { padding-left: 11pt; }

table { width: 100%; border-spacing: 0; margin-bottom: 8pt; }
thead { break-inside: avoid; break-after: avoid; }
tr { display: table; table-layout: fixed; width: 100%; break-inside: avoid; }
th, td { padding: 3.5pt 6pt 3.5pt 0; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${RULE}; }
th { vertical-align: bottom; color: ${INK}; border-bottom: 1pt solid ${INK}; }
${COLUMN_RULES}.figure { text-align: right; padding-right: 0; padding-left: 4pt; }
th.figure { padding-left: 10pt; }
.total { break-before: avoid; }
.total td { font-weight: 600; border-bottom: 0; }
.grand {
  display: flex;
  justify-content: space-between;
  padding: 5pt 0;
  border-top: 1pt solid ${INK};
  border-bottom: 2.5pt double ${INK};
  font-size: 10pt;
  font-weight: 600;
  break-before: avoid;
  break-inside: avoid;
}
.part { display: inline-block; width: 20%; }
.track { display: inline-block; width: 80%; }
.track i { display: block; border-top: 5pt solid ${ACCENT}; }

.own-page { break-after: page; }
.summary td { padding-top: 2pt; padding-bottom: 2pt; }
.pair { display: flex; justify-content: space-between; }
.pair > div { width: 48%; }
.written { margin-top: 2pt; white-space: pre-line; }
.signatures { display: flex; justify-content: space-between; padding-top: 40pt; break-inside: avoid; }
.signatures p {
  display: flex;
  width: 47%;
  padding-top: 3pt;
  border-top: 0.75pt solid ${INK};
  color: ${FAINT};
}
.signatures span { flex: 1; }
.signatures span:first-child { flex: 2.5; }

.pictures { display: flex; justify-content: space-between; padding-bottom: 10pt; }
figure { width: 48%; border-top: 1pt solid ${INK}; padding-top: 4pt; }
img { display: block; max-width: 100%; max-height: 280pt; margin-top: 4pt; border: 0.5pt solid ${RULE}; }
`;
