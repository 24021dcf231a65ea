import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QrScanner } from '../../components/QrScanner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/useNav';
import { showError } from '../../store/feedback';
import { lookUpLabel, type ScanMiss } from '../../store/labels/scanned';
import { useIsMounted } from './useIsMounted';

const ELSEWHERE = 'Unit not in your company';

const MISSES: Record<ScanMiss, { title: string; children: string }> = {
  elsewhere: { title: ELSEWHERE, children: 'Another company printed this label, or its unit has been deleted.' },
  unchecked: {
    title: ELSEWHERE,
    children:
      "The server couldn't be reached. If a colleague has just added this unit, scan it again once you have signal.",
  },
  foreign: { title: ELSEWHERE, children: "That QR code isn't one of this app's unit labels." },
  newer: { title: 'Update the app', children: 'A newer version printed this label.' },
};

export default function ScanQrScreen(): ReactElement {
  const nav = useNav();
  const focused = useIsFocused();
  const isMounted = useIsMounted();
  const [state, setState] = useState<ScanMiss | 'looking' | null>(null);

  async function open(text: string): Promise<void> {
    setState('looking');
    try {
      const found = await lookUpLabel(text);
      if ('miss' in found) setState(found.miss);
      else if (isMounted()) nav.replace('Unit', { id: found.unitId });
    } catch (error) {
      setState(null);
      showError(error);
    }
  }

  return (
    <Screen title="Scan QR">
      {focused && <QrScanner onScan={open} paused={state === 'looking'} />}
      {state && state !== 'looking' ? (
        <Notice tone="danger" {...MISSES[state]} />
      ) : (
        <Text variant="muted" centre aria-live="polite">
          {state ? 'Looking for this unit…' : "A unit's label opens its certificates and service history."}
        </Text>
      )}
      <Button variant="outline" icon="search" label="Search by serial instead" onPress={() => nav.go('Customers')} />
    </Screen>
  );
}
