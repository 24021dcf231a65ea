import { openSystemSettings } from '../platform/settings';
import { choose } from './feedback';

/** Leads to where a refused permission can be given after all. `needs` reads as in a sentence: "the camera". */
export async function openSettings(needs: string): Promise<void> {
  if (await openSystemSettings()) return;
  const message = `Select the icon beside this page's address, open the site's settings and allow ${needs}.`;
  await choose({ title: `Allow ${needs}`, message, answers: [], cancelLabel: 'OK' });
}
