/** Makes docs/sample-vrf.pdf. */
import { heatRecoveryCertificate } from '../../core/test/heatRecovery';
import { OUTDOOR, photo, writeSample } from './samples';

await writeSample('sample-vrf', 'EX-2027-00002', {
  ...heatRecoveryCertificate(),
  photos: [await photo(OUTDOOR, 'Outdoor module 1')],
});
