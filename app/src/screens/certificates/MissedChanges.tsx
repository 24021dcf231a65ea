import { describeOffer } from '@hvac/core/certificates/offerText';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { Inset, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/useNav';
import { dismissItem } from '../../store/attention';
import { takeUpMissed, type Missed } from '../../store/certificates/conflicts';
import { confirm } from '../../store/feedback';
import { useRecord } from '../../store/live';

const DISMISS = {
  title: 'Dismiss these changes?',
  message: 'They will not be offered again.',
  label: 'Dismiss changes',
  danger: true,
};

/** Edits that a submission overtook, and the way to get them onto the certificate. */
export function MissedChanges({ item }: { item: Missed }): ReactElement {
  const nav = useNav();
  const stored = useRecord('certificate', item.recordId).data;
  const changes = stored ? item.offers.map((offer) => describeOffer(stored.body, offer)) : [];
  const waiting = stored && !stored.issue && ['pending', 'issued'].includes(stored.body.status);
  const dismiss = async (): Promise<unknown> => (await confirm(DISMISS)) && dismissItem(item);
  const takeUp = async (): Promise<void> => nav.go('Editor', { id: await takeUpMissed(item) });
  return (
    <>
      <Inset>
        <Facts facts={changes.map(({ name, text }) => [name, text])} />
      </Inset>
      {waiting && (
        <Text variant="muted">You can use them if it is sent back, or correct it once it has its number.</Text>
      )}
      <Row>
        <Button grow variant="outline" label="Dismiss" onPress={dismiss} />
        {stored && !waiting && <Button grow label={stored.issue ? 'Correct it' : 'Edit it'} onPress={takeUp} />}
      </Row>
    </>
  );
}
