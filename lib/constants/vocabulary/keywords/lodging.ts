import type { KeywordGroups } from './types';

export const LODGING: KeywordGroups = [{ range: 'any', words: 'hotel, hostel' }];
