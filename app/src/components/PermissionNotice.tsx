import type { ReactElement } from 'react';
import { openPermissionSettings } from '../platform/settings';
import { choose } from '../store/feedback';
import { Notice } from './Notice';

interface Props {
  /** As it reads in a sentence: "the camera". */
  needs: string;
  title: string;
  children: string;
}

/** Says what a refused permission stops, with a link to where it is granted. */
export function PermissionNotice({ needs, title, children }: Props): ReactElement {
  async function open(): Promise<void> {
    if (await openPermissionSettings()) return;
    const message = `Select the icon beside this page's address, open the site's settings and allow ${needs}.`;
    await choose({ title: `Allow ${needs}`, message, answers: [], cancelLabel: 'OK' });
  }
  return (
    <Notice tone="warning" title={title} action={{ label: 'Open settings', onPress: open }}>
      {children}
    </Notice>
  );
}
