import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PNG } from 'pngjs';
import { launchOptions } from './browser';

const feed = join(tmpdir(), `hvac-camera-${process.pid}.y4m`);
const [WIDTH, HEIGHT] = [1280, 960];
// Without the file Chromium has no camera at all, not even one to refuse.
writeFeed(Buffer.alloc(WIDTH * HEIGHT));
process.on('exit', () => rmSync(feed, { force: true }));

/** For `test.use`. Chromium reads the file each time that a page opens the camera. */
export const withCameraFeed = {
  launchOptions: { ...launchOptions, args: [...launchOptions.args, `--use-file-for-fake-video-capture=${feed}`] },
};

/** A picture of a page, as a camera held at an angle and a little out of focus would take it. */
export async function photograph(page, html, { tilt = 0, blur = 0, zoom = 1, dim = 1 } = {}) {
  await page.setViewportSize({ width: WIDTH, height: HEIGHT });
  await page.setContent(html);
  await page.addStyleTag({
    content: `html { height: 100%; display: grid; place-content: center; overflow: hidden; background: #9a9a94 }
      body { zoom: ${zoom}; transform: perspective(2600px) rotateY(${tilt}deg) rotate(${tilt}deg); filter: blur(${blur / zoom}px) brightness(${dim}) }`,
  });
  return page.screenshot();
}

export function showToCamera(png) {
  const { data } = PNG.sync.read(png);
  writeFeed(Buffer.alloc(WIDTH * HEIGHT).map((_, at) => data[at * 4 + 1]));
}

function writeFeed(luma) {
  const head = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(feed, Buffer.concat([head, luma, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]));
}

/** A data plate: a maker's name over rows of label and value. */
export function plateHtml(maker, rows, { dark = false, ruled = false, font = 'sans-serif' } = {}) {
  const [ink, ground] = dark ? ['#eee', '#23262b'] : ['#16181c', '#dcdee0'];
  const cell = `padding: 9px 22px; border: ${ruled ? `2px solid ${ink}` : 0}`;
  const lines = rows.map((row) => `<tr>${row.map((text) => `<td style="${cell}">${text}</td>`).join('')}</tr>`);
  return `<body style="margin: 0; padding: 36px; border-radius: 16px; background: ${ground}; color: ${ink}; font: 34px ${font}">
    <h1 style="margin: 0 22px 14px; font-size: 56px">${maker}</h1>
    <table style="border-collapse: collapse; font: inherit; color: inherit">${lines.join('')}</table></body>`;
}
