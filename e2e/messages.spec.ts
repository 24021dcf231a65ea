import { openDirectChat, sendMessage } from '../app/src/data/messages/commands';
import { readThread } from '../app/src/data/messages/threads';
import {
  button,
  chooseFiles,
  expectAccessible,
  field,
  openMore,
  openTab,
  picture,
  readyForOffline,
  tap,
  text,
} from './support/actions';
import { withMicrophone } from './support/browser';
import { expect, test } from './support/test';

test.use(withMicrophone);

const bubbles = (page, sender) => page.getByRole('group', { name: `From ${sender}` });
const row = (page, name) => page.getByRole('button', { name });
const recorded = (page) => expect(page.getByRole('timer')).toHaveText(/0:(0[2-9]|[1-5]\d)/);

async function say(page, words) {
  await field(page, 'Message').fill(words);
  await tap(page, 'Send');
}

/** Sets `window.heard` to the bytes of the next sound that plays to its end. */
function listenToTheEnd() {
  const { play } = HTMLMediaElement.prototype;
  window.heard = new Promise((resolve) => {
    HTMLMediaElement.prototype.play = function () {
      const bytes = fetch(this.src).then(async (file) => [...new Uint8Array(await file.arrayBuffer())]);
      // The player is released at its last time update, before it can report `ended`.
      this.addEventListener('timeupdate', () => this.ended && resolve(bytes), { capture: true });
      return play.call(this);
    };
  });
}

async function hold(page) {
  await button(page, 'Record voice note').hover();
  await page.mouse.down();
  await recorded(page);
}

