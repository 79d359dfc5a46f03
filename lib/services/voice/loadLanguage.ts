/** The vocabulary is large, and the trip picker has no need of it. */
export const loadLanguage = async () => (await import('./language')).language;
