import escapeHtml from 'escape-html';

/** HTML that is safe as it stands. Everything else that enters a page is escaped. */
interface Source {
  readonly source: string;
}

/** A function is called once, in its turn, when the page is written out. That lets a long book be made in steps. */
export type Content = Source | string | number | false | null | undefined | Content[] | (() => Content);

export function sourceOf(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (Array.isArray(content)) return content.map(sourceOf).join('');
  if (typeof content === 'function') return sourceOf(content());
  return typeof content === 'object' ? content.source : escapeHtml(String(content));
}

/** A page as one run of small pieces, to be written out in order. */
export const piecesOf = (content: Content): Content[] => ([content] as unknown[]).flat(Infinity) as Content[];

export const markup = (parts: TemplateStringsArray, ...values: Content[]): Content =>
  parts.map((source, index) => [{ source }, values[index]]);

export const section = (title: string, ...body: Content[]): Content =>
  markup`<section aria-label="${title}"><h2>${title}</h2>${body}</section>`;

/** Moves to the next page rather than break across two, where it fits on one. */
export const together = (content: Content): Content => markup`<div class="together">${content}</div>`;

export const subheading = (title: string): Content => markup`<h3>${title}</h3>`;

export const remark = (text: string | false | null): Content => text && markup`<p class="remark">${text}</p>`;

/** A second, fainter line in a cell. */
export const detail = (text: string | false | null | undefined): Content => text && markup`<small>${text}</small>`;