test('a voice note gets its Read tick when it is opened @check-12', async ({
  page: sam,
  context,
  newCompany,
  newDevice,
}) => {
  await context.grantPermissions(['microphone']);
  const priya = await newDevice({ viewport: { width: 360, height: 640 } });
  const master = await newCompany({ plan: 'small' });
  const engineer = await master.colleague();
  await Promise.all([master.open(sam), engineer.open(priya)]);

  await test.step('hold to record, and lift to send', async () => {
    await openTab(sam, 'Messages');
    await tap(sam, 'New chat');
    await row(sam, /^Priya Shah/).click();
    await hold(sam);
    await sam.mouse.up();
    await expect(bubbles(sam, 'you')).toContainText('Sent');
    await expect(sam.getByRole('timer')).toBeHidden();
  });
  const chatAddress = sam.url();

  await test.step('it is unread until it is opened, and then it plays', async () => {
    await priya.getByRole('tab', { name: 'Messages, 1 unread' }).click();
    await expect(row(priya, /^Sam Carter, 1 unread, online, Voice note/)).toBeVisible();
    await expectAccessible(priya);
    await expect(bubbles(sam, 'you')).not.toContainText('Read');
    await row(priya, /^Sam Carter/).click();
    await expect(bubbles(sam, 'you')).toContainText('Read');

    await priya.evaluate(listenToTheEnd);
    await tap(priya, 'Play voice note');
    const bytes = Buffer.from(await priya.evaluate(() => window.heard));
    // Mono 16 kHz PCM, which iOS and Android play too, with the fake microphone's beep in it.
    expect([
      bytes.toString('latin1', 8, 12),
      bytes.readUInt16LE(20),
      bytes.readUInt16LE(22),
      bytes.readUInt32LE(24),
    ]).toEqual(['WAVE', 1, 1, 16_000]);
    expect(bytes.subarray(44).some((byte) => byte > 8 && byte < 248)).toBe(true);
  });

  await test.step('sliding away discards, and the keyboard records too', async () => {
    await hold(sam);
    await sam.mouse.move(150, 810, { steps: 5 });
    await expect(sam.getByRole('timer')).toBeHidden();
    await sam.mouse.up();
    await button(sam, 'Record voice note').press('Enter');
    await recorded(sam);
    await expectAccessible(sam);
    await sam.keyboard.press('Enter');
    await expect(bubbles(priya, 'Sam Carter')).toHaveCount(2);
  });

  await test.step('a refused microphone disables voice notes, and nothing else', async () => {
    await priya.context().grantPermissions([]);
    await priya.reload();
    await expect(button(priya, 'Record voice note')).toBeDisabled();
    await expect(button(priya, 'Open settings')).toBeVisible();
    await tap(priya, 'Send a photo');
    await chooseFiles(priya, 'Choose photos', picture());
    await expect(sam.getByRole('img', { name: 'photo from Priya Shah' }).first()).toBeVisible();
  });

  await test.step('with no signal a message is queued, and goes on reconnect', async () => {
    await readyForOffline(priya);
    await priya.context().setOffline(true);
    await say(priya, 'Flare on the liquid line is weeping <b>again</b>');
    const weeping = bubbles(priya, 'you').filter({ hasText: 'weeping <b>again</b>' });
    await expect(weeping).toContainText('Queued');
    await priya.context().setOffline(false);
    await expect(weeping).toContainText('Read');
    await expect(bubbles(priya, 'Sam Carter')).toHaveCount(2);
    await expectAccessible(priya);
  });

  await test.step('half-typed text is kept, and a group works from a desk', async () => {
    await field(sam, 'Message').fill('Back at four');
    await tap(sam, 'Back');
    await tap(sam, 'New chat');
    await tap(sam, 'New group');
    await field(sam, 'Group name').fill('Leeds crew');
    await tap(sam, 'Create group');
    await expect(text(sam, 'Choose at least one colleague.')).toBeVisible();
    await sam.getByRole('checkbox', { name: 'Priya Shah' }).click();
    await tap(sam, 'Create group');
    await say(sam, 'Yard at 7');
    await tap(sam, 'Back');
    await sam.setViewportSize({ width: 1280, height: 800 });
    await row(sam, /^Priya Shah/).click();
    await expect(field(sam, 'Message')).toHaveValue('Back at four');
    await field(sam, 'Message').press('Enter');
    await expect(text(priya, 'Back at four')).toBeVisible();
    await tap(priya, 'Back');
    await openTab(priya, 'Messages');
    await expect(row(priya, /^Leeds crew, 1 unread, Sam Carter: Yard at 7/)).toBeVisible();
  });

  await test.step('a chat opened by its address says that its other member has left', async () => {
    await sam.goto('/');
    await openMore(sam, 'Team and invites');
    await row(sam, /^Priya Shah/).click();
    await tap(sam, 'Remove from company');
    await tap(sam, 'Remove');
    await expect(text(sam, '1 of 5 seats taken')).toBeVisible();
    await sam.goto(chatAddress);
    await expect(text(sam, 'Priya Shah has left the company.')).toBeVisible();
  });
});

test('only messages on screen are Read, a double tap on Send records nothing, and Back asks first', async ({
  page,
  context,
  newCompany,
}) => {
  await context.grantPermissions(['microphone']);
  const sam = await newCompany({ plan: 'small' });
  const priya = await sam.colleague({ name: 'Priya Shah' });
  const id = await sam.does(async (client) => {
    const chat = await openDirectChat(client, await priya.does(async ({ memberId }) => memberId));
    for (let n = 1; n <= 30; n++) await sendMessage(client, chat, { type: 'text', text: `Note ${n}` });
    return chat;
  });
  const tickOf = (words) =>
    sam.does(
      async (client) => (await readThread(client, id, 50)).messages.find(({ body }) => body.text === words).delivery,
    );
  await priya.open(page, 'Messages');
  await row(page, /Note 30/).click();
  await expect.poll(() => tickOf('Note 30')).toBe('read');
  expect(await tickOf('Note 12')).toBe('sent');

  await field(page, 'Message').fill('On my way');
  await button(page, 'Send').dblclick({ delay: 60 });
  await expect(bubbles(page, 'you')).toHaveCount(1);
  await expect(page.getByRole('timer')).toHaveCount(0);
  await text(page, 'Note 12').scrollIntoViewIfNeeded();
  await expect.poll(() => tickOf('Note 12')).toBe('read');

  await page.waitForTimeout(700);
  await tap(page, 'Record voice note');
  await tap(page, 'Back');
  await tap(page, 'Keep it');
  await expect(page.getByRole('timer')).toBeVisible();
});
