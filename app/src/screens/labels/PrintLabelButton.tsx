import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { Params } from '../../navigation/routes';
import { useNav } from '../../navigation/useNav';

export function PrintLabelButton(params: Params['PrintLabel']): ReactElement {
  const nav = useNav();
  return (
    <Button label="Print QR label" icon="qr-code-2" variant="outline" onPress={() => nav.go('PrintLabel', params)} />
  );
}
