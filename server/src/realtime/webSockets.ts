import type { Server } from 'node:http';
import { LIMITS } from '@hvac/core/protocol/limits';
import { type WebSocket, WebSocketServer } from 'ws';
import { isLocal } from '../config/config';
import { isFromThisComputer } from '../config/loopback';
import type { Context } from '../context';
import { Connection } from './connection';
import { HEARTBEAT_MS, RESTART } from './hub';

const NORMAL = 1000;
/** A device that has stopped reading is dropped, and catches up by pulling. */
const MAX_UNREAD_BYTES = 8 * 1024 * 1024;

export interface WebSockets {
  /** Asks every device to reconnect, and resolves when their frames in hand are dealt with. */
  close(): Promise<void>;
  terminate(): void;
}

/** A page at another origin gains nothing by connecting: the token comes in a frame, never in a cookie. */
export function serveWebSockets(context: Context, server: Server): WebSockets {
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: LIMITS.frameBytes,
    clientTracking: false,
  });
  const open = new Map<WebSocket, { connection: Connection; isAlive: boolean }>();

  const adopt = (socket: WebSocket): void => {
    const connection = new Connection(context, {
      send: (frame) => (socket.bufferedAmount > MAX_UNREAD_BYTES ? socket.terminate() : socket.send(frame)),
      close: (code) => socket.close(code),
    });
    const state = { connection, isAlive: true };
    open.set(socket, state);
    socket.on('message', (data: Buffer) => connection.receive(data));
    socket.on('pong', () => (state.isAlive = true));
    // The library has already answered a broken or oversized frame with its close code.
    socket.on('error', () => void connection.close(NORMAL));
    socket.on('close', () => void connection.close(NORMAL).then(() => open.delete(socket)));
  };

  server.on('upgrade', (request, socket, head) => {
    if (!isLocal(context.config) || isFromThisComputer(request.headers))
      return sockets.handleUpgrade(request, socket, head, adopt);
    socket
      .on('error', () => undefined)
      .end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n', () => socket.destroy());
  });

  const timer = setInterval(() => {
    for (const [socket, state] of open) {
      if (state.isAlive) socket.ping();
      else socket.terminate();
      state.isAlive = false;
    }
  }, HEARTBEAT_MS).unref();

  return {
    async close() {
      clearInterval(timer);
      sockets.close();
      await Promise.all([...open.values()].map(({ connection }) => connection.close(RESTART)));
    },
    terminate: () => open.forEach((_, socket) => socket.terminate()),
  };
}
