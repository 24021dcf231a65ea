import type { ChoiceField } from '@hvac/core/certificates/fields';
import { CHECK_KEYS, type Answers } from '@hvac/core/certificates/heads/checks';
import type { HeadCheck } from '@hvac/core/certificates/records';
import { formatDate } from '@hvac/core/dates/dates';
import type { Id } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { Button } from '../../../../components/Button';
import { Chips } from '../../../../components/Choice';
import { Row, Stack } from '../../../../components/Layout';
import { Text } from '../../../../components/Text';
import { checkHead } from '../../../../store/certificates/heads';
import { useDraft, useEditor } from '../context';
import type { Entry } from '../entries';
import { FieldOffers } from '../Offers';
import { checkOf } from './table';

export const checkedText = (check: HeadCheck | undefined): string =>
  check?.checkedOn ? `${check.checkedBy}, ${formatDate(check.checkedOn)}` : '';

/** One head's level, drain and filter, with who answered them. */
export function Checks({ id, entries }: { id: Id; entries: Entry[] }): ReactElement {
  const editor = useEditor();
  const check = useDraft().headChecks[id];
  const open = CHECK_KEYS.filter((key) => (check?.[key] ?? null) === null);
  const answer = (answers: Answers): Promise<void> => checkHead(editor, id, () => answers);
  return (
    <Stack gap="xs">
      {entries.map(({ field, name, value }) => {
        const key = checkOf(field);
        const options = key ? (field as ChoiceField).options : [];
        return (
          <Stack key={field.label} gap="xs">
            {key && (
              <Row spread>
                <Text variant="label">{field.label}</Text>
                <Chips
                  bare
                  label={name}
                  options={options.map((option) => ({ ...option, danger: option.failure }))}
                  value={value}
                  onChange={(chosen) => answer({ [key]: chosen === value ? null : chosen })}
                />
              </Row>
            )}
            <FieldOffers path={field.path} />
          </Stack>
        );
      })}
      {check?.checkedOn ? <Text variant="muted">{`Checked by ${checkedText(check)}`}</Text> : null}
      {open.length > 0 && (
        <Button
          variant="outline"
          icon="done-all"
          label={open.length === CHECK_KEYS.length ? 'All three are OK' : 'The rest are OK'}
          onPress={() => answer(Object.fromEntries(open.map((key) => [key, true])))}
        />
      )}
    </Stack>
  );
}
