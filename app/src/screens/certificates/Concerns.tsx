import type { WordedConcern } from '@hvac/core/certificates/wording/schema';
import type { ComponentProps, ReactElement } from 'react';
import { Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { Tone } from '../../constants/theme';

const TONES: Record<string, Tone> = { open: 'danger', met: 'warning' };

type Shown = WordedConcern & Pick<ComponentProps<typeof Notice>, 'action'>;

/** As page one shows them. A routine one is small print, so that it never looks like an alarm. */
export function Concerns({ concerns }: { concerns: readonly Shown[] }): ReactElement | null {
  if (concerns.length === 0) return null;
  return (
    <Stack gap="sm">
      {concerns.map(({ state, title, note, action }, index) =>
        TONES[state] ? (
          <Notice key={index} tone={TONES[state]} title={note ? title : undefined} action={action}>
            {note || title}
          </Notice>
        ) : (
          <Text key={index} variant="muted">{`${title}. ${note}`}</Text>
        ),
      )}
    </Stack>
  );
}
