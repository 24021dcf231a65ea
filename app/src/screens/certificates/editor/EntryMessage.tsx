import { useEffect, useState, type ReactElement } from 'react';
import { FieldMessage } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { tones } from '../../../constants/theme';
import type { Entry } from './entries';

const SETTLE_MS = 600;

/** "4" is an odd pressure only until it becomes "41.5", so nothing is said of a value until it has stood a moment. */
export function useSettled<E extends Entry>(entry: E): E {
  const { value, error, question } = entry;
  const [settled, setSettled] = useState(value);
  const complaint = Boolean(error ?? question);
  useEffect(() => {
    if (!complaint) return;
    const timer = setTimeout(() => setSettled(value), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [value, complaint]);
  return settled === value ? entry : { ...entry, error: undefined, question: undefined };
}

export function Question({ children }: { children: string }): ReactElement {
  return (
    <Row gap="xs" role="status">
      <Icon name="help" size={18} colour={tones.warning.text} />
      <Text variant="label" colour={tones.warning.text}>
        {children}
      </Text>
    </Row>
  );
}

export function EntryMessage({ field, error, question }: Entry): ReactElement {
  return question ? <Question>{question}</Question> : <FieldMessage error={error} hint={field.hint || undefined} />;
}
