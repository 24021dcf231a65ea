import { twinOf } from '@hvac/core/labels/plate/lookalikes';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { tones } from '../../constants/theme';

/** A code as it was read, with a mark on each character that a reader confuses with another. */
export function Lookalikes({ code }: { code: string }): ReactElement | null {
  const characters = [...code];
  const doubts = [...new Set(characters.filter(twinOf))].map((character) => `${character} or ${twinOf(character)}`);
  if (doubts.length === 0) return null;
  return (
    <Stack gap="xs">
      <Text variant="strong" aria-hidden style={styles.code}>
        {characters.map((character, at) => (
          <Text key={at} variant="strong" style={twinOf(character) ? styles.doubtful : null}>
            {character}
          </Text>
        ))}
      </Text>
      <Text variant="label" colour={tones.warning.text}>{`Check against the photo: ${doubts.join(', ')}?`}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3 },
  doubtful: { color: tones.warning.text, backgroundColor: tones.warning.fill, textDecorationLine: 'underline' },
});
