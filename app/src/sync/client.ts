import { isReadOnly } from '@hvac/core/team/plans';
import type { Cursor } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createApi } from '../api/client';
import { SignedOut, TrialEnded } from '../data/errors';
import type { Device } from '../data/ports';
import { projections } from '../data/projections';
import { createRecords, Store } from '../data/store';
import { createArchive } from './archive';
import { createAttention } from './attention';
import { listenForTime, trustedClock, type HeardTime } from './clock';
import { SETTINGS, type Context } from './context';
import { Engine } from './engine';
import { NO_GAPS, type Gaps } from './gaps';
import { showProof } from './keys/proof';
import { MediaStore } from './media';
import { scopeOf, type Account } from './scope';
import type { Client, KeyRing, Standing } from './types';
import { Witness } from './witness';

const HEARD_TIME = 'sync.time';

export interface ClientOptions extends Account {
  device: Device;
  /** Blank opens the records with no session. */
  token: string;
  /** Used until the server has been heard from. After that the database holds the latest. */
  standing: Standing;
  keys: KeyRing;
}

/** Needs no signal. Nothing is sent until `sync.start()` or `sync.run()`. */
export async function openClient(options: ClientOptions): Promise<Client> {
  const { device, serverUrl, token, companyId, memberId, keys } = options;
  const { cipher } = device;
  const scope = scopeOf(options);
  const newId = (): Id => uuid({ random: cipher.randomBytes(16) });
  const [database, files] = await Promise.all([device.openDatabase(scope), device.openFiles(scope)]);
  const store = await Store.open(database, { memberId, projections, clock: { now: (): Date => clock.now() }, newId });
  const detached = token === '';
  const readOnly = (): boolean => detached || isReadOnly(standing.getState(), clock.now());
  const records = createRecords(store, () => (readOnly() ? new (detached ? SignedOut : TrialEnded)() : null));
  const clock = trustedClock({
    device: device.clock,
    kept: await records.setting<HeardTime>(HEARD_TIME),
    // If it cannot be saved, the next launch starts from an older time.
    keep: (time) => void store.write('server', (tx) => tx.remember(HEARD_TIME, time)).catch(() => undefined),
  });

  const lastKnown = await records.setting<Standing>(SETTINGS.standing);
  // The database must say whose it is when the session has gone. A full disk is no reason not to open.
  if (!lastKnown && !detached) {
    await store.write('server', (tx) => tx.remember(SETTINGS.standing, options.standing)).catch(() => undefined);
  }
  const known = createStore(() => lastKnown ?? options.standing);
  const standing: Client['standing'] = {
    ...known,
    async save(next) {
      if (shallow(known.getState(), next)) return;
      known.setState(next, true);
      await store.write('server', (tx) => tx.remember(SETTINGS.standing, next));
    },
  };

  const api = createApi(serverUrl, token);
  listenForTime(api, clock, device.clock);
  const requests = new AbortController();
  api.defaults.signal = requests.signal;
  const cursor = await records.setting<Cursor>(SETTINGS.cursor);
  const gaps = (await records.setting<Gaps>(SETTINGS.gaps)) ?? NO_GAPS;
  const context: Context = {
    companyId,
    api,
    store,
    cipher,
    keys,
    standing,
    cursor,
    gaps,
    openDrafts: [],
    behind: true,
    witness: await Witness.open(records, api),
    showProof: () => showProof(options, api),
  };
  const media = new MediaStore(context, files);
  const socketUrl = `${serverUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`;
  const engine = new Engine(context, media, () => device.openSocket(socketUrl), token);
  await engine.board.recount();
  if (detached) {
    engine.stop();
    requests.abort();
    engine.board.show({ phase: 'unauthorised' });
  }

  return {
    companyId,
    memberId,
    detached,
    isReadOnly: readOnly,
    standing,
    records,
    media,
    sync: engine,
    attention: createAttention(context, records, engine.rounds),
    archive: createArchive(context, engine.rounds),
    api,
    keys,
    clock,
    newId,
    randomBytes: (length) => cipher.randomBytes(length),
    async close() {
      engine.stop();
      requests.abort();
      await media.close();
      await store.close();
    },
  };
}
