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

/** Google's G, for its sign-in button: one ring in four arcs, and a bar. */
function googleMark(): string {
  const arcs: [colour: string, from: number, to: number][] = [
    ['#34A853', 46, 155],
    ['#4285F4', 0, 49],
    ['#EA4335', 204, 314],
    ['#FBBC05', 153, 207],
  ];
  const ring = arcs.map(
    ([colour, from, to]) =>
      `<circle r="40" pathLength="360" stroke="${colour}" stroke-dasharray="${to - from} 360" transform="rotate(${from})"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100"><g fill="none" stroke-width="20">${ring.join('')}</g><path fill="#4285F4" d="M0-9H49.200A50 50 0 0 1 49 10H0Z"/></svg>`;
}

const pictures: [path: string, side: number, svg: string][] = [
  ['app/assets/icon.png', 1024, mark(0.76, NAVY)],
  ['app/assets/mark.png', 1024, mark(0.56, 'none')],
  ['app/assets/mark-white.png', 432, mark(0.56, 'none', WHITE)],
  ['app/assets/notification.png', 96, mark(0.95, 'none', WHITE)],
  ['app/assets/google.png', 88, googleMark()],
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
