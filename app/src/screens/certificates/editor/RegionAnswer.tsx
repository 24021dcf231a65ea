import { regionInDoubt } from '@hvac/core/certificates/sections/visit';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useDraft, useEditor } from './context';

/** Asked at submit, because the region decides the legal dates that the certificate prints. */
export function RegionAnswer(): ReactElement | null {
  const { change } = useEditor();
  if (!regionInDoubt(useDraft().site)) return null;
  const onPress = (): Promise<void> | undefined =>
    change((draft) => ({ ...draft, site: { ...draft.site, region: 'NI' } }));
  return (
    <Notice tone="warning" title="Is this site in Northern Ireland?" action={{ label: 'Yes, use its rules', onPress }}>
      {
        "Its address says so, but the certificate follows Great Britain's F-Gas rules. Leak checks can fall due sooner there."
      }
    </Notice>
  );
}
