import type { Parsed } from '@hvac/core/account/keys/codes';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FormText } from '../../../components/FormText';
import { QrScanner } from '../../../components/QrScanner';
import { Sheet } from '../../../components/Sheet';

interface Props<T> {
  label: string;
  hint: string;
  submitLabel: string;
  /** Tried at once. */
  given?: string | null;
  parse: (text: string) => Parsed<T>;
  /** What it throws is shown at the field. */
  onSubmit: (value: T) => Promise<unknown>;
}

/** A long code, typed, pasted or scanned. */
export function CodeEntry<T>({ label, hint, submitLabel, given, parse, onSubmit }: Props<T>): ReactElement {
  const { control, handleSubmit, setError, setValue, formState } = useForm({ defaultValues: { code: '' } });
  const [scanning, setScanning] = useState(false);

  const submit = handleSubmit(async ({ code }) => {
    const parsed = parse(code);
    if (parsed.error !== undefined) return setError('code', { message: parsed.error }, { shouldFocus: true });
    await onSubmit(parsed.value).catch(({ message }: Error) => setError('code', { message }));
  });

  function take(text: string): Promise<void> {
    setValue('code', text.slice(text.indexOf('#') + 1));
    return submit();
  }
  const takeGiven = useEffectEvent(take);
  useEffect(() => {
    if (given) void takeGiven(given);
  }, [given]);

  return (
    <>
      <FormText
        control={control}
        name="code"
        label={label}
        hint={hint}
        entry="code"
        autoComplete="off"
        multiline
        blurOnSubmit
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button variant="accent" label={submitLabel} disabled={formState.isSubmitting} onPress={() => submit()} />
      <Button variant="outline" icon="qr-code-scanner" label="Scan its QR code" onPress={() => setScanning(true)} />
      {scanning && (
        <Sheet title="Scan the QR code" onClose={() => setScanning(false)}>
          <QrScanner
            onScan={(text) => {
              setScanning(false);
              return take(text);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
