// Makes docs/screenshots/ from the test that follows the guides, so that they show today's app.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumOptions } from './support/chromium.mjs';
import { ROOT, run, runTool } from './support/run.mjs';

const STRIPS = {
  overview: ['holding', 'question', 'budget', 'people'],
  'travellers-logging': ['holding', 'question', 'correction'],
  'travellers-money': ['cash', 'budget', 'days'],
  'treasurers-trip': ['dues', 'team', 'people'],
  'treasurers-hand-in': ['plan', 'book'],
};

const folder = mkdtempSync(join(tmpdir(), 'pictures-'));
run(process.execPath, ['scripts/buildWeb.mjs']);
runTool('@playwright/test', ['test', 'e2e/guides'], { PICTURES: folder });

const screen = (name) => `<img src="data:image/png;base64,${readFileSync(join(folder, `${name}.png`), 'base64')}"
  style="height: 844px; border-radius: 24px">`;

const browser = await chromium.launch(chromiumOptions);
const page = await browser.newPage({ viewport: { width: 1800, height: 900 } });
for (const [name, screens] of Object.entries(STRIPS)) {
  await page.setContent(`<main style="display: inline-flex; gap: 20px">${screens.map(screen).join('')}</main>`);
  await page.locator('main').screenshot({ path: join(ROOT, 'docs/screenshots', `${name}.png`), omitBackground: true });
}
await browser.close();
rmSync(folder, { recursive: true });
