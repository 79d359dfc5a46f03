import type { AxiosRequestConfig } from 'axios';

/**
 * Takes a request past the phone's HTTP cache. OkHttp obeys `no-cache`. On iOS, React Native turns the cache off for
 * a conditional request, so this one names a version that no answer has. Fetch's `cache` option will not do: React
 * Native's polyfill makes a query parameter of it.
 */
export const UNCACHED: AxiosRequestConfig = { headers: { 'Cache-Control': 'no-cache', 'If-None-Match': '"none"' } };
