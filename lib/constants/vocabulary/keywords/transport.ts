import type { KeywordGroups } from './types';

export const TRANSPORT: KeywordGroups = [{ range: 'any', words: 'taxi, bus, train' }];
