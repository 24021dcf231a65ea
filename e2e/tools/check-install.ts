/** Installs the product outside the checkout, from `npm pack` and from its git URL, and issues a certificate on each. */
import { chromium, expect } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { root } from '../../scripts/run';
import { installTools } from '../../scripts/tools';
import { signUp } from '../support/account';
import { text } from '../support/actions';
import { launchOptions, phone } from '../support/browser';
import { issueCertificate } from '../support/editor';
import { downloadPdf } from '../support/pdf';
import { launchServer } from '../support/server';

const scratch = mkdtempSync(join(tmpdir(), 'hvac-install-'));
const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, stdio: 'inherit' });

async function issueFrom(name, source) {
  const folder = join(scratch, name);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', source);
  const server = await launchServer({ cli: join(folder, 'node_modules/.bin/hvac-cert') });
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ ...phone, baseURL: server.url });
    await signUp(page);
    await issueCertificate(page);
    await text(page, /PC-\d{4}-00001/).waitFor();
    expect((await downloadPdf(page)).text).toMatch(/PC-\d{4}-00001/);
    console.log(`The ${name} install issued certificate 00001.`);
  } finally {
    await browser.close();
    await server.dispose();
  }
}

installTools();
try {
  npm(root, 'pack', '--silent', '--pack-destination', scratch);
  await issueFrom('packed', join(scratch, readdirSync(scratch)[0]));
  await issueFrom('git', `git+${pathToFileURL(root)}`);
} finally {
  rmSync(scratch, { recursive: true });
}
