import { expect, it } from 'vitest';
import { captionOf } from './syncCaption';

it.each([
  [{}, 'Synced'],
  [{ needsAttention: 1 }, 'Needs attention'],
  [{ needsAttention: 1, phase: 'offline', unsent: 3 }, 'Offline · 3 to send · Needs attention'],
  [{ needsAttention: 1, phase: 'offline', problem: 'No room' }, 'Sync paused · Needs attention'],
  [{ unsent: 1, filesProblem: 'No room' }, 'Files waiting'],
  [{ unsent: 1, filesProblem: 'No room', phase: 'offline' }, 'Offline · 1 to send'],
])('%o reads %s', (fields, caption) => {
  const status = { phase: 'synced', unsent: 0, needsAttention: 0, problem: null, filesProblem: null, ...fields };
  expect(captionOf(status)[0]).toBe(caption);
});
