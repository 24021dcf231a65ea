import { blankBranchBox, blankComponent, blankHead } from '@hvac/core/certificates/blank';
import { kgText } from '@hvac/core/certificates/fgas/format';
import { findRefrigerant } from '@hvac/core/certificates/fgas/refrigerants';
import { optionsOf } from '@hvac/core/certificates/fields';
import { PLATE_UNREADABLE } from '@hvac/core/customers/naming';
import { SYSTEMS } from '@hvac/core/customers/systems';
import type { Id } from '@hvac/core/records/common';
import { unitName } from '@hvac/core/reminders/wording';
import type { ReactElement } from 'react';
import { useController, useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { Button, IconButton } from '../../components/Button';
import { FormChoice } from '../../components/FormChoice';
import { FormText } from '../../components/FormText';
import { Card, Row, Section } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { getClient } from '../../store/client';
import { useUnitsWithSerial } from '../../store/customers/queries';
import { PlateScanButton } from '../labels/PlateScanButton';
import { optionalFigure } from '../stock/figures';
import { RefrigerantField } from '../stock/RefrigerantField';

function Flag({ name, ...caption }: { name: string; label: string; hint?: string }): ReactElement {
  const { value, onChange } = useController({ name }).field;
  return <Toggle {...caption} value={value} onChange={onChange} />;
}

const LISTS = {
  modules: { heading: 'Outdoor module', first: 2, blank: blankComponent },
  indoorUnits: { heading: 'Indoor unit', first: 1, blank: blankHead },
  branchBoxes: { heading: 'Branch box', first: 1, blank: blankBranchBox },
};

function Components({ name }: { name: keyof typeof LISTS }): ReactElement {
  const { heading, first, blank } = LISTS[name];
  const { fields, append, remove } = useFieldArray({ name });
  return (
    <>
      {fields.map(({ id }, index) => {
        const title = `${heading} ${index + first}`;
        return (
          <Card key={id} role="group" aria-label={title}>
            <Row spread>
              <Text variant="strong">{title}</Text>
              <IconButton icon="delete" label={`Remove ${title.toLowerCase()}`} onPress={() => remove(index)} />
            </Row>
            {name === 'indoorUnits' && (
              <FormText name={`${name}.${index}.tag`} label="Tag" entry="code" maxLength={40} />
            )}
            <FormText name={`${name}.${index}.model`} label="Model" entry="code" maxLength={100} />
            <FormText name={`${name}.${index}.serial`} label="Serial number" entry="code" maxLength={100} />
            <FormText name={`${name}.${index}.location`} label="Location" maxLength={200} />
          </Card>
        );
      })}
      <Button
        variant="outline"
        icon="add"
        label={`Add ${heading.toLowerCase()}`}
        onPress={() => append(blank(getClient().newId()))}
      />
    </>
  );
}

function ScanPlate(): ReactElement {
  const { setValue } = useFormContext();
  return (
    <PlateScanButton
      onScanned={({ fields }) => {
        for (const [name, value] of Object.entries(fields)) {
          const text = typeof value === 'number' ? kgText(value) : value;
          if (text) setValue(name, text, { shouldDirty: true, shouldValidate: true });
        }
      }}
    />
  );
}

const NEEDED = `Enter the serial number from the data plate, or switch on “${PLATE_UNREADABLE}”.`;

/** An imported unit may have come with no serial, and the office can edit the rest without one. */
export function UnitFields({ unitId, unnumbered }: { unitId?: Id; unnumbered?: boolean }): ReactElement {
  const { getValues } = useFormContext();
  const answered = (text: string): true | string =>
    Boolean(unnumbered || text.trim() || getValues('plateUnreadable')) || NEEDED;
  const [serial, refrigerant]: string[] = useWatch({ name: ['serial', 'refrigerant'] });
  const [system, boxes] = useWatch({ name: ['system', 'branchBoxes'] });
  const boxed = system === 'vrf' || system === 'heatRecovery' || boxes?.length > 0;
  const twin = useUnitsWithSerial(serial ?? '').find(({ id }) => id !== unitId);
  const unlisted = refrigerant?.trim() && !findRefrigerant(refrigerant);
  return (
    <>
      <Section title="Outdoor unit">
        <ScanPlate />
        <Card>
          <FormText name="manufacturer" label="Manufacturer" entry="name" maxLength={100} />
          <FormText name="model" label="Model" entry="code" maxLength={100} />
          <FormText
            name="serial"
            label="Serial number"
            entry="code"
            maxLength={100}
            hint={twin && `Another unit on record has this serial number: ${unitName(twin)}.`}
            rules={{ validate: answered }}
          />
          <Flag name="plateUnreadable" label={PLATE_UNREADABLE} />
          <FormText name="assetRef" label="Asset reference" entry="code" maxLength={100} />
          <FormText name="location" label="Location" maxLength={200} />
        </Card>
        <Components name="modules" />
      </Section>
      <Section title="System">
        <Card>
          <FormChoice name="system" label="Type" options={optionsOf(SYSTEMS)} />
          <FormText name="capacityKw" label="Capacity (kW)" entry="decimal" rules={optionalFigure('kw')} />
          <FormText name="areaServed" label="Area served" maxLength={200} />
        </Card>
      </Section>
      <Section title="Gas">
        <Card>
          <RefrigerantField name="refrigerant" optional />
          {unlisted ? <FormText name="typedGwp" label="GWP" entry="decimal" rules={optionalFigure('gwp')} /> : null}
          <FormText
            name="factoryChargeGrams"
            label="Factory charge (kg)"
            entry="decimal"
            rules={optionalFigure('kg')}
          />
          <FormText
            name="additionalChargeGrams"
            label="Added at installation (kg)"
            entry="decimal"
            rules={optionalFigure('kg')}
          />
          <Flag name="hermetic" label="Hermetically sealed" hint="Only if its label says so. A flared split is not." />
          <Flag name="leakDetection" label="Fixed leak detection" />
        </Card>
      </Section>
      <Section title="Indoor units">
        <Components name="indoorUnits" />
      </Section>
      {boxed && (
        <Section title="Branch boxes">
          <Components name="branchBoxes" />
        </Section>
      )}
    </>
  );
}
