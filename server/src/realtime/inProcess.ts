import type { Context } from '../context';
import { Connection } from './connection';

const [CONNECTING, OPEN, CLOSED] = [0, 1, 3];
type Listener = ((event: Event) => void) | null;

/** The part of a `WebSocket` that a device uses, joined to the server's own frame handling with no network between. */
export class InProcessSocket extends EventTarget {
  readyState: number = CONNECTING;
  binaryType: string = 'arraybuffer';
  onopen: Listener = null;
  onmessage: Listener = null;
  onclose: Listener = null;
  onerror: Listener = null;
  private readonly connection: Connection;

  constructor(context: Context) {
    super();
    this.connection = new Connection(context, {
      send: (frame) => this.emit('message', OPEN, { data: frame.slice().buffer }),
      close: (code) => this.emit('close', CLOSED, { code }),
    });
    this.emit('open', OPEN, {});
  }

  send(frame: Uint8Array | ArrayBuffer): void {
    this.connection.receive(Buffer.from(new Uint8Array(frame)));
  }

  close(code: number = 1000): void {
    void this.connection.close(code);
  }

  /** Later, as a real socket does, so that the caller can attach its listeners first. */
  private emit(type: 'open' | 'message' | 'close', state: number, fields: object): void {
    queueMicrotask(() => {
      if (this.readyState === CLOSED) return;
      this.readyState = state;
      const event = Object.assign(new Event(type), fields);
      this[`on${type}`]?.(event);
      this.dispatchEvent(event);
    });
  }
}
