const FALLBACKS = ['en-US', 'en-GB'];

/** The English locales among `offered`, best first: the user's own, then the most widely trained. */
export function rankEnglishLocales(offered: string[], preferred: readonly string[]): string[] {
  const order = [...preferred, ...FALLBACKS];
  const rankOf = (locale: string) => {
    const index = order.indexOf(locale.replace('_', '-'));
    return index < 0 ? order.length : index;
  };
  return [...new Set(offered)].filter((locale) => /^en[-_]/.test(locale)).sort((a, b) => rankOf(a) - rankOf(b));
}
