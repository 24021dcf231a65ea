/** Makes docs/sample-certificate.pdf and the picture of its first page. */
import { execFileSync } from 'node:child_process';
import { signatureOf, splitCertificate } from '../../core/test/certificates';
import { INDOOR, OUTDOOR, photo, writeSample } from './samples';

await writeSample('sample-certificate', 'EX-2027-00001', {
  ...splitCertificate(),
  customer: { name: 'Sample Dental Practice', email: 'reception@example.com', phone: '01632 960456' },
  site: { address: '12 Sample Street\nAnytown AB1 2CD', region: 'GB' as const },
  recommendations: 'Rinse the indoor unit’s filters every month.',
  photos: [
    await photo(OUTDOOR, 'Outdoor unit on the rear wall'),
    await photo(INDOOR, 'Indoor unit in the consulting room'),
  ],
  engineerSignature: signatureOf('A. Engineer'),
  customerSignature: signatureOf('A. Customer'),
});
const picture = ['-png', '-r', '120', '-singlefile'];
execFileSync('pdftoppm', [...picture, 'docs/sample-certificate.pdf', 'docs/images/sample-certificate']);
