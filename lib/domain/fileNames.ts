/** A user's text as a file name that every system accepts. */
export function fileNameFrom(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['trip'];
  return `${[...words.join('-')].slice(0, 60).join('')}.${extension}`;
}
