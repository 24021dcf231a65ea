import type { ReactElement } from 'react';
import { openSettings } from '../store/permissions';
import { Notice } from './Notice';

interface Props {
  /** As it reads in a sentence: "the camera". */
  needs: string;
  title: string;
  children: string;
}

/** Says what a refused permission stops, with a link to where it is granted. */
export function PermissionNotice({ needs, title, children }: Props): ReactElement {
  return (
    <Notice tone="warning" title={title} action={{ label: 'Open settings', onPress: () => openSettings(needs) }}>
      {children}
    </Notice>
  );
}
