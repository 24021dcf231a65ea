import { PRINTER_PORTS, PrinterError, type PrinterLink, type PrinterProblem } from '@hvac/core/labels/link';
import { base64 } from '@scure/base';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, State, type Characteristic, type Device } from 'react-native-ble-plx';

export interface FoundPrinter {
  id: string;
  name: string;
}

const SEARCH_MS = 6000;
const CONNECT_MS = 10_000;
const START_MS = 30_000;

const STATE_PROBLEMS: Partial<Record<State, PrinterProblem>> = {
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

const ERROR_PROBLEMS: Partial<Record<BleErrorCode, PrinterProblem>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

function explained(error: unknown): PrinterError {
  if (error instanceof PrinterError) return error;
  return new PrinterError(ERROR_PROBLEMS[(error as { errorCode: BleErrorCode }).errorCode] ?? 'unreachable', error);
}

async function isAllowedOnAndroid(): Promise<boolean> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const needed = Number(Platform.Version) >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  const answers = await PermissionsAndroid.requestMultiple(needed);
  return needed.every((permission) => answers[permission] === PermissionsAndroid.RESULTS.GRANTED);
}

let shared: BleManager | undefined;

/** Making the manager is what prompts on iOS, and its state is unknown until the prompt is answered. */
async function readyManager(): Promise<BleManager> {
  if (Platform.OS === 'android' && !(await isAllowedOnAndroid())) throw new PrinterError('denied');
  const manager = (shared ??= new BleManager());
  const state = await new Promise<State>((resolve) => {
    const timer = setTimeout(() => settle(State.PoweredOff), START_MS);
    const watch = manager.onStateChange((now) => now !== State.Unknown && now !== State.Resetting && settle(now), true);
    function settle(now: State): void {
      clearTimeout(timer);
      watch.remove();
      resolve(now);
    }
  });
  const problem = STATE_PROBLEMS[state];
  if (problem) throw new PrinterError(problem);
  return manager;
}

/** Named devices nearby, the closest first. Few printers advertise their service, so none is filtered out by it. */
export async function findPrinters(): Promise<FoundPrinter[]> {
  const manager = await readyManager();
  const found = new Map<string, FoundPrinter & { rssi: number }>();
  try {
    await new Promise((resolve, reject) => {
      setTimeout(resolve, SEARCH_MS);
      manager
        .startDeviceScan(null, null, (error, device) => {
          const name = device?.localName ?? device?.name;
          if (error) reject(error);
          else if (device && name) found.set(device.id, { id: device.id, name, rssi: device.rssi ?? -127 });
        })
        .catch(reject);
    });
  } catch (error) {
    throw explained(error);
  } finally {
    await manager.stopDeviceScan();
  }
  return [...found.values()].sort((a, b) => b.rssi - a.rssi).map(({ id, name }) => ({ id, name }));
}

async function findPort(device: Device): Promise<Characteristic> {
  await device.discoverAllServicesAndCharacteristics();
  const offered = (await device.services()).map(({ uuid }) => uuid);
  for (const { service, characteristic } of PRINTER_PORTS.filter((port) => offered.includes(port.service))) {
    const port = (await device.characteristicsForService(service)).find(({ uuid }) => uuid === characteristic);
    if (port) return port;
  }
  throw new PrinterError('notAPrinter');
}

export async function connectPrinter({ id }: FoundPrinter): Promise<PrinterLink> {
  const manager = await readyManager();
  const close = (): Promise<unknown> => manager.cancelDeviceConnection(id);
  try {
    const device = await manager.connectToDevice(id, { requestMTU: 185, timeout: CONNECT_MS });
    const port = await findPort(device);
    const acknowledges = port.isWritableWithResponse;
    const write = (piece: Uint8Array): Promise<unknown> =>
      acknowledges ? port.writeWithResponse(base64.encode(piece)) : port.writeWithoutResponse(base64.encode(piece));
    return { mtu: device.mtu, acknowledges, write, close };
  } catch (error) {
    await close().catch(() => undefined);
    throw explained(error);
  }
}
