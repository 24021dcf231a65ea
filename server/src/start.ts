import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { backUp } from './commands/backup';
import { restore, type RestoreOptions, type RestoreReport } from './commands/restore';
import { OperatorError, readConfig, type Settings } from './config/config';
import type { Context } from './context';
import { type Clock, MINUTE_MS } from './time';
import { createProviders, type KeyUrls } from './identity/providers';
import type { Log } from './log';
import { openContext, type OpenContext } from './open';
import { InProcessSocket } from './realtime/inProcess';
import { serveWebSockets } from './realtime/webSockets';
import { doLeftoverChores } from './upkeep/chores';
import { startUpkeep } from './upkeep/sweep';

export interface ServerOptions {
  /** Without `DATA_DIR` everything is in memory, and without `PORT` a free one is picked. */
  settings?: Settings;
  clock?: Clock;
  log?: Log;
  keyUrls?: KeyUrls;
}

export interface RunningServer {
  url: string;
  port: number;
  context: Context;
  /** `/ws` with no network between. */
  openSocket(): WebSocket;
  backUp(folder: string): Promise<void>;
  /** For tests. The command of that name refuses to run beside a server. */
  restore(folder: string, options?: RestoreOptions): Promise<RestoreReport>;
  /** Stops taking requests, finishes those in hand and closes the database. */
  close(): Promise<void>;
}

/** How long a shutdown waits for requests in hand. */
const DRAIN_MS = 8_000;

async function listen(context: OpenContext, keyUrls: KeyUrls | undefined): Promise<RunningServer> {
  const { host, port: wanted } = context.config;
  await doLeftoverChores(context);
  // A large file on a weak signal needs longer than Node's five minutes, and a proxy's idle connections outlast its five seconds.
  const server = createServer(
    { requestTimeout: 20 * MINUTE_MS, keepAliveTimeout: 75_000 },
    createApp(context, createProviders(context, keyUrls)),
  );
  await once(server.listen({ port: wanted, host, backlog: 4_096 }), 'listening').catch(
    (error: NodeJS.ErrnoException) => {
      const cause = error.code === 'EADDRINUSE' ? 'another program is using it' : error.code;
      throw new OperatorError(`Cannot listen on ${host} port ${wanted}: ${cause}. Choose another with PORT or --port.`);
    },
  );
  const sockets = serveWebSockets(context, server);
  const stopUpkeep = startUpkeep(context);
  const { port } = server.address() as AddressInfo;

  const shutDown = async (): Promise<void> => {
    const drained = new Promise((resolve) => server.close(resolve));
    // A connection that finishes its request after `close` would otherwise be kept alive.
    const idle = setInterval(() => server.closeIdleConnections(), 20);
    const deadline = setTimeout(() => {
      server.closeAllConnections();
      sockets.terminate();
    }, DRAIN_MS);
    await Promise.all([drained, sockets.close(), stopUpkeep()]);
    clearInterval(idle);
    clearTimeout(deadline);
    await context.close();
  };
  let closing: Promise<void> | undefined;

  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${port}`,
    port,
    context,
    openSocket: () => new InProcessSocket(context) as unknown as WebSocket,
    backUp: (folder) => backUp(context, folder),
    restore: (folder, options) => restore(context, folder, options),
    close: () => (closing ??= shutDown()),
  };
}

export async function startServer({
  settings,
  clock,
  log = console.error,
  keyUrls,
}: ServerOptions = {}): Promise<RunningServer> {
  const config = readConfig({ PORT: '0', ...settings });
  const context = await openContext(config, clock ?? { now: () => new Date() }, log, { purpose: 'serve' });
  return listen(context, keyUrls).catch(async (error: unknown) => {
    await context.close();
    throw error;
  });
}
