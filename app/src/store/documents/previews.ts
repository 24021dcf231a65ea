import { blankCertificate } from '@hvac/core/certificates/blank';
import { certificatePages } from '@hvac/core/documents/certificate/pages';
import { numberOf } from '@hvac/core/documents/certificate/source';
import { runsOfPages, withPictures } from '@hvac/core/documents/files';
import type { Page } from '@hvac/core/documents/layout/marks';
import type { Brand } from '@hvac/core/documents/layout/sheets';
import { toHtml } from '@hvac/core/documents/render/html';
import type { Id } from '@hvac/core/records/common';
import { listCertificates } from '../../data/certificates/list';
import { certificateSource, snapshotNow } from '../../data/documents/source';
import { loadFonts } from '../../platform/fonts';
import { getClient } from '../client';
import { newPdfMaker } from './pdfMaker';

const PHOTOS_SHOWN = 12;

export interface Preview {
  html: string;
  number: string;
  /** The pages that `html` holds, counted from 1. */
  first: number;
  last: number;
  pageCount: number;
  missing: string[];
}

async function shown(pages: Page[]): Promise<Pick<Preview, 'html' | 'missing'>> {
  const [printable, fonts] = await Promise.all([withPictures({ title: 'Preview', pages }, newPdfMaker()), loadFonts()]);
  return { html: toHtml(printable, fonts), missing: printable.missing };
}

/** Page one alone, or the run of pages with that index. A run holds few photos, however many there are. */
export async function previewOf(id: Id, run: number | 'cover'): Promise<Preview> {
  const source = await certificateSource(getClient(), id);
  const all = certificatePages(source);
  const runs = runsOfPages(all, PHOTOS_SHOWN);
  const pages = run === 'cover' ? all.slice(0, 1) : (runs[Math.min(run, runs.length - 1)] ?? []);
  const first = all.indexOf(pages[0] ?? []) + 1;
  return {
    ...(await shown(pages)),
    number: numberOf(source),
    first,
    last: first + pages.length - 1,
    pageCount: all.length,
  };
}

/** Page one of the latest certificate, or of a blank one, as it would look with that branding. */
export async function brandingPreview(branding: Partial<Brand>): Promise<string> {
  const client = getClient();
  const [latest] = await listCertificates(client.records, { limit: 1 });
  const source = latest ? await certificateSource(client, latest.id) : null;
  const actor = { memberId: client.memberId, memberName: '', at: client.clock.now().toISOString() };
  const body = source?.certificate ?? blankCertificate('commissioning', actor);
  const now = await snapshotNow(client, body);
  const certificate = { ...body, photos: [], snapshot: { ...now, company: { ...now.company, ...branding } } };
  const pages = certificatePages({ certificate, issue: source?.issue ?? null, supersededBy: null });
  return (await shown(pages.slice(0, 1))).html;
}
