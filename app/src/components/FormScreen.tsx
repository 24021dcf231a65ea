import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { useNav } from '../navigation/useNav';
import { toast } from '../store/feedback';
import { useReadOnly } from '../store/team/readOnly';
import { Button } from './Button';
import { changedAndAll } from './formValues';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { Screen } from './Screen';

interface Props<Values> {
  title: string;
  values: Values;
  /** Gets every value, and those alone that were changed, with text trimmed. Patch with the changed ones. */
  onSave(changed: Partial<Values>, all: Values): Promise<unknown>;
  /** Fields that read `useFormContext`. */
  children: ReactNode;
}

/** A screen that edits one record, with a Save button and a question before unsaved changes are lost. */
export function FormScreen<Values extends FieldValues>({
  title,
  values,
  onSave,
  children,
}: Props<Values>): ReactElement {
  const nav = useNav();
  const form = useForm<Values>({ defaultValues: values as DefaultValues<Values> });
  const { isDirty, dirtyFields } = form.formState;
  const markSaved = useLeaveGuard(isDirty);

  async function save(entered: Values): Promise<void> {
    await onSave(...changedAndAll(entered, dirtyFields));
    markSaved();
    toast('Saved');
    nav.back();
  }

  const footer = useReadOnly() ? (
    <ReadOnlyNotice />
  ) : (
    <Button variant="accent" label="Save" onPress={form.handleSubmit(save)} />
  );
  return (
    <Screen title={title} footer={footer}>
      <FormProvider {...form}>{children}</FormProvider>
    </Screen>
  );
}
