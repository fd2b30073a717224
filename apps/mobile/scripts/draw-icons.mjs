// Draws every picture in assets/branding. Run it with `node scripts/draw-icons.mjs`.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

const ACCENT = '#0069D1';
const ACCENT_ON_DARK = '#3DA5FF';
const WHITE = '#FFFFFF';

/** A nearly closed progress ring around a tilted capsule, 100 units across. */
const mark = (ink, trackOpacity) => `
  <g fill="none" stroke="${ink}" stroke-width="10">
    <circle r="45" opacity="${trackOpacity}"/>
    <circle r="45" pathLength="100" stroke-dasharray="83 100" stroke-linecap="round"
      transform="rotate(-90)"/>
    <g transform="rotate(-45)" stroke-width="5">
      <rect x="-25" y="-11" width="50" height="22" rx="11"/>
      <path d="M0-11H-14a11 11 0 0 0 0 22H0Z" fill="${ink}" stroke="none"/>
    </g>
  </g>`;

// `share` is how much of the width the mark takes. Android may crop to the middle 61%.
const PICTURES = {
  icon: { size: 1024, share: 0.66, ink: WHITE, ground: ACCENT },
  'adaptive-icon': { size: 1024, share: 0.46, ink: WHITE },
  'monochrome-icon': { size: 1024, share: 0.46, ink: WHITE, trackOpacity: 0 },
  'notification-icon': { size: 96, share: 0.9, ink: WHITE, trackOpacity: 0 },
  favicon: { size: 96, share: 0.76, ink: WHITE, ground: ACCENT, corner: 22 },
  splash: { size: 1024, share: 0.8, ink: ACCENT, trackOpacity: 0.16 },
  'splash-dark': { size: 1024, share: 0.8, ink: ACCENT_ON_DARK },
};

const svg = ({ size, share, ink, ground = 'none', corner = 0, trackOpacity = 0.28 }) => `
  <svg width="${size}" height="${size}" viewBox="-50 -50 100 100" style="position:fixed;inset:0">
    <rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${ground}"/>
    <g transform="scale(${share})">${mark(ink, trackOpacity)}</g>
  </svg>`;

// Without one on the PATH, Playwright uses its own.
const executablePath = process.env.PATH.split(path.delimiter)
  .map((folder) => path.join(folder, 'chromium'))
  .find(existsSync);

const browser = await chromium.launch({ executablePath });
const page = await browser.newPage();
for (const [name, picture] of Object.entries(PICTURES)) {
  await page.setViewportSize({ width: picture.size, height: picture.size });
  await page.setContent(svg(picture));
  const file = new URL(`../assets/branding/${name}.png`, import.meta.url);
  await page.screenshot({ path: fileURLToPath(file), omitBackground: true });
}
await browser.close();
