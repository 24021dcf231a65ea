import { routeNames } from '../app/src/navigation/routes';
import { nodeDevice } from '../app/test/support/nodeDevice';
import { launchDemo, planTour } from '../app/test/support/tour';
import { root } from '../scripts/run';
import { recover } from './support/account';
import { expectAccessible, goTo } from './support/actions';
import { expect, test } from './support/test';

const WINDOWS = [
  { viewport: { width: 360, height: 640 }, colorScheme: 'light' },
  { viewport: { width: 390, height: 844 }, colorScheme: 'dark' },
  { viewport: { width: 1280, height: 800 }, colorScheme: 'light' },
] as const;

/** Text under 12 px, and targets under 48 px. */
function tooSmall() {
  const shown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const targets = [
    ...document.querySelectorAll(
      'button, input, textarea, select, [role=button], [role=radio], [role=tab], [role=switch], [role=checkbox]',
    ),
  ]
    .filter(shown)
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 48);
  const texts = [...document.querySelectorAll('[dir=auto]')]
    .filter(shown)
    .filter((element) => parseFloat(getComputedStyle(element).fontSize) < 12);
  return [...targets, ...texts].map((element) => element.ariaLabel ?? element.textContent);
}

for (const options of WINDOWS) {
  const name = `${options.viewport.width}-${options.colorScheme}`;

  // With SCREENSHOTS set to a folder, it also keeps a picture of each screen there.
  test(`every screen of the sample company opens and is accessible at ${name} @long`, async ({ newDevice }) => {
    test.slow();
    const demo = await launchDemo(root);
    try {
      const { params } = await planTour(demo, nodeDevice());
      const page = await newDevice({ ...options, baseURL: demo.url });
      await recover(page, demo);
      for (const route of routeNames) {
        await test.step(route, async () => {
          await goTo(page, route, params[route]);
          await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
          await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
          await expect(page.getByText(/Something went wrong|Couldn't load|isn't here/)).toHaveCount(0);
          await expectAccessible(page, route);
          expect.soft(await page.evaluate(tooSmall), route).toEqual([]);
          if (process.env.SCREENSHOTS)
            await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}/${route}.png` });
        });
      }
      await page.context().close();
    } finally {
      demo.stop();
    }
  });
}
