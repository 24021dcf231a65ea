import type { ReactElement } from 'react';
import { CustomerMatches, SiteChoice } from './CustomerHelpers';
import type { Entry } from './entries';
import { NextService } from './FinishHelpers';
import { LeakCheckDue } from './LeakCheckDue';
import { CylinderChoice, PartFromStock } from './StockHelpers';
import { CommonGases, KnownModels, SerialMatches } from './UnitHelpers';

/** A field's control, together with whatever fills it from the company's own records. */
export function helperFor({ field, error }: Entry, control: ReactElement): ReactElement {
  const [root, lineId = '', leaf] = field.path.split('.');
  if (root === 'gasLines' && leaf === 'cylinderNo') return <CylinderChoice lineId={lineId}>{control}</CylinderChoice>;
  if (root === 'parts' && leaf === 'description') return <PartFromStock lineId={lineId}>{control}</PartFromStock>;
  if (root === 'nextServiceDate') return <NextService error={error} />;
  const Beneath = BENEATH[field.path];
  return (
    <>
      {field.path === 'site.address' && <SiteChoice />}
      {control}
      {Beneath && <Beneath />}
    </>
  );
}

const BENEATH: Record<string, () => ReactElement | null> = {
  'customer.name': CustomerMatches,
  'equipment.model': KnownModels,
  'equipment.serial': SerialMatches,
  'equipment.refrigerant': CommonGases,
  'leakCheck.result': LeakCheckDue,
};
