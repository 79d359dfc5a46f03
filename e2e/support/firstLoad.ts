import type { Page } from '@playwright/test';

/** The gzipped bytes of each script that the list of trips cannot do without. Any other is refused. */
export async function firstLoadSizes(page: Page): Promise<number[]> {
  const sizes: number[] = [];
  await page.route(/\/(?!index-|worker-|__)[^/]+\.js$/, (route) => route.abort());
  page.on('response', (response) => {
    if (response.url().endsWith('.js')) sizes.push(Number(response.headers()['content-length']));
  });
  await page.goto('/');
  await page.getByRole('button', { name: 'Open a shared trip' }).waitFor();
  return sizes;
}
