import { expect, it, onTestFinished, vi } from 'vitest';
import { anotherDevice, relaunch, signedIn } from '../../../test/support/company';
import { addFirstLogo, watchForFirstLogo } from './firstLogo';

it("keeps a logo, through a relaunch, until the company's record arrives", async () => {
  const master = await signedIn();
  onTestFinished(master.close);
  const unsynced = await anotherDevice(master);
  const logo = { ...(await unsynced.client.media.add(Uint8Array.of(1), 'image/png')), width: 1, height: 1 };
  await addFirstLogo(unsynced.client, logo);

  const { client } = await relaunch(unsynced);
  onTestFinished(watchForFirstLogo(client));
  await client.sync.run();
  const shown = async () => (await client.records.get('company', client.companyId)).body.logo;
  expect(await vi.waitUntil(shown, { timeout: 30_000 })).toEqual(logo);
  await client.records.patch('company', client.companyId, { logo: null });
  await addFirstLogo(client);
  expect(await shown()).toBeNull();
});
