import { kgText } from '@hvac/core/certificates/fgas/format';
import { refrigerantName } from '@hvac/core/certificates/fgas/refrigerants';
import type { Plate } from '@hvac/core/labels/plate/parse';
import type { Photo } from '@hvac/core/records/common';
import type { Equipment } from '@hvac/core/customers/records';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { FormText } from '../../components/FormText';
import { Card } from '../../components/Layout';
import type { ImageBytes } from '../../platform/images';
import { confirm } from '../../store/feedback';
import { keepPlatePhoto } from '../../store/labels/plates';
import { gramsOf, optionalFigure, toGrams } from '../stock/figures';
import { RefrigerantField } from '../stock/RefrigerantField';
import { Lookalikes } from './Lookalikes';

export interface ScannedPlate {
  /** A field that was left blank is left out, so that it clears nothing. */
  fields: Partial<Pick<Equipment, 'manufacturer' | 'model' | 'serial' | 'refrigerant' | 'factoryChargeGrams'>>;
  photo: Photo | null;
}

type Values = Record<'manufacturer' | 'model' | 'serial' | 'refrigerant' | 'charge', string>;

function valuesOf(plate: Plate | null): Values {
  return {
    manufacturer: plate?.manufacturer ?? '',
    model: plate?.model ?? '',
    serial: plate?.serial ?? '',
    refrigerant: plate?.refrigerant ?? '',
    charge: plate?.chargeKg ? kgText(toGrams(plate.chargeKg)) : '',
  };
}

function fieldsOf({ manufacturer, model, serial, refrigerant, charge }: Values): ScannedPlate['fields'] {
  const all = {
    manufacturer: manufacturer.trim(),
    model: model.trim(),
    serial: serial.trim(),
    refrigerant: refrigerantName(refrigerant),
    factoryChargeGrams: gramsOf(charge),
  };
  return Object.fromEntries(Object.entries(all).filter(([, value]) => value !== '' && value !== null));
}

interface PlateEntry {
  form: UseFormReturn<Values>;
  /** Shows a new reading. What the user has typed stays. */
  fill(plate: Plate): void;
  mayDiscard(): Promise<boolean>;
  submit(image: ImageBytes | null, onDone: (plate: ScannedPlate) => Promise<void>): () => Promise<void>;
}

export function usePlateForm(): PlateEntry {
  const form = useForm<Values>({ defaultValues: valuesOf(null) });
  const isTyped = Object.keys(form.formState.dirtyFields).length > 0;
  return {
    form,
    fill: (plate) => form.reset(valuesOf(plate), { keepDirtyValues: true }),
    mayDiscard: async () =>
      !isTyped ||
      confirm({ title: 'Discard what you typed?', label: 'Discard', cancelLabel: 'Keep editing', danger: true }),
    submit: (image, onDone) =>
      form.handleSubmit(async (values) =>
        onDone({ fields: fieldsOf(values), photo: image && (await keepPlatePhoto(image)) }),
      ),
  };
}

export function PlateForm({ form, read }: Pick<PlateEntry, 'form'> & { read: Plate | null }): ReactElement {
  const [model, serial] = useWatch({ control: form.control, name: ['model', 'serial'] });
  return (
    <FormProvider {...form}>
      <Card>
        <FormText name="manufacturer" label="Manufacturer" entry="name" maxLength={80} />
        <FormText name="model" label="Model" entry="code" maxLength={80} />
        {model === read?.model && <Lookalikes code={model} />}
        <FormText name="serial" label="Serial number" entry="code" maxLength={80} />
        {serial === read?.serial && <Lookalikes code={serial} />}
        <RefrigerantField name="refrigerant" optional />
        <FormText name="charge" label="Factory charge (kg)" entry="decimal" rules={optionalFigure('kg')} />
      </Card>
    </FormProvider>
  );
}
