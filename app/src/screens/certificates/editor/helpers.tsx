import type { Path } from '@hvac/core/certificates/paths';
import { timedBy } from '@hvac/core/certificates/stages/timers';
import type { ReactElement } from 'react';
import { CustomerMatches, SiteChoice, SiteQuestion } from './CustomerHelpers';
import type { Entry } from './entries';
import { NextService } from './FinishHelpers';
import { NextQuestion } from './Identity';
import { LeakCheckDue } from './LeakCheckDue';
import { KnownModels, KnownRate, ModulesCharge } from './ModelHelpers';
import { CylinderChoice, PartFromStock } from './StockHelpers';
import { TestTimer } from './stages/TestTimer';
import { CommonGases, UnitQuestion } from './UnitHelpers';

/** A field's control, together with whatever fills it from the company's own records. */
export function helperFor({ field, error }: Entry, control: ReactElement): ReactElement {
  const [, lineId = '', runId = ''] = field.path.split('.');
  const is = (path: Path): boolean => field.path === path;
  if (is(`gasLines.${lineId}.cylinderNo`)) return <CylinderChoice lineId={lineId}>{control}</CylinderChoice>;
  if (is(`parts.${lineId}.description`)) return <PartFromStock lineId={lineId}>{control}</PartFromStock>;
  if (is('nextServiceDate')) return <NextService error={error} />;
  const timed = timedBy(field.path);
  const Beneath = BENEATH[field.path];
  return (
    <>
      {is('site.address') && <SiteChoice />}
      {is('engineerSignature') && <NextQuestion />}
      {control}
      {timed && <TestTimer at={timed} />}
      {is(`pipework.runs.${runId}.gramsPerMetre`) && <KnownRate runId={runId} />}
      {Beneath && <Beneath />}
    </>
  );
}

const BENEATH: Partial<Record<Path, () => ReactElement | null>> = {
  'customer.name': CustomerMatches,
  'site.address': SiteQuestion,
  'equipment.model': KnownModels,
  'equipment.serial': UnitQuestion,
  'equipment.refrigerant': CommonGases,
  'equipment.factoryChargeGrams': ModulesCharge,
  'leakCheck.result': LeakCheckDue,
};
