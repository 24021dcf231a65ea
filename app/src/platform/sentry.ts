import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

const BUNDLE_FILE = /[\w.-]+\.(?:js|bundle|jsbundle|hbc)$/;

/**
 * Builds a new event from the few fields that cannot hold what a user typed. An error's message can, and a stack's
 * text starts with the message, so a frame keeps only its place in a bundle. Source maps give back the names.
 */
export function scrub(event: Sentry.ErrorEvent): Sentry.ErrorEvent | null {
  const values = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type: type?.endsWith('Error') ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: stacktrace?.frames?.flatMap(({ filename = '', lineno, colno }) => {
        const file = BUNDLE_FILE.exec(filename)?.[0];
        return file && lineno ? { filename: `app:///${file}`, lineno, colno } : [];
      }),
    },
  }));
  if (!values) return null;
  const { event_id, timestamp, platform, level, release, dist, environment, debug_meta } = event;
  const tags = { os: `${Platform.OS} ${Platform.Version}` };
  return {
    type: undefined,
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    debug_meta,
    tags,
    exception: { values },
  };
}

export function startSentry(dsn: string): (error: unknown) => void {
  Sentry.init({
    dsn,
    // Native crash reports never pass through `beforeSend`. Without them, an event that cannot be sent is dropped.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: scrub,
  });
  return (error) => void Sentry.captureException(error);
}
