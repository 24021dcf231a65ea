import { expect, test } from 'vitest';
import { splitCertificate } from '../../../test/certificates';
import { altersSignedContent } from '../edit';
import { inNorthernIreland } from './region';

test.each([
  '4 Quay St, Belfast BT1 3AB',
  'bt486hq',
  'Derry BT48  6HQ, UK',
  'Belfast BT12\nUnit 4',
  'Newry, Co. Down',
  'Omagh, N. Ireland',
])('%j is in Northern Ireland', (address) => expect(inNorthernIreland(address)).toBe(true));

test.each(['Unit BT1, Mill Lane, Leeds LS1 4AB', 'BT Tower, London W1T 4JZ', 'Downing Street', 'Dublin, Ireland', ''])(
  '%j is not',
  (address) => expect(inNorthernIreland(address)).toBe(false),
);

test('answering the question at submit keeps the signatures, and a new address does not', () => {
  const signed = splitCertificate();
  const withSite = (fields) => ({ ...signed, site: { ...signed.site, ...fields } });
  expect(altersSignedContent(signed, withSite({ region: 'NI' }))).toBe(false);
  expect(altersSignedContent(signed, withSite({ address: 'Elsewhere' }))).toBe(true);
});
