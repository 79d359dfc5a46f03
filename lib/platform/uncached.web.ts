import type { AxiosRequestConfig } from 'axios';

/** Takes a request past the browser's HTTP cache. A header that asked for this would need a CORS preflight. */
export const UNCACHED: AxiosRequestConfig = { adapter: 'fetch', fetchOptions: { cache: 'no-store' } };
