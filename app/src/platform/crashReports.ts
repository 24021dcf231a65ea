import { onDemand } from '../onDemand';

type Report = (error: unknown) => void;

let report: Report | undefined;

/** Off unless the app was built with a DSN, in which case alone the library is bundled. */
export function startCrashReports(): void {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    const loadSentry = onDemand(() => import('./sentry'));
    loadSentry()
      .then(({ startSentry }) => (report = startSentry(dsn)))
      .catch(() => undefined);
  }
}

export function reportCrash(error: unknown): void {
  report?.(error);
}
