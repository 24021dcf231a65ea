import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { deferred } from '../../components/deferred';
import { onDemand } from '../../onDemand';
import type { ScannedPlate } from './PlateForm';

const loadPlateScan = onDemand(() => import('./PlateScan'));
const PlateScan = deferred(loadPlateScan, (code) => code.default);

/** Opens the scan over the screen, and hands back what the user confirmed. */
export function PlateScanButton({ onScanned }: { onScanned: (plate: ScannedPlate) => unknown }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="outline" icon="document-scanner" label="Scan plate" onPress={() => setOpen(true)} />
      {open && <PlateScan onScanned={onScanned} onClose={() => setOpen(false)} />}
    </>
  );
}
