import { expect } from '@playwright/test';
import PostalMime from 'postal-mime';
import { readPdf } from '../../core/test/readPdf';
import { download } from './actions';

function checked(name, bytes) {
  const pdf = readPdf(bytes);
  expect(pdf.complaints).toEqual([]);
  return { name, bytes, ...pdf };
}

/** The PDF that a button downloads. White space in `text` is single spaces, so a row reads "Label value". */
export async function downloadPdf(page, buttonName = 'Save PDF') {
  const { name, bytes } = await download(page, buttonName);
  return checked(name, bytes);
}

/** From the Email PDF screen: the draft as an independent parser reads it, with its PDFs. */
export async function downloadEmail(page) {
  const email = await PostalMime.parse((await download(page, 'Download email draft')).bytes);
  const pdfs = email.attachments.map(({ filename, content }) => checked(filename, Buffer.from(content as ArrayBuffer)));
  return { ...email, pdfs };
}
