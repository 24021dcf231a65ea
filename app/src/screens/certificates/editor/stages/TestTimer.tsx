import { withStored } from '@hvac/core/certificates/paths';
import {
  cancelTimer,
  finishTimer,
  lengthText,
  startTimer,
  timedTests,
  timeLeft,
  timerOf,
} from '@hvac/core/certificates/stages/timers';
import type { RunningTimer, TimedPath } from '@hvac/core/certificates/stages/timers';
import { formatInstant } from '@hvac/core/dates/dates';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button';
import { Inset, Row } from '../../../../components/Layout';
import { Text } from '../../../../components/Text';
import { space, tones } from '../../../../constants/theme';
import type { Edit } from '../../../../store/certificates/draft';
import { useNow } from '../../../../store/certificates/timers';
import { getClient } from '../../../../store/client';
import { choose, confirm } from '../../../../store/feedback';
import { useDraft, useEditor } from '../context';

const now = (): string => getClient().clock.now().toISOString();

/** A duration that has been typed is offered first. */
function askLength(at: TimedPath, typed: number | null): Promise<number | null> {
  const usual = at === 'vacuum' ? [15, 30, 60, 120] : [15, 60, 720, 1440];
  const lengths = [...new Set([...(typed && typed >= 1 ? [Math.round(typed)] : []), ...usual])];
  return choose({
    title: 'For how long?',
    message:
      'For another length, type it as the duration before you start. What is recorded is the time that it really ran.',
    answers: lengths.map((value) => ({ value, label: lengthText(value) })),
  });
}

/** Saves at once, since the phone is about to go in a pocket. */
function useSave(): (edit: Edit) => Promise<void> {
  const { change, saved } = useEditor();
  return async (edit) => {
    await change(edit);
    await saved();
  };
}

function Running({ at, memberId, endsAt }: RunningTimer): ReactElement {
  const save = useSave();
  const left = timeLeft(endsAt, useNow());
  const { fill, text } = tones[left ? 'info' : 'warning'];
  async function changeLength(): Promise<void> {
    const minutes = await askLength(at, null);
    if (minutes) await save((draft) => withStored(draft, `${at}.timer`, { memberId, minutes }));
  }
  async function cancel(): Promise<void> {
    const question = {
      title: 'Cancel the timer?',
      message: 'Its start time is removed.',
      cancelLabel: 'Keep it running',
    };
    if (await confirm({ ...question, label: 'Cancel timer', danger: true }))
      await save((draft) => cancelTimer(draft, at));
  }
  return (
    <Inset gap="sm" style={{ backgroundColor: fill }}>
      <Text variant="heading" colour={text}>
        {left ?? 'Time is up'}
      </Text>
      <Text variant="muted" colour={text}>
        {`${left ? 'Ends' : 'It was due to end'} ${formatInstant(endsAt)}. Finish it when you read the gauge.`}
      </Text>
      <Button icon="timer-off" label="Finish now" onPress={() => save((draft) => finishTimer(draft, at, now()))} />
      <Row spread wrap>
        <Button variant="link" label="Change" onPress={changeLength} />
        <Button variant="link" label="Cancel timer" onPress={cancel} />
      </Row>
    </Inset>
  );
}

/** Stands under the duration of a test that has no result yet. */
export function TestTimer({ at }: { at: TimedPath }): ReactElement | null {
  const { get } = useEditor();
  const save = useSave();
  const draft = useDraft();
  const test = timedTests(draft).find((each) => each.at === at);
  const running = test && timerOf(test);
  // A button that went as the result was typed would move Pass and Fail under the finger.
  const [wasOver] = useState(test?.isOver);
  if (running) return <Running {...running} />;
  if (!test || (wasOver && test.isOver) || test.startedAt || draft.corrects) return null;
  async function start(): Promise<void> {
    const minutes = await askLength(at, timedTests(get()).find((each) => each.at === at)?.minutes ?? null);
    if (minutes) await save((latest) => startTimer(latest, at, { memberId: getClient().memberId, minutes }, now()));
  }
  const label = at === 'vacuum' ? 'Start timing the hold' : 'Start timing the test';
  return (
    <Button variant="link" icon="timer" label={label} disabled={test.isOver} onPress={start} style={styles.start} />
  );
}

const styles = StyleSheet.create({ start: { alignSelf: 'flex-end', marginVertical: -space.sm } });
