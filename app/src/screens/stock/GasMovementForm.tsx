import { kgText } from '@hvac/core/certificates/fgas/format';
import { isFlow } from '@hvac/core/stock/balances';
import type { GasMovement } from '@hvac/core/stock/records';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateTimeField } from '../../components/DateField';
import { FormSheet } from '../../components/FormSheet';
import { FormText } from '../../components/FormText';
import { Text } from '../../components/Text';
import type { NewGasMovement } from '../../data/stock/commands';
import type { CylinderRow } from '../../data/stock/ledger';
import { believes, gasProblem, moveGas } from '../../store/stock/stock';
import { DeliveryFields } from './DeliveryFields';
import { figure, gramsOf, toGrams } from './figures';
import { Folded } from './Folded';
import { WorkFields } from './WorkFields';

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

type Values = Required<Omit<NewGasMovement, 'kind' | 'grams' | 'work'> & NonNullable<NewGasMovement['work']>> & {
  kg: string;
};

const BLANK: Values = {
  kg: '',
  consignmentNote: '',
  supplier: '',
  deliveryNote: '',
  note: '',
  happenedAt: null,
  unitId: null,
  reason: null,
  origin: null,
  facility: { name: '', address: '', certNo: '' },
};

function WhenField(): ReactElement {
  const { value, onChange } = useController({ name: 'happenedAt' }).field;
  return <DateTimeField label="When" value={value} onChange={onChange} clearable />;
}

export function GasMovementForm({ cylinder, kind, onClose }: Props): ReactElement {
  const { title, field, about } = GAS_ACTIONS[kind];
  const returning = kind === 'returned';

  function movementOf({ kg, unitId, reason, origin, facility, ...papers }: Values): NewGasMovement {
    return {
      ...papers,
      kind,
      grams: gramsOf(kg) ?? 0,
      ...(unitId ? { work: { unitId, reason, origin, facility } } : {}),
    };
  }

  const weight = {
    validate: {
      given: figure('kg', (kg) =>
        kind === 'weighed' || returning || toGrams(kg) > 0 ? null : 'Enter a weight above zero',
      ).validate,
      fits: async (_: string, values: FieldValues) =>
        (isFlow({ kind }) && (await gasProblem(cylinder.id, movementOf(values as Values)))) || true,
    },
  };

  function needsNote(text: string, values: Record<string, string>): true | string {
    const waste = cylinder.use === 'recovery' && Boolean(gramsOf(values.kg ?? ''));
    return !waste || text.trim() !== '' || 'Recovered gas travels with a consignment note. Enter its number.';
  }

  async function save(_: unknown, values: Values): Promise<false | void> {
    const movement = movementOf(values);
    return (await believes(cylinder, movement)) && moveGas(cylinder.id, movement);
  }

  return (
    <FormSheet
      title={title}
      values={{ ...BLANK, kg: returning ? kgText(Math.max(0, cylinder.grams)) : '' }}
      onSave={save}
      onClose={onClose}
    >
      <Text variant="muted">{about}</Text>
      <FormText name="kg" label={field} entry="decimal" rules={weight} />
      {(kind === 'added' || kind === 'recovered') && <WorkFields direction={kind} />}
      {kind === 'received' && <DeliveryFields />}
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
      <Folded label="It happened earlier">
        <WhenField />
      </Folded>
    </FormSheet>
  );
}
