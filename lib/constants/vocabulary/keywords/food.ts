import type { KeywordGroups } from './types';

export const FOOD: KeywordGroups = [{ range: 'any', words: 'lunch, dinner, breakfast, coffee' }];
