import { withPhoto } from '@hvac/core/certificates/size';
import { hasSection, type PlacedSection } from '@hvac/core/certificates/form';
import { isHeld } from '@hvac/core/certificates/stages/held';
import type { Photo } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { Section } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { PhotoGrid } from '../../../components/PhotoGrid';
import { Checklist } from './Checklist';
import { useDraft, useEditor, type Editor } from './context';
import { DraftConcerns } from './DraftConcerns';
import { entriesOf, type StepState } from './entries';
import { IssuedBy, NextService } from './FinishHelpers';
import { GroupView } from './GroupView';
import { ScanPlate, UnitChoice } from './UnitHelpers';
import { PressureRecords } from './stages/PressureRecords';
import { WhoDidTheWork } from './stages/WhoDidTheWork';
import type { Steps } from './useSteps';

function Photos(): ReactElement {
  const { id, change, type } = useEditor();
  const edit = (update: (photos: Photo[]) => Photo[], by: Editor['change'] = change): unknown =>
    by((draft) => ({ ...draft, photos: update(draft.photos) }));
  return (
    <PhotoGrid
      ownerId={id}
      photos={useDraft().photos}
      onAdd={(photo) => edit((photos) => withPhoto(photos, photo))}
      onCaption={(imageId, caption) =>
        edit((photos) => photos.map((photo) => (photo.image.id === imageId ? { ...photo, caption } : photo)), type)
      }
      onRemove={(imageId) => edit((photos) => photos.filter((photo) => photo.image.id !== imageId))}
    />
  );
}

interface Props {
  section: PlacedSection;
  state: StepState;
  onJump: Steps['jump'];
}

export function SectionView({ section, state, onJump }: Props): ReactElement {
  const { key, title, failed, warnings = [] } = section;
  const isSigned = key === 'pressure' && isHeld(state.draft);
  const groups = (isSigned ? [] : section.groups).map((group) => ({
    group: { ...group, fields: undefined },
    entries: entriesOf(group, state),
  }));
  return (
    <>
      {key === 'signatures' && !hasSection(state.draft.type, 'pressure') && <PressureRecords />}
      {key === 'signatures' && <WhoDidTheWork />}
      <Section title={title} aside={failed && key !== 'checklist' && <Badge tone="danger" label="Failed" />}>
        {key === 'outdoor' && <UnitChoice />}
        {key === 'outdoor' && <ScanPlate />}
        {key === 'signatures' && <DraftConcerns onJump={onJump} />}
        {key === 'photos' && <Photos />}
        {key === 'nextService' && state.draft.decommissioned && <NextService />}
        {key === 'checklist' ? (
          <Checklist tasks={groups} />
        ) : (
          groups.map((each) => <GroupView key={each.group.key} {...each} />)
        )}
        {key === 'pressure' && <PressureRecords />}
        {warnings.map((warning) => (
          <Notice key={warning} tone="warning">
            {warning}
          </Notice>
        ))}
      </Section>
      {key === 'nextService' && <IssuedBy />}
    </>
  );
}
