import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { zipWriter } from './zip';

test('entries are marked as readable Unix files, since unzip takes any other name for a DOS code page', async () => {
  const chunks = [];
  const zip = zipWriter(async (chunk) => void chunks.push(chunk));
  await zip.add('Siân Llŷr – Café.pdf', new Uint8Array([1]));
  await zip.end();
  const bytes = Buffer.concat(chunks);
  const entry = bytes.indexOf('PK\x01\x02');
  expect([bytes[entry + 5], bytes.readUInt16LE(entry + 40)]).toEqual([3, 0o100644]);
  expect(Object.keys(unzipSync(bytes))).toEqual(['Siân Llŷr – Café.pdf']);
});
