import { kgText } from '@hvac/core/certificates/fgas/format';
import { localDate } from '@hvac/core/dates/dates';
import type { Id, IsoDate } from '@hvac/core/records/common';
import type { Cylinder } from '@hvac/core/stock/records';
import { CYLINDER_USES, MIXED_GAS } from '@hvac/core/stock/labels';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { DateField } from '../../components/DateField';
import { FormChoice } from '../../components/FormChoice';
import { FormSheet } from '../../components/FormSheet';
import { FormText } from '../../components/FormText';
import { required } from '../../components/fieldRules';
import { Checkbox } from '../../components/Toggle';
import { getClient } from '../../store/client';
import {
  addCylinder,
  believes,
  editCylinder,
  isCylinderNumberTaken,
  type CylinderDetail,
} from '../../store/stock/stock';
import { DeliveryFields } from './DeliveryFields';
import { figure, gramsOf, optionalFigure } from './figures';
import { Folded } from './Folded';
import { RefrigerantField } from './RefrigerantField';
import { VanField } from './VanField';

const USES = Object.entries(CYLINDER_USES).map(([value, label]) => ({ value, label }));

function NumberField({ id = null, saved }: { id?: Id | null; saved?: string }): ReactElement {
  const rules = {
    validate: {
      given: required('Enter the number on the cylinder.').validate,
      unique: async (text: string) =>
        text === saved ||
        !(await isCylinderNumberTaken(text, id)) ||
        'A cylinder with this number is in stock already.',
    },
  };
  return <FormText name="cylinderNo" label="Cylinder number" entry="code" maxLength={60} rules={rules} />;
}

/** Only a recovery cylinder can be for any gas. */
function GasFields(): ReactElement {
  const { setValue } = useFormContext();
  const [use, gas] = useWatch({ name: ['use', 'gas'] });
  const mixed = gas === MIXED_GAS;
  const setMixed = (on: boolean): void => setValue('gas', on ? MIXED_GAS : '', { shouldDirty: true });
  return (
    <>
      {!mixed && <FormChoice name="use" label="Kind" options={USES} />}
      {!mixed && <RefrigerantField name="gas" />}
      {use === 'recovery' && <Checkbox label="For mixed or unknown gas" value={mixed} onChange={setMixed} />}
    </>
  );
}

function ContentsField(): ReactElement {
  const [use, receivedOn] = useWatch({ name: ['use', 'receivedOn'] });
  const recovery = use === 'recovery';
  return (
    <FormText
      name="kg"
      label={receivedOn ? 'Gas in it when received (kg)' : 'Gas in it now (kg)'}
      entry="decimal"
      hint={recovery ? 'Leave blank if it is empty.' : 'The gas alone, without the cylinder’s own weight.'}
      rules={recovery ? optionalFigure('kg') : figure('kg')}
    />
  );
}

function ReceivedField(): ReactElement {
  const validate = (date: IsoDate | null): true | string =>
    !date || date <= localDate(getClient().clock.now()) || 'That day has not come yet.';
  const { field, fieldState } = useController({ name: 'receivedOn', rules: { validate } });
  const { value, onChange } = field;
  return <DateField label="Received" value={value} onChange={onChange} error={fieldState.error?.message} clearable />;
}

function MoreFields(): ReactElement {
  return (
    <Folded label="Maximum weight and delivery">
      <FormText
        name="maxKg"
        label="Maximum weight of gas (kg)"
        entry="decimal"
        hint="For a recovery cylinder, its safe fill."
        rules={optionalFigure('kg')}
      />
      <ReceivedField />
      <DeliveryFields />
    </Folded>
  );
}

interface NewProps {
  start: Pick<Cylinder, 'memberId' | 'gas' | 'use'>;
  onAdded?(cylinder: { id: Id; cylinderNo: string }): void;
  onClose(): void;
}

export function NewCylinderForm({ start, onAdded, onClose }: NewProps): ReactElement {
  const values = { ...start, cylinderNo: '', kg: '', maxKg: '', receivedOn: null, supplier: '', deliveryNote: '' };
  async function save(_: unknown, { kg, maxKg, ...fields }: typeof values): Promise<false | void> {
    const [cylinder, grams] = [{ ...fields, maxGrams: gramsOf(maxKg) || null }, gramsOf(kg) ?? 0];
    if (!(await believes({ ...cylinder, grams: 0 }, { kind: 'received', grams }))) return false;
    const id = await addCylinder(cylinder, grams);
    onAdded?.({ ...cylinder, id });
  }
  return (
    <FormSheet title="Add cylinder" values={values} onSave={save} onClose={onClose}>
      <GasFields />
      <NumberField />
      <ContentsField />
      <MoreFields />
    </FormSheet>
  );
}

export function EditCylinderForm({ cylinder, onClose }: { cylinder: CylinderDetail; onClose(): void }): ReactElement {
  const { id, memberId, gas, cylinderNo, use, maxGrams, receivedOn, supplier, deliveryNote } = cylinder;
  const maxKg = maxGrams === null ? '' : kgText(maxGrams);
  return (
    <FormSheet
      title="Edit cylinder"
      values={{ memberId, gas, cylinderNo, use, maxKg, receivedOn, supplier, deliveryNote }}
      onSave={({ maxKg: typed, ...changed }) =>
        editCylinder(id, typed === undefined ? changed : { ...changed, maxGrams: gramsOf(typed) || null })
      }
      onClose={onClose}
    >
      {/* Once gas has moved, what the cylinder holds and what it is for are part of the record. */}
      {!cylinder.used && <GasFields />}
      <NumberField id={id} saved={cylinderNo} />
      <VanField />
      <MoreFields />
    </FormSheet>
  );
}
