import type { MediaRef } from '@hvac/core/records/common';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { colours, radius, space } from '../../constants/theme';
import { play } from '../../platform/audio';
import { useMediaUri } from '../../store/images';
import { clockTime } from './wording';

interface Props {
  audio: MediaRef;
  seconds: number;
  ink: string;
  faint: string;
}

export function VoicePlayer({ audio, seconds, ink, faint }: Props): ReactElement {
  const uri = useMediaUri(audio);
  const [at, setAt] = useState(0);
  const [playing, setPlaying] = useState<{ stop(): void } | null>(null);
  useEffect(() => playing?.stop, [playing]);

  async function start(): Promise<void> {
    if (!uri) return;
    function stopped(finished: boolean): void {
      setPlaying(null);
      if (finished) setAt(0);
    }
    setPlaying({ stop: await play(uri, at, { time: setAt, stopped }) });
  }

  return (
    <Row gap="xs" style={styles.player}>
      <IconButton
        icon={playing ? 'pause' : 'play-arrow'}
        label={playing ? 'Pause voice note' : 'Play voice note'}
        colour={ink}
        disabled={!uri}
        onPress={playing?.stop ?? start}
        style={styles.button}
      />
      <Stack gap="xs" grow>
        <View style={[styles.track, { backgroundColor: faint }]}>
          <View style={[styles.played, { width: `${Math.min(100, (at / seconds) * 100)}%` }]} />
        </View>
        <Text variant="small" colour={faint}>
          {uri === null ? 'Not on this device yet' : `${at > 0 ? `${clockTime(at)} / ` : ''}${clockTime(seconds)}`}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  player: { width: 220, maxWidth: '100%' },
  button: { marginLeft: -space.sm },
  track: { height: 4, marginTop: 20, borderRadius: radius.pill, overflow: 'hidden' },
  played: { height: 4, backgroundColor: colours.accent },
});
