import { choose } from '../store/feedback';
import type * as Phone from './settings';

// No page can open a browser's settings, so this says where they are.
export const openSettings: typeof Phone.openSettings = async (needs) => {
  const message = `Select the icon beside this page's address, open the site's settings and allow ${needs}.`;
  await choose({ title: `Allow ${needs}`, message, answers: [], cancelLabel: 'OK' });
};
