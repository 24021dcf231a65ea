/// <reference types="web-bluetooth" />
import { PRINTER_PORTS, PrinterError } from '@hvac/core/labels/link';
import type * as Phone from './bluetooth';

/** A page holds a device only while it is open, so after a reload the browser asks for the printer again, by name. */
const chosen = new Map<string, BluetoothDevice>();

async function choose(
  filter: { acceptAllDevices: true } | { filters: BluetoothLEScanFilter[] },
): Promise<BluetoothDevice | null> {
  if (!navigator.bluetooth) throw new PrinterError('unsupported');
  if (!(await navigator.bluetooth.getAvailability())) throw new PrinterError('off');
  try {
    return await navigator.bluetooth.requestDevice({
      ...filter,
      optionalServices: PRINTER_PORTS.map(({ service }) => service),
    });
  } catch (error) {
    // This is how the browser reports that its chooser was closed.
    if ((error as Error).name === 'NotFoundError') return null;
    throw new PrinterError('denied', error);
  }
}

export const findPrinters: typeof Phone.findPrinters = async () => {
  const device = await choose({ acceptAllDevices: true });
  if (!device) return [];
  chosen.set(device.id, device);
  return [{ id: device.id, name: device.name ?? 'Printer' }];
};

async function findPort(server: BluetoothRemoteGATTServer): Promise<BluetoothRemoteGATTCharacteristic> {
  for (const { service, characteristic } of PRINTER_PORTS) {
    try {
      return await (await server.getPrimaryService(service)).getCharacteristic(characteristic);
    } catch (error) {
      if ((error as Error).name !== 'NotFoundError') throw error;
    }
  }
  throw new PrinterError('notAPrinter');
}

export const connectPrinter: typeof Phone.connectPrinter = async ({ id, name }) => {
  const device = chosen.get(id) ?? (await choose({ filters: [{ name }] }));
  const server = device?.gatt;
  if (!server) throw new PrinterError('unreachable');
  chosen.set(id, device);
  try {
    const port = await findPort(await server.connect());
    const acknowledges = port.properties.write;
    return {
      mtu: null,
      acknowledges,
      write: (piece) =>
        port[acknowledges ? 'writeValueWithResponse' : 'writeValueWithoutResponse'](piece as BufferSource),
      close: async () => server.disconnect(),
    };
  } catch (error) {
    server.disconnect();
    throw error instanceof PrinterError ? error : new PrinterError('unreachable', error);
  }
};
