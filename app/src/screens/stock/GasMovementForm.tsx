import { kgText } from '@hvac/core/certificates/fgas/format';
import type { GasMovement } from '@hvac/core/stock/records';
import { overdrawMessage } from '@hvac/core/stock/gasLines';
import type { ReactElement } from 'react';
import { FormSheet } from '../../components/FormSheet';
import { FormText } from '../../components/FormText';
import { Text } from '../../components/Text';
import type { CylinderRow } from '../../data/stock/ledger';
import { moveGas } from '../../store/stock/stock';
import { figure, gramsOf, toGrams } from './figures';

type Kind = GasMovement['kind'];

const NOT_ON_A_CERTIFICATE = 'Only for gas that is not on a certificate. Gas on a certificate is counted already.';

export const GAS_ACTIONS: Record<Kind, { title: string; field: string; about: string }> = {
  weighed: {
    title: 'Weigh in',
    field: 'Gas in it now (kg)',
    about:
      'Enter the gas alone, without the cylinder’s own weight. It replaces the balance, and includes everything entered so far.',
  },
  added: { title: 'Use gas', field: 'Added to a system (kg)', about: NOT_ON_A_CERTIFICATE },
  recovered: { title: 'Recover gas', field: 'Recovered (kg)', about: NOT_ON_A_CERTIFICATE },
  received: { title: 'Refill', field: 'Received (kg)', about: 'Gas from the supplier, in this same cylinder.' },
  returned: {
    title: 'Return',
    field: 'Gas going back (kg)',
    about: 'The cylinder leaves the van. Its statement is kept.',
  },
};

interface Props {
  cylinder: CylinderRow;
  kind: Kind;
  onClose(): void;
}

export function GasMovementForm({ cylinder, kind, onClose }: Props): ReactElement {
  const { title, field, about } = GAS_ACTIONS[kind];
  const returning = kind === 'returned';

  function problemWith(kg: number): string | null {
    if (kind === 'weighed' || returning) return null;
    if (toGrams(kg) === 0) return 'Enter a weight above zero';
    return kind === 'added' && toGrams(kg) > cylinder.grams
      ? overdrawMessage(cylinder.grams, cylinder.cylinderNo)
      : null;
  }

  function needsNote(text: string, values: Record<string, string>): true | string {
    const waste = cylinder.use === 'recovery' && Boolean(gramsOf(values.kg ?? ''));
    return !waste || text.trim() !== '' || 'Recovered gas travels with a consignment note. Enter its number.';
  }

  return (
    <FormSheet
      title={title}
      values={{ kg: returning ? kgText(Math.max(0, cylinder.grams)) : '', consignmentNote: '', note: '' }}
      onSave={(_, { kg, ...notes }) => moveGas(cylinder.id, { kind, grams: gramsOf(kg) ?? 0, ...notes })}
      onClose={onClose}
    >
      <Text variant="muted">{about}</Text>
      <FormText name="kg" label={field} entry="decimal" rules={figure('kg', problemWith)} />
      {returning && (
        <FormText
          name="consignmentNote"
          label="Consignment note number"
          entry="code"
          maxLength={60}
          rules={{ validate: needsNote }}
        />
      )}
      <FormText name="note" label={returning ? 'Returned to' : 'Note'} maxLength={200} />
    </FormSheet>
  );
}
