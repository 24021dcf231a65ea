import type { Certificate } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import { useRef, useState, type ReactElement } from 'react';
import { ReadOnlyNotice } from '../../../components/ReadOnlyNotice';
import { Screen } from '../../../components/Screen';
import { EmptyState, Loaded } from '../../../components/States';
import { useNav, useParams } from '../../../navigation/useNav';
import { mayMove } from '../../../store/certificates/commands';
import { useDraftForm, useOpenedCertificate } from '../../../store/certificates/draft';
import { toast } from '../../../store/feedback';
import { useReadOnly } from '../../../store/team/readOnly';
import { EditorContext } from './context';
import { DraftEditor } from './DraftEditor';
import { Focus } from './focus';

interface Props {
  id: Id;
  opened: Certificate;
  /** Another device has submitted or discarded it. */
  onClosed(): void;
}

function OpenDraft({ id, opened, onClosed }: Props): ReactElement {
  const nav = useNav();
  const told = useRef(false);
  const { editing, ...draft } = useDraftForm(id, opened, {
    replaced(certificate) {
      if (certificate?.status !== 'draft') return onClosed();
      // A colleague's typing arrives every few seconds.
      if (!told.current) toast('This draft is being changed on another device too. Those changes appear here.', 'info');
      told.current = true;
    },
    conflict(outcome) {
      if ('missed' in outcome)
        return toast('Your last changes missed its submission, and are under Needs attention.', 'warning');
      toast('This draft was discarded on another device. Your changes are in this copy.', 'warning');
      nav.replace('Editor', { id: outcome.movedTo });
    },
  });
  const [editor] = useState(() => ({ ...editing, focus: new Focus() }));
  return (
    <EditorContext value={editor}>
      <DraftEditor {...draft} />
    </EditorContext>
  );
}

export default function EditorScreen(): ReactElement {
  const nav = useNav();
  const { id } = useParams('Editor');
  const live = useOpenedCertificate(id);
  const readOnly = useReadOnly();
  if (live.data?.status === 'draft' && mayMove(live.data, 'draft') && !readOnly) {
    return <OpenDraft key={id} id={id} opened={live.data} onClosed={live.reload} />;
  }
  const action = { label: 'Open the certificate', onPress: () => nav.backTo('CertificateDetail', { id }) };
  return (
    <Screen title="Certificate">
      <ReadOnlyNotice />
      <Loaded live={live} what="draft">
        {({ status }) => (
          <EmptyState
            icon="lock"
            title="This can't be edited here"
            message={status === 'draft' ? 'You can still read it.' : 'It has been submitted, so it is locked.'}
            action={action}
          />
        )}
      </Loaded>
    </Screen>
  );
}
