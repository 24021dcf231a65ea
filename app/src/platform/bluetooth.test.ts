import { sendJob } from '@hvac/core/labels/link';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import * as phone from './bluetooth';
import * as browser from './bluetooth.web';

const SERVICE = '000018f0-0000-1000-8000-00805f9b34fb';
const PORT = '00002af1-0000-1000-8000-00805f9b34fb';
const PRINTER = { id: 'AA:01', name: 'P200' };
const JOB = Uint8Array.from({ length: 1010 }, (_, at) => at % 251);

const world = vi.hoisted(() => ({ platform: { OS: 'android', Version: 34 }, now: null }));

/** A printer that refuses a piece too long for its link, or one sent before the last was answered. */
function mockPrinter() {
  const printer = {
    state: 'PoweredOn',
    permission: 'granted',
    asked: [],
    mtu: 23,
    service: SERVICE,
    answers: true,
    dropAfter: Infinity,
    pieces: [],
    writing: false,
    lastWriteAt: 0,
    closedAt: null,
    async take(bytes) {
      if (printer.writing || bytes.length > printer.mtu - 3) throw new Error('Overrun');
      if (printer.pieces.length >= printer.dropAfter)
        throw Object.assign(new Error('Disconnected'), { errorCode: 201 });
      printer.writing = true;
      await new Promise((resolve) => setTimeout(resolve, 5));
      printer.pieces.push(Buffer.from(bytes));
      Object.assign(printer, { writing: false, lastWriteAt: Date.now() });
    },
    close: () => void (printer.closedAt = Date.now()),
  };
  return printer;
}

vi.mock('react-native', () => ({
  Platform: world.platform,
  PermissionsAndroid: {
    PERMISSIONS: { BLUETOOTH_SCAN: 'scan', BLUETOOTH_CONNECT: 'connect', ACCESS_FINE_LOCATION: 'location' },
    RESULTS: { GRANTED: 'granted' },
    requestMultiple: async (names) =>
      Object.fromEntries((world.now.asked = names).map((name) => [name, world.now.permission])),
  },
}));

vi.mock('react-native-ble-plx', () => ({
  State: Object.fromEntries(
    ['Unknown', 'Resetting', 'Unsupported', 'Unauthorized', 'PoweredOff', 'PoweredOn'].map((s) => [s, s]),
  ),
  BleErrorCode: {
    BluetoothUnsupported: 100,
    BluetoothUnauthorized: 101,
    BluetoothPoweredOff: 102,
    LocationServicesDisabled: 601,
  },
  BleManager: class {
    onStateChange(listener) {
      setTimeout(() => listener('Unknown'), 1);
      setTimeout(() => listener(world.now.state), 50);
      return { remove() {} };
    }
    async startDeviceScan(_uuids, _options, listener) {
      for (const device of [
        { id: 'far', name: 'TV', rssi: -90 },
        { id: 'anonymous', rssi: -30 },
        { ...PRINTER, rssi: -40 },
      ])
        listener(null, device);
    }
    async stopDeviceScan() {}
    cancelDeviceConnection = async () => world.now.close();
    async connectToDevice(id) {
      if (id !== PRINTER.id) throw Object.assign(new Error('Timed out'), { errorCode: 2 });
      const { mtu, service, answers, take } = world.now;
      const write = (text) => take(Buffer.from(text, 'base64'));
      const port = {
        uuid: PORT,
        isWritableWithResponse: answers,
        [answers ? 'writeWithResponse' : 'writeWithoutResponse']: write,
      };
      return {
        mtu,
        discoverAllServicesAndCharacteristics: async () => {},
        services: async () => [{ uuid: service }],
        characteristicsForService: async () => [port],
      };
    }
  },
}));

const refusal = (name) => Promise.reject(new DOMException('', name));

function webBluetooth(printer) {
  const port = () => ({
    properties: { write: printer.answers },
    [printer.answers ? 'writeValueWithResponse' : 'writeValueWithoutResponse']: printer.take,
  });
  const service = { getCharacteristic: async (uuid) => (uuid === PORT ? port() : refusal('NotFoundError')) };
  const gatt = {
    connect: async () => gatt,
    disconnect: printer.close,
    getPrimaryService: async (uuid) => (uuid === printer.service ? service : refusal('NotFoundError')),
  };
  return {
    getAvailability: async () => printer.state === 'PoweredOn',
    requestDevice: async () => (printer.permission === 'granted' ? { ...PRINTER, gatt } : refusal('SecurityError')),
  };
}

/** Runs the clock until the work ends, and gives its result or its error. */
async function outcome(work) {
  const settled = work.catch((error) => error);
  await vi.runAllTimersAsync();
  return settled;
}

let printer;
beforeEach(() => {
  vi.useFakeTimers();
  printer = world.now = mockPrinter();
  Object.assign(world.platform, { OS: 'android', Version: 34 });
  vi.stubGlobal('navigator', { bluetooth: webBluetooth(printer) });
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

describe.each([
  ['a phone', phone],
  ['a browser', browser],
])('on %s', (_, adapter) => {
  const print = () =>
    outcome(
      adapter.findPrinters().then(async ([found]) => sendJob(await adapter.connectPrinter(found), JOB, () => {})),
    );

  test.each([true, false])('a job arrives whole over a 23-byte MTU (writes answered: %s)', async (answers) => {
    printer.answers = answers;
    expect(await print()).toBeUndefined();
    expect(Buffer.concat(printer.pieces)).toEqual(Buffer.from(JOB));
    expect(printer.pieces).toHaveLength(51);
    expect(printer.closedAt - printer.lastWriteAt).toBeGreaterThanOrEqual(1000);
  });

  test.each([
    [{ state: 'PoweredOff' }, /Bluetooth is off/],
    [{ permission: 'denied' }, /not allowed/],
    [{ service: 'other' }, /doesn't offer a printing service/],
    [{ dropAfter: 7 }, /dropped part-way/],
  ])('%o is explained', async (fault, message) => {
    Object.assign(printer, fault);
    expect((await print()).message).toMatch(message);
    expect(printer.closedAt !== null).toBe('service' in fault || 'dropAfter' in fault);
  });
});

test('a phone lists named devices, the closest first, and uses a wider MTU', async () => {
  expect(await outcome(phone.findPrinters())).toEqual([PRINTER, { id: 'far', name: 'TV' }]);
  expect(printer.asked).toEqual(['scan', 'connect']);
  printer.mtu = 185;
  await outcome(sendJob(await outcome(phone.connectPrinter(PRINTER)), JOB, () => {}));
  expect(printer.pieces.map(({ length }) => length)).toEqual([182, 182, 182, 182, 182, 100]);
});

test('older Android asks for location, iOS reports a refusal by its state, and an absent printer is named as that', async () => {
  world.platform.Version = 30;
  expect((await outcome(phone.connectPrinter({ id: 'gone', name: 'Old' }))).problem).toBe('unreachable');
  expect(printer.asked).toEqual(['location']);
  world.platform.OS = 'ios';
  printer.state = 'Unauthorized';
  expect((await outcome(phone.findPrinters())).problem).toBe('denied');
});
