import type { RateProvider } from '@/types/rates';

const FRANKFURTER = 'https://api.frankfurter.dev/v2/rates';

// Axios is large, and the trip picker has no need of it.
export const createRateProvider = (address: string): RateProvider => ({
  fetchQuotes: async (day) => (await import('./rateRequest')).requestQuotes(address, day),
});

export const rateProvider = createRateProvider(FRANKFURTER);
