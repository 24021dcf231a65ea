import { randomUUID } from 'node:crypto';
import type { Id } from '@hvac/core/records/common';
import { sql } from 'kysely';
import type { Client } from 'pg';
import { type Log, logFailure } from '../log';
import type { Db } from '../models/schema';

export interface ChangeEvent {
  type: 'change';
  companyId: Id;
  epoch: number;
  from: number;
  to: number;
  /** The session that made it. */
  origin: Id | null;
  stamp?: string;
  /** Drafts that it is still typing in. */
  typed?: Id[];
}

export type CompanyEvent =
  ChangeEvent | { type: 'standing'; companyId: Id } | { type: 'closed'; companyId: Id; drafts: Id[] };

/** Who is connected to one instance. `ask` wants the other instances to answer with their own. */
export interface PresenceEvent {
  type: 'presence';
  companyId: Id;
  online: Id[];
  ask: boolean;
}

export interface BusListener {
  hear(event: CompanyEvent | PresenceEvent, instance: string): void;
  /** Events may have been missed. */
  recover(): void;
}

/** Carries events to the server's other instances. They name positions and never hold a record. */
export interface Bus {
  send(event: CompanyEvent | PresenceEvent): void;
  listen(listener: BusListener): void;
  close(): Promise<void>;
}

/** SQLite has one instance. */
export const noBus: Bus = { send: () => undefined, listen: () => undefined, close: async () => undefined };

const CHANNEL = 'hvac_events';
const RETRY_MS = 1_000;

export async function openPostgresBus(connectionString: string, db: Db, log: Log): Promise<Bus> {
  const { default: pg } = await import('pg');
  const self = randomUUID();
  let listener: BusListener | undefined;
  let client: Client | undefined;
  let closed = false;
  let retry: NodeJS.Timeout | undefined;
  let queued: string[] = [];
  let sending: Promise<void> = Promise.resolve();

  const connect = async (): Promise<void> => {
    const next = new pg.Client({
      connectionString,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
      connectionTimeoutMillis: 15_000,
    });
    client = next;
    next.on('error', (error) => logFailure(log, 'Listening for events', error));
    next.on('notification', ({ payload = '' }) => {
      const { instance, event } = JSON.parse(payload) as { instance: string; event: CompanyEvent | PresenceEvent };
      if (instance !== self) listener?.hear(event, instance);
    });
    try {
      await next.connect();
      await next.query(`listen ${CHANNEL}`);
    } catch (error) {
      await next.end();
      throw error;
    }
    next.once('end', reconnect);
  };

  function reconnect(): void {
    if (!closed) retry = setTimeout(() => void connect().then(() => listener?.recover(), reconnect), RETRY_MS);
  }

  /** Whatever gathered while the last statement ran goes in one, in order. */
  const flush = async (): Promise<void> => {
    const payloads = queued;
    queued = [];
    await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`
      .execute(db)
      .catch((error: unknown) => logFailure(log, 'Sending events', error));
  };

  await connect();
  return {
    send(event) {
      if (queued.push(JSON.stringify({ instance: self, event })) === 1) sending = sending.then(flush);
    },
    listen: (given) => void (listener = given),
    async close() {
      closed = true;
      clearTimeout(retry);
      await sending;
      await client?.end();
    },
  };
}
