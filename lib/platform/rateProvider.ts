import axios from 'axios';
import { BASE_CURRENCY } from '@/lib/domain/rates/dayRate';
import { readAnswer } from '@/lib/domain/rates/readAnswer';
import type { RateProvider } from '@/types/rates';
import { UNCACHED } from './uncached';

const FRANKFURTER = 'https://api.frankfurter.dev/v2/rates';
const TIME_LIMIT_MS = 8_000;

export const createRateProvider = (address: string): RateProvider => ({
  async fetchQuotes(day) {
    // Axios's own timeout can be kept alive by an answer that trickles in.
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), TIME_LIMIT_MS);
    try {
      const params = { base: BASE_CURRENCY, date: day };
      // The provider lets an answer be cached for a day, also one given before the day's rates were published.
      const { data } = await axios.get<unknown>(address, { ...UNCACHED, params, signal: limit.signal });
      return readAnswer(data, day);
    } finally {
      clearTimeout(timer);
    }
  },
});

export const rateProvider = createRateProvider(FRANKFURTER);
