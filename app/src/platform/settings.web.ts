import { toast } from '../store/feedback';
import type * as Phone from './settings';

export const openSettings: typeof Phone.openSettings = async () => {
  toast(
    "A page can't open the browser's settings. Select the icon beside the address, then allow the permission.",
    'info',
  );
};
