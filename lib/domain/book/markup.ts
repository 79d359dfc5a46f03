import escapeHtml from 'escape-html';

/** HTML that is safe as it stands. Everything else that enters a page is escaped. */
export interface Markup {
  readonly source: string;
}

export type Content = Markup | string | number | false | null | undefined | Content[];

function sourceOf(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (Array.isArray(content)) return content.map(sourceOf).join('');
  return typeof content === 'object' ? content.source : escapeHtml(String(content));
}

export const markup = (parts: TemplateStringsArray, ...values: Content[]): Markup => ({
  source: parts.reduce((source, part, index) => source + sourceOf(values[index - 1]) + part),
});

export const section = (title: string, ...body: Content[]): Markup =>
  markup`<section aria-label="${title}"><h2>${title}</h2>${body}</section>`;

/** Moves to the next page rather than break across two, where it fits on one. */
export const together = (content: Content): Markup => markup`<div class="together">${content}</div>`;

export const subheading = (title: string): Markup => markup`<h3>${title}</h3>`;

export const remark = (text: string | false | null): Content => text && markup`<p class="remark">${text}</p>`;

/** A second, fainter line in a cell. */
export const detail = (text: string | false | null | undefined): Content => text && markup`<small>${text}</small>`;
