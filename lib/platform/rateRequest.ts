import axios from 'axios';
import { BASE_CURRENCY } from '@/lib/domain/rates/dayRate';
import { readAnswer } from '@/lib/domain/rates/readAnswer';
import type { Day } from '@/types/basics';
import { UNCACHED } from './uncached';

const TIME_LIMIT_MS = 8_000;

export async function requestQuotes(address: string, day: Day) {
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
}
