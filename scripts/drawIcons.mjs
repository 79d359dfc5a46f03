// Draws the pictures in assets/ and public/icons/: a microphone whose grille is the lines of a ledger.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumOptions } from './support/chromium.mjs';
import { ROOT } from './support/run.mjs';

const PAGE = '#0b0d14';

const DEFINITIONS = `
  <linearGradient id="violet" gradientUnits="userSpaceOnUse" x1="-200" y1="-330" x2="200" y2="330">
    <stop stop-color="#b3a0ff"/><stop offset=".5" stop-color="#7c5cff"/><stop offset="1" stop-color="#6238ff"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop stop-color="#7c5cff" stop-opacity=".34"/><stop offset="1" stop-color="#7c5cff" stop-opacity="0"/>
  </radialGradient>
  <mask id="entries" maskUnits="userSpaceOnUse" x="-512" y="-512" width="1024" height="1024">
    <rect x="-512" y="-512" width="1024" height="1024" fill="#fff"/>
    <path d="M-82-186H4 M58-186H82 M-82-106H-24 M34-106H82 M-82-26H4 M58-26H82"
      stroke="#000" stroke-width="32" stroke-linecap="round"/>
  </mask>`;

// The stand ends in the double rule that goes under a total.
const mark = (scale, paint = 'url(#violet)') => `
  <g transform="scale(${scale})">
    <rect x="-146" y="-340" width="292" height="464" rx="146" fill="${paint}" mask="url(#entries)"/>
    <g fill="none" stroke="${paint}" stroke-linecap="round">
      <path d="M-226-30a226 230 0 0 0 452 0 M0 200v66" stroke-width="44"/>
      <path d="M-124 276h248 M-124 328h248" stroke-width="30"/>
    </g>
  </g>`;

const ground = (radius) => `
  <rect x="-512" y="-512" width="1024" height="1024" rx="${radius}" fill="${PAGE}"/>
  <circle cy="-60" r="450" fill="url(#glow)"/>`;

// Android masks an adaptive icon and a splash picture to a circle of about two thirds of their width.
const PICTURES = [
  { name: 'assets/icon', size: 1024, drawing: ground(0) + mark(1), opaque: true },
  { name: 'assets/adaptive-icon', size: 1024, drawing: mark(0.72) },
  { name: 'assets/monochrome-icon', size: 1024, drawing: mark(0.72, '#fff') },
  { name: 'assets/splash', size: 1024, drawing: mark(0.85) },
  { name: 'assets/favicon', size: 96, drawing: ground(220) + mark(1.25) },
  { name: 'public/icons/icon-192', size: 192, drawing: ground(220) + mark(1.1) },
  { name: 'public/icons/icon-512', size: 512, drawing: ground(220) + mark(1.1) },
  { name: 'public/icons/maskable-512', size: 512, drawing: ground(0) + mark(0.9), opaque: true },
  { name: 'public/icons/apple-touch-180', size: 180, drawing: ground(0) + mark(1), opaque: true },
];

const browser = await chromium.launch(chromiumOptions);
for (const { name, size, drawing, opaque } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg display="block" viewBox="-512 -512 1024 1024"><defs>${DEFINITIONS}</defs>${drawing}</svg>`,
  );
  await page.screenshot({ path: join(ROOT, `${name}.png`), omitBackground: !opaque });
}
await browser.close();
