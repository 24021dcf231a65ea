import type { IsoDate } from '@hvac/core/records/common';
import { nextVisitOn } from '@hvac/core/reminders/dueDates';
import type { DueUnit } from '@hvac/core/reminders/dueUnit';
import { howSoon, oneLine, unitDetail, unitName } from '@hvac/core/reminders/wording';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { Card, Inset, Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { space, type Tone } from '../../constants/theme';
import type { DueGroup } from '../../data/reminders/queries';
import { callCustomer, emailCustomer, type Units } from '../../store/reminders/due';
import { DutyLines, dutyLines } from './DutyLines';
import { PERIOD_LOOKS } from './periodLooks';

const FIRST_UNITS = 3;
const MORE_UNITS = 50;

interface Props {
  group: DueGroup;
  today: IsoDate;
  onOpen: (units: Units) => void;
}

function UnitRow({ due, tone, today, onOpen }: Omit<Props, 'group'> & { due: DueUnit; tone: Tone }): ReactElement {
  const [name, detail, when] = [unitName(due.unit), unitDetail(due.unit), howSoon(due, today)];
  const spoken = [name, detail, when, ...dutyLines(due, today).map(({ text }) => text)].filter(Boolean).join(', ');
  return (
    <Touchable label={spoken} onPress={() => onOpen([due])}>
      <Inset>
        <Row spread style={styles.top}>
          <Stack gap="none" grow>
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
            {detail ? (
              <Text variant="small" numberOfLines={2}>
                {detail}
              </Text>
            ) : null}
          </Stack>
          <Badge label={when} tone={due.repairOn ? 'danger' : tone} />
        </Row>
        <DutyLines due={due} today={today} />
      </Inset>
    </Touchable>
  );
}

/** One site's units in one period. */
export const SiteCard = memo(function SiteCard({ group: { units, period }, today, onOpen }: Props): ReactElement {
  const [shown, setShown] = useState(FIRST_UNITS);
  const [{ customer, address }] = units;
  const hidden = units.length - shown;
  return (
    <Card gap="sm" style={styles.card}>
      <Row gap="none">
        <Stack gap="none" grow style={styles.who}>
          <Text variant="heading" numberOfLines={2}>
            {customer.name}
          </Text>
          {address ? (
            <Text variant="muted" numberOfLines={2}>
              {oneLine(address)}
            </Text>
          ) : null}
        </Stack>
        {customer.phone ? (
          <IconButton icon="call" label={`Call ${customer.name}`} onPress={() => callCustomer(customer.phone)} />
        ) : null}
        {units.some(nextVisitOn) && (
          <IconButton icon="mail" label={`Email ${customer.name}`} onPress={() => emailCustomer(units)} />
        )}
      </Row>
      {units.slice(0, shown).map((due) => (
        <UnitRow key={due.id} due={due} tone={PERIOD_LOOKS[period].tone} today={today} onOpen={onOpen} />
      ))}
      {units.length > 1 && (
        <Row spread wrap gap="none" style={styles.foot}>
          <Button variant="link" label={`Manage all ${units.length}`} onPress={() => onOpen(units)} />
          {hidden > 0 && (
            <Button
              variant="link"
              label={`Show ${Math.min(hidden, MORE_UNITS)} more`}
              onPress={() => setShown(shown + MORE_UNITS)}
            />
          )}
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 12 },
  who: { paddingLeft: space.xs },
  top: { alignItems: 'flex-start' },
  foot: { marginVertical: -space.sm },
});
