/** What the sample certificates share. The logo and photos are drawn here. */
import { chromium } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { submit } from '../../core/src/certificates/submit';
import type { Certificate } from '../../core/src/certificates/records';
import type { Photo } from '../../core/src/records/common';
import { certificatePages } from '../../core/src/documents/certificate/pages';
import type { CertificateSource } from '../../core/src/documents/certificate/source';
import { makePdf } from '../../core/src/documents/files';
import { actor, company } from '../../core/test/certificates';
import { fonts, mediaStore } from '../../core/test/documents';
import { firstEngineer } from '../../core/test/heatRecovery';
import { chromiumPath } from '../../scripts/tools';

const LOGO = `<rect width="180" height="180" y="10" rx="40" fill="#0B1E3F"/>
<g stroke="#FF6B00" stroke-width="14" stroke-linecap="round" fill="none"><path d="M36 68h70a18 18 0 1 0-18-18M36 100h108M36 132h70a18 18 0 1 1-18 18"/></g>
<text x="208" y="98" font-size="84" fill="#0B1E3F">Example</text><text x="211" y="158" font-size="44" letter-spacing="15" fill="#C2410C">COOLING</text>`;

export const OUTDOOR = `<rect width="800" height="600" fill="#C9B29B"/><rect y="520" width="800" height="80" fill="#8A8F96"/>
<path d="M650 380h60V0" fill="none" stroke="#30343B" stroke-width="26"/><path d="M210 470v50M570 470v50" stroke="#30343B" stroke-width="60"/>
<rect x="130" y="140" width="520" height="345" rx="14" fill="#F1EFE7"/><rect x="530" y="190" width="80" height="60" rx="4" fill="#C8CDD4"/>
<circle cx="320" cy="312" r="140" fill="#3A4048"/>${[30, 58, 86, 114, 140].map((r) => `<circle cx="320" cy="312" r="${r}" fill="none" stroke="#DADDE2" stroke-width="5"/>`).join('')}`;

export const INDOOR = `<rect width="800" height="600" fill="#CBD9E0"/><rect width="800" height="70" fill="#EEF2F4"/>
<rect x="110" y="200" width="590" height="190" rx="30" fill="#B5C4CC"/><rect x="100" y="180" width="600" height="195" rx="30" fill="#FFF"/>
<rect x="140" y="328" width="520" height="20" rx="10" fill="#59626C"/><circle cx="640" cy="296" r="6" fill="#2BB673"/>`;

const browser = await chromium.launch({ executablePath: chromiumPath() });
const page = await browser.newPage();
const media = mediaStore();

async function drawn(shapes: string, width: number, height: number, type: 'png' | 'jpeg'): Promise<Buffer> {
  const style = `@font-face{font-family:Inter;src:url(data:font/ttf;base64,${fonts.bold})}svg{font-family:Inter}`;
  await page.setContent(`<style>${style}</style><svg width="${width}" height="${height}">${shapes}</svg>`);
  return page.locator('svg').screenshot({ type, omitBackground: type === 'png' });
}

export async function photo(shapes: string, caption: string): Promise<Photo> {
  return {
    image: media.keep(new Uint8Array(await drawn(shapes, 800, 600, 'jpeg')), 'image/jpeg', 800, 600),
    caption,
    takenAt: actor.at,
  };
}

/** Issues the draft, and writes docs/NAME.pdf. Call it once, last. */
export async function writeSample(name: string, number: string, draft: Certificate): Promise<void> {
  const certificate = submit(draft, {
    actor,
    company: {
      ...company,
      name: 'Example Cooling Ltd',
      address: '1 Example Way\nAnytown AB1 3EF',
      phone: '01632 960123',
      email: 'office@example.com',
      fgasCertNo: 'SAMPLE-0001',
      footerText: 'Example Cooling Ltd is fictional. A company’s own footer text goes here.',
      logo: media.keep(new Uint8Array(await drawn(LOGO, 600, 200, 'png')), 'image/png', 600, 200),
    },
    engineer: firstEngineer,
    needsApproval: false,
  });
  await browser.close();

  const source = {
    certificate,
    issue: { number, issuedAt: actor.at },
    supersededBy: null,
  } as CertificateSource;
  const pages = certificatePages(source, 'SAMPLE – the company, people and readings are fictional');
  const { bytes } = await makePdf({ fileName: '', title: 'Sample commissioning certificate', pages }, media.pdfMaker);
  writeFileSync(`docs/${name}.pdf`, bytes);
}
