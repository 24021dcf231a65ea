import type { Page } from '@playwright/test';

/**
 * Counts what people do on every page that it watches, from the browser's own events.
 *
 * A tap is any click, and a choice from a drop-down is two: one to open it and one to choose. Putting the cursor in a
 * box is part of typing that field, and no tap, whether a finger or the keyboard's Next key does it. The strokes of a
 * signature are not taps either.
 */
export function effortCounter() {
  const effort = { taps: [] as string[], typed: [] as string[] };
  async function watch(page: Page) {
    await page.exposeFunction('noteEffort', (kind: keyof typeof effort, name: string) => effort[kind].push(name));
    await page.addInitScript(() => {
      const nameOf = (target) => target.closest('[aria-label]')?.getAttribute('aria-label') ?? target.textContent;
      let last = '';
      addEventListener(
        'click',
        ({ target, isTrusted }) =>
          isTrusted && nameOf(target) !== 'Signature pad' && noteEffort('taps', nameOf(target)),
        true,
      );
      addEventListener(
        'input',
        ({ target }) => {
          const name = nameOf(target);
          if (target instanceof HTMLSelectElement) [name, name].forEach((each) => noteEffort('taps', each));
          else if (name !== last) noteEffort('typed', name);
          last = name;
        },
        true,
      );
    });
  }
  return { effort, watch };
}
