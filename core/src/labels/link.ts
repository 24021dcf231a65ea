const PROBLEMS = {
  off: 'Bluetooth is off. Turn it on and try again.',
  denied: 'Bluetooth is not allowed for this app. Allow it in settings.',
  unsupported: "This device or browser can't use Bluetooth printers. Use the system print service.",
  locationOff: 'This version of Android finds Bluetooth devices only while Location is on. Turn it on and try again.',
  unreachable: "Couldn't reach the printer. Check that it is on, nearby and not connected to another phone.",
  notAPrinter: "That device doesn't offer a printing service that this app knows. Choose another.",
  dropped: 'The connection to the printer dropped part-way. Turn the printer off and on, move closer and print again.',
};

export type PrinterProblem = keyof typeof PROBLEMS;

export class PrinterError extends Error {
  constructor(
    readonly problem: PrinterProblem,
    cause?: unknown,
  ) {
    super(PROBLEMS[problem], { cause });
  }
}

const standard = (short: string): string => `0000${short}-0000-1000-8000-00805f9b34fb`;

/** Where label printers take their data. A service does not reveal the language, so any of them serves any profile. */
export const PRINTER_PORTS: readonly { service: string; characteristic: string }[] = [
  { service: '38eb4a80-c570-11e3-9507-0002a5d5c51b', characteristic: '38eb4a82-c570-11e3-9507-0002a5d5c51b' },
  { service: standard('18f0'), characteristic: standard('2af1') },
  { service: standard('ff00'), characteristic: standard('ff02') },
];

export interface PrinterLink {
  /** Null where the platform does not say. */
  mtu: number | null;
  /** False when the printer takes writes without answering them. */
  acknowledges: boolean;
  write(piece: Uint8Array): Promise<unknown>;
  close(): Promise<unknown>;
}

const LEAST_MTU = 23;
const HEADER_BYTES = 3;
const LONGEST_VALUE = 512;
/** With no answers to wait for, a pause is all that keeps a small printer's buffer from overflowing. */
const PACE_MS = 15;
/** A printer drops what it has not yet printed when the link closes. */
const DRAIN_MS = 1500;

const wait = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/** Sends a job in pieces that fit the link, one at a time, and then closes it. */
export async function sendJob(
  link: PrinterLink,
  job: Uint8Array,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const size = Math.min(Math.max(link.mtu ?? 0, LEAST_MTU) - HEADER_BYTES, LONGEST_VALUE);
  try {
    for (let at = 0; at < job.length; at += size) {
      await link.write(job.slice(at, at + size));
      if (!link.acknowledges) await wait(PACE_MS);
      onProgress(Math.min(1, (at + size) / job.length));
    }
    await wait(DRAIN_MS);
  } catch (cause) {
    throw new PrinterError('dropped', cause);
  } finally {
    // Closing a link that has already gone rejects.
    await link.close().catch(() => undefined);
  }
}
