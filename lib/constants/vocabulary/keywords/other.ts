import type { KeywordGroups } from './types';

export const OTHER: KeywordGroups = [{ range: 'any', words: 'tip' }];
