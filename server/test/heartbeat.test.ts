import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { HEARTBEAT_MS } from '../src/realtime/hub';
import { newCompany } from './support/device';
import { ownServer } from './support/servers';

async function stoppedClock() {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const server = await ownServer();
  onTestFinished(() => void vi.useRealTimers());
  return { server, master: await newCompany(server.url), beat: () => vi.advanceTimersByTime(HEARTBEAT_MS) };
}

test('a socket that misses a ping is dropped and leaves the presence list, and one that answers stays', async () => {
  const { server, master, beat } = await stoppedClock();
  const engineer = await master.hire();
  const office = await master.connect();
  const van = await engineer.connect(new WebSocket(`${server.url.replace('http', 'ws')}/ws`, { autoPong: false }));
  await office.next('presence', ({ online }) => online.length === 2);
  office.frames.length = 0;

  beat();
  await once(office.socket, 'ping');
  // Frames keep their order, so the server has the pong by the time that it answers this.
  office.send({ type: 'ping' });
  await office.next('pong');
  beat();
  await van.next('closed');
  expect((await office.next('presence')).online).toEqual([master.memberId]);
});

test("a session that an operator's command ended loses its socket at the next beat", async () => {
  const { server, master, beat } = await stoppedClock();
  const line = await master.connect();
  await line.next('ready');
  await server.context.db.deleteFrom('sessions').execute();
  beat();
  expect((await line.next('closed')).code).toBe(4401);
});
