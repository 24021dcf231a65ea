import { isRefusal, type Refused } from '../api/failures';
import type { Clock } from '../data/ports';

const HOLD_MS = 60_000;

/** A server with no room will have none a second later, so what it refused is not sent again at every round. */
export class Hold {
  private held: { refusal: Refused; at: number } | null = null;

  constructor(private readonly clock: Clock) {}

  /** While it holds, this rejects as the server last did, and `send` is not called. */
  async attempt<T>(send: () => Promise<T>): Promise<T> {
    const now = (): number => this.clock.now().getTime();
    if (this.held && Math.abs(now() - this.held.at) < HOLD_MS) throw this.held.refusal;
    try {
      return await send();
    } catch (error) {
      if (isRefusal(error, 'noRoom', 'suspended')) this.held = { refusal: error, at: now() };
      throw error;
    }
  }
}
