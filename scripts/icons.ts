/** Draws the app's icons. Run it with `npx tsx scripts/icons.ts` after changing the mark. */
import { chromium } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './run';
import { chromiumPath } from './tools';

const [NAVY, ORANGE, WHITE] = ['#0B1E3F', '#FF6B00', '#FFFFFF'];

/** A snowflake round a ticked seal. */
function mark(scale: number, ground: string, seal: string = ORANGE): string {
  const arms = [0, 60, 120, 180, 240, 300].map(
    (turn) => `<path transform="rotate(${turn})" d="M0-24V-46M-9-40 0-32 9-40"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100"><rect x="-50" y="-50" width="100" height="100" fill="${ground}"/><g transform="scale(${scale})" fill="none" stroke="${WHITE}" stroke-width="5" stroke-linecap="round" stroke-linejoin="round">${arms.join('')}<g stroke="${seal}"><circle r="17"/><path d="M-7.500 0.500-2 6 8-5"/></g></g></svg>`;
}

const pictures: [path: string, side: number, svg: string][] = [
  ['app/assets/icon.png', 1024, mark(0.76, NAVY)],
  ['app/assets/mark.png', 1024, mark(0.56, 'none')],
  ['app/assets/mark-white.png', 432, mark(0.56, 'none', WHITE)],
  ['app/assets/notification.png', 96, mark(0.95, 'none', WHITE)],
  ['app/public/icon-192.png', 192, mark(0.76, NAVY)],
  ['app/public/icon-512.png', 512, mark(0.76, NAVY)],
];

const browser = await chromium.launch({ executablePath: chromiumPath() });
for (const [path, side, svg] of pictures) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(`<body style="margin:0">${svg}`);
  await page.screenshot({ path: join(root, path), omitBackground: true });
}
await browser.close();
writeFileSync(join(root, 'app/public/icon.svg'), mark(0.92, NAVY));
