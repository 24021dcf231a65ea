import { Refusal } from './refusal';

export type Log = (line: string) => void;

/** Logs an error's type, code and stack, and never its message, in which a driver may quote a value. */
export function logFailure(log: Log, during: string, error: unknown): void {
  const { name, code, stack } = Object(error) as NodeJS.ErrnoException;
  const frames = (stack ?? '').split('\n').filter((line) => line.startsWith('    at '));
  log([`${during} failed: ${name} ${code ?? ''}`, ...frames].join('\n'));
}

/** What to tell a device about an error. Anything unexpected is logged and not described. */
export function asRefusal(log: Log, during: string, error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  logFailure(log, during, error);
  return new Refusal('serverError');
}
