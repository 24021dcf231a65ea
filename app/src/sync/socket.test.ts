import { pack, unpack } from '@hvac/core/protocol/wire';
import { expect, it, onTestFinished, vi } from 'vitest';
import { NoSignal } from '../api/failures';
import { Socket } from './socket';

function connected() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const sent = [];
  const line = { send: (frame) => sent.push(unpack(frame).type), close: vi.fn() };
  const onClose = vi.fn();
  const socket = new Socket(() => line, 'token', { onFrame: () => undefined, onClose });
  const hear = (type) => line.onmessage({ data: pack({ type }) });
  socket.open();
  line.onopen();
  hear('ready');
  return { socket, sent, hear, onClose };
}

it('pings a quiet line, and gives it up when a ping goes unanswered', () => {
  const { socket, sent, hear, onClose } = connected();
  vi.advanceTimersByTime(30_000);
  hear('pong');
  vi.advanceTimersByTime(30_000);
  expect([sent, socket.isReady]).toEqual([['auth', 'ping', 'ping'], true]);
  vi.advanceTimersByTime(5_000);
  expect([socket.isReady, onClose.mock.calls.length, vi.getTimerCount()]).toEqual([false, 1, 0]);
});

it('fails a push that is not answered, so that the queue moves on', async () => {
  const push = connected().socket.push({ epoch: 1, records: [] }, 1_000);
  vi.advanceTimersByTime(10_000);
  await expect(push).rejects.toBeInstanceOf(NoSignal);
});
