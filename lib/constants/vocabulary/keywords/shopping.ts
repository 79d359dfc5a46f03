import type { KeywordGroups } from './types';

export const SHOPPING: KeywordGroups = [{ range: 'any', words: 'souvenir' }];
