import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { confirm } from '../store/feedback';
import { Button } from './Button';
import { changedAndAll } from './formValues';
import { Sheet } from './Sheet';

interface Props<Values> {
  title: string;
  saveLabel?: string;
  values: Values;
  /** As for `FormScreen`. What it throws is shown, and the sheet stays open, as it does for `false`. */
  onSave(changed: Partial<Values>, all: Values): Promise<unknown>;
  onClose(): void;
  /** Fields that read `useFormContext`. */
  children: ReactNode;
}

/** A short form over the screen, with a Save button and a question before unsaved changes are lost. */
export function FormSheet<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { title, saveLabel = 'Save', values, onSave, onClose, children } = props;
  const form = useForm<Values>({ defaultValues: values as DefaultValues<Values> });
  const { isDirty, dirtyFields } = form.formState;

  async function save(entered: Values): Promise<void> {
    if ((await onSave(...changedAndAll(entered, dirtyFields))) !== false) onClose();
  }

  async function close(): Promise<void> {
    const question = { title: 'Discard your changes?', label: 'Discard', cancelLabel: 'Keep editing', danger: true };
    if (!isDirty || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={close}
      footer={<Button variant="accent" label={saveLabel} onPress={form.handleSubmit(save)} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
