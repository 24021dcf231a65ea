import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import jpeg from 'jpeg-js';
import { readFile } from 'node:fs/promises';
import { pathOf } from '../../app/src/navigation/paths';

// Screens beneath the current one stay in the page. Roles skip them, and text and labels do not, hence these two.
export const text = (page, words) => page.getByText(words).filter({ visible: true }).first();
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last();

export const button = (page, name) => page.getByRole('button', { name, exact: true }).last();
export const tap = (page, name) => button(page, name).click();

export function openTab(page, name) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export async function openMore(page, row) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: row }).click();
}

/** Opens a screen by its route name, as the browser's Back and Forward do, which is quicker than loading the app again. */
export function goTo(page, route, params = {}) {
  const query = `${new URLSearchParams(params)}`;
  return page.evaluate(
    (path) => {
      history.pushState(null, '', path);
      dispatchEvent(new PopStateEvent('popstate'));
      return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    },
    `/${pathOf(route)}${query && `?${query}`}`,
  );
}

export function synced(page) {
  return expect(page.getByTestId('sync-status').filter({ visible: true }).first()).toHaveText('Synced');
}

/** Lets the service worker start, and waits until it holds the whole app. Call it before going offline or stopping the server. */
export function readyForOffline(page) {
  return page.waitForFunction(() => {
    window.releaseServiceWorker?.();
    return navigator.serviceWorker.controller !== null;
  });
}

/** A small JPEG whose colour follows `seed`, ready for `chooseFiles`. */
export function picture(seed = 0, width = 320, height = 240) {
  const data = Buffer.alloc(width * height * 4);
  for (let at = 0; at < width * height; at++) {
    data.set([(seed * 70 + 40) % 256, ((at % width) / width) * 255, (at / width / height) * 255, 255], at * 4);
  }
  return { name: `photo-${seed}.jpg`, mimeType: 'image/jpeg', buffer: jpeg.encode({ data, width, height }, 80).data };
}

export async function chooseFiles(page, buttonName, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, buttonName)]);
  await chooser.setFiles(files);
}

export async function download(page, buttonName) {
  const [file] = await Promise.all([page.waitForEvent('download', { timeout: 60_000 }), tap(page, buttonName)]);
  const path = await file.path();
  return { name: file.suggestedFilename(), path, bytes: await readFile(path) };
}

/** Signs in the `SignatureField` with that label. */
export async function sign(page, label, printedName?) {
  await page.getByRole('button', { name: `${label}:` }).click();
  if (printedName) await field(page, 'Printed name').fill(printedName);
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover();
  const { x, y } = await pad.boundingBox();
  await page.mouse.move(x + 40, y + 110);
  await page.mouse.down();
  for (const [across, down] of [
    [70, 40],
    [85, 120],
    [125, 65],
    [150, 105],
    [240, 70],
  ])
    await page.mouse.move(x + across, y + down);
  await page.mouse.up();
  await tap(page, 'Save signature');
  await expect(pad).toBeHidden();
}

export async function expectAccessible(page, screen?) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect
    .soft(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
      screen,
    )
    .toEqual([]);
}
