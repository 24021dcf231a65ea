import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useNav } from '../../navigation/useNav';
import type { ScanParams } from './routes';

export function PrintLabelButton(params: ScanParams['PrintLabel']): ReactElement {
  const nav = useNav();
  return (
    <Button label="Print QR label" icon="qr-code-2" variant="outline" onPress={() => nav.go('PrintLabel', params)} />
  );
}
