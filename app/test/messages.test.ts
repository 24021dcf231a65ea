import { afterAll, beforeAll, expect, test } from 'vitest';
import { LEAVERS } from '../src/data/messages/colleagues';
import { createGroup, markRead, openDirectChat, retryMessage, sendMessage } from '../src/data/messages/commands';
import { listChats, readThread } from '../src/data/messages/threads';
import { countUnread } from '../src/data/messages/unread';
import { addMember, signedIn } from './support/company';
import { interfere, syncAll } from './support/network';

let master, sam, priya, tom;

beforeAll(async () => {
  master = await signedIn({ plan: 'small' });
  sam = master.client;
  priya = (await addMember(master, { name: 'Priya Shah' })).client;
  tom = (await addMember(master, { name: 'Tom Okafor' })).client;
  await syncAll(sam, priya, tom);
});
afterAll(async () => {
  await Promise.all([priya.close(), tom.close()]);
  await master.close();
});

const say = (client, id, text) => sendMessage(client, id, { type: 'text', text });
const shown = async (client, id) => (await readThread(client, id, 50)).messages;
const unread = (client) => countUnread(client.records, client.memberId);
const read = async (client, id) =>
  markRead(
    client,
    id,
    (await shown(client, id)).map((message) => message.id),
  );

test('a direct chat that both start offline is one thread, which nobody else receives', async () => {
  const [his, hers] = [await openDirectChat(sam, priya.memberId), await openDirectChat(priya, sam.memberId)];
  expect(await listChats(sam)).toEqual([]);
  await say(sam, his, 'On the roof?');
  await say(priya, hers, 'Need nitrogen');
  expect((await shown(sam, his))[0].delivery).toBe('queued');
  await syncAll(sam, priya, tom);

  expect(await listChats(sam)).toMatchObject([
    { title: 'Priya Shah', unread: 1, last: { body: { text: 'Need nitrogen' } } },
  ]);
  expect((await shown(priya, hers)).map(({ body, delivery }) => [body.text, delivery])).toEqual([
    ['Need nitrogen', 'sent'],
    ['On the roof?', null],
  ]);
  expect([await listChats(tom), await tom.records.list('message')]).toEqual([[], []]);

  await read(priya, hers);
  await read(sam, his);
  await syncAll(priya, sam);
  expect([await unread(sam), await unread(priya)]).toEqual([0, 0]);
  expect((await shown(sam, his))[1].delivery).toBe('read');
  expect([his, hers]).toContain(await openDirectChat(sam, priya.memberId));
});

test('a group message is Read once everyone who is still in the company has read it', async () => {
  const id = await createGroup(sam, ' Leeds crew ', [priya.memberId, tom.memberId]);
  await say(sam, id, 'Yard at 7');
  await say(sam, id, 'Bring the pump');
  await syncAll(sam, priya, tom);
  expect(await listChats(tom)).toMatchObject([{ title: 'Leeds crew', unread: 2 }]);

  await read(priya, id);
  await markRead(priya, id, [(await shown(priya, id))[1].id]);
  await syncAll(priya, sam);
  expect(await unread(priya)).toBe(0);
  expect(await shown(sam, id)).toMatchObject([{ delivery: 'sent', readBy: 1 }, { readBy: 1 }]);
  await sam.records.setSetting(LEAVERS, [tom.memberId]);
  expect((await shown(sam, id))[0].delivery).toBe('read');
});

test('only what was on screen, with its file, is Read, on whichever device', async () => {
  const id = await createGroup(sam, 'Pair', [priya.memberId]);
  for (const text of ['Far above', 'Above', 'In view']) await say(sam, id, text);
  const file = await sam.media.add(new Uint8Array(40), 'audio/mp4');
  await sendMessage(sam, id, { type: 'voice', audio: file, durationS: 2 });
  await syncAll(sam, priya);
  const ids = (await shown(priya, id)).map((message) => message.id);
  const ticks = () => syncAll(priya, sam).then(async () => (await shown(sam, id)).map(({ delivery }) => delivery));

  await markRead(priya, id, ids.slice(0, 2));
  expect(await ticks()).toEqual(['sent', 'read', 'sent', 'sent']);
  await priya.media.read(file.id);
  await markRead(priya, id, [ids[0], ids[3]]);
  expect(await ticks()).toEqual(['read', 'read', 'sent', 'read']);
});

test('a message that keeps failing says so, goes on retry, and can be given up', async () => {
  const id = await openDirectChat(tom, priya.memberId);
  await syncAll(tom);
  await say(tom, id, 'Keep');
  await say(tom, id, 'Drop');
  interfere(tom, (path) => (path.includes('push') ? 'loseRequest' : 'none'));
  for (let round = 0; round < 12; round++) await tom.sync.run();
  const failed = await shown(tom, id);
  expect(failed.map(({ delivery }) => delivery)).toEqual(['failed', 'failed']);

  interfere(tom, () => 'none');
  for (const message of failed)
    await (message.body.text === 'Keep' ? retryMessage(tom, message.id, id) : tom.attention.discard(message.id));
  await syncAll(tom, priya);
  expect(await shown(tom, id)).toMatchObject([{ body: { text: 'Keep' }, delivery: 'sent' }]);
  expect(await shown(priya, id)).toHaveLength(1);
});

test('an overlong message is refused with its limit', async () => {
  await expect(say(sam, await openDirectChat(sam, tom.memberId), 'x'.repeat(4001))).rejects.toThrow('4,000 characters');
});
