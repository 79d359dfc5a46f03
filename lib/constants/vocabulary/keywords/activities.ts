import type { KeywordGroups } from './types';

export const ACTIVITIES: KeywordGroups = [{ range: 'any', words: 'museum, tour' }];
