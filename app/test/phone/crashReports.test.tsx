import * as Sentry from '@sentry/react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { reportCrash, startCrashReports } from '../../src/platform/crashReports';
import { startSentry } from '../../src/platform/sentry';

const MARKER = 'Zebedee-Quillfeather';
const sent = [];
let reachable = true;

beforeAll(() => {
  global.__DEV__ = false;
  global.fetch = async (_url, { body }) => {
    if (!reachable) throw new TypeError('Network request failed');
    sent.push(typeof body === 'string' ? body : Buffer.from(body).toString());
    return { status: 200, headers: { get: () => null } };
  };
});

afterAll(() => Sentry.close());

test('without a DSN nothing starts', () => {
  startCrashReports();
  reportCrash(new Error(MARKER));
  expect(Sentry.getClient()).toBeUndefined();
});

test('an event keeps where the fault was and nothing that a user typed', async () => {
  const report = startSentry('http://key@127.0.0.1/1');
  Sentry.setUser({ email: `${MARKER}@example.com` });
  Sentry.setExtra('record', { name: MARKER });
  Sentry.addBreadcrumb({ message: MARKER });
  const error = new TypeError(`Bad customer ${MARKER}`, { cause: new Error(MARKER) });
  error.stack = `TypeError: Bad customer\n    at ${MARKER} (Mill Lane:4:2)\n    at saveDraft (http://127.0.0.1/index.js:12:34)`;
  report(error);
  report({ customer: MARKER });
  Sentry.captureMessage(MARKER);
  await Sentry.flush();
  expect(sent.join()).not.toContain(MARKER);
  expect(sent.join()).toMatch(/"type":"TypeError".*"lineno":12,"colno":34/);

  reachable = false;
  const before = sent.length;
  report(new RangeError('Offline'));
  await Sentry.flush();
  reachable = true;
  await Sentry.flush();
  expect(sent).toHaveLength(before);
});

test('a screen that throws gives way to an error screen, and Try again brings it back', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Flaky() {
    if (broken) throw new Error('Broken');
    return <Text>Mended</Text>;
  }
  const metrics = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
  };
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <ErrorBoundary>
        <Flaky />
      </ErrorBoundary>
    </SafeAreaProvider>,
  );
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
