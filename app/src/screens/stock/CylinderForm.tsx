import { refrigerantName } from '@hvac/core/certificates/fgas/refrigerants';
import type { Id } from '@hvac/core/records/common';
import type { Cylinder } from '@hvac/core/stock/records';
import { CYLINDER_USES } from '@hvac/core/stock/labels';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChoice } from '../../components/FormChoice';
import { FormSheet } from '../../components/FormSheet';
import { FormText } from '../../components/FormText';
import { required } from '../../components/fieldRules';
import { addCylinder, editCylinder, isCylinderNumberTaken } from '../../store/stock/stock';
import { figure, gramsOf, optionalFigure } from './figures';
import { RefrigerantField } from './RefrigerantField';
import { VanField } from './VanField';

const USES = Object.entries(CYLINDER_USES).map(([value, label]) => ({ value, label }));

function NumberField({ id = null }: { id?: Id | null }): ReactElement {
  const rules = {
    validate: {
      given: required('Enter the number on the cylinder.').validate,
      unique: async (text: string) =>
        !(await isCylinderNumberTaken(text, id)) || 'A cylinder with this number is in stock already.',
    },
  };
  return <FormText name="cylinderNo" label="Cylinder number" entry="code" maxLength={60} rules={rules} />;
}

function ContentsField(): ReactElement {
  const recovery = useWatch({ name: 'use' }) === 'recovery';
  return (
    <FormText
      name="kg"
      label="Gas in it now (kg)"
      entry="decimal"
      hint={recovery ? 'Leave blank if it is empty.' : 'The gas alone, without the cylinder’s own weight.'}
      rules={recovery ? optionalFigure('kg') : figure('kg')}
    />
  );
}

interface NewProps {
  start: Omit<Cylinder, 'cylinderNo'>;
  onAdded?(cylinder: Cylinder & { id: Id }): void;
  onClose(): void;
}

export function NewCylinderForm({ start, onAdded, onClose }: NewProps): ReactElement {
  async function save(_: unknown, { kg, ...cylinder }: Cylinder & { kg: string }): Promise<void> {
    const id = await addCylinder(cylinder, gramsOf(kg) ?? 0);
    onAdded?.({ ...cylinder, id });
  }
  return (
    <FormSheet title="Add cylinder" values={{ ...start, cylinderNo: '', kg: '' }} onSave={save} onClose={onClose}>
      <FormChoice name="use" label="Kind" options={USES} />
      <RefrigerantField name="gas" />
      <NumberField />
      <ContentsField />
    </FormSheet>
  );
}

interface EditProps {
  cylinder: Cylinder & { id: Id };
  /** Once gas has moved, what the cylinder holds and what it is for are part of the record. */
  used: boolean;
  onClose(): void;
}

export function EditCylinderForm({ cylinder, used, onClose }: EditProps): ReactElement {
  const { id, memberId, gas, cylinderNo, use } = cylinder;
  const save = (changed: Partial<Cylinder>): Promise<void> =>
    editCylinder(id, changed.gas ? { ...changed, gas: refrigerantName(changed.gas) } : changed);
  return (
    <FormSheet title="Edit cylinder" values={{ memberId, gas, cylinderNo, use }} onSave={save} onClose={onClose}>
      {!used && <FormChoice name="use" label="Kind" options={USES} />}
      {!used && <RefrigerantField name="gas" />}
      <NumberField id={id} />
      <VanField />
    </FormSheet>
  );
}
