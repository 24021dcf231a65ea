import { describe, expect, it } from 'vitest';
import { certificates, releasedCompany } from './company';
import { changedWords, pinnedText, printedText, SAME_WORDS } from './wording';

it('prints every locked format 1 certificate with the words and figures that it had', async () => {
  const { office } = await releasedCompany();
  const locked = Object.entries(certificates).filter(([, { body }]) => body.status !== 'draft');
  expect(locked).toHaveLength(16);
  for (const [name, { id }] of locked) {
    expect.soft(changedWords(pinnedText(name), await printedText(office, id)), name).toEqual(SAME_WORDS);
  }
});

describe('the comparison', () => {
  const text = pinnedText('vrf');

  it('overlooks blocks that move and a table that crosses onto a new page', () => {
    const [first, second, ...rest] = text.split('\f');
    const turn = [
      'PC-2026-00003 · Fingerprint' + /Fingerprint( \S+)/.exec(text)[1] + '  Page 1 of 16',
      '\fPennine Cooling  Commissioning certificate PC-2026-00003',
      'Indoor units (continued)',
      'Indoor unit  Model  Serial number  Location',
    ];
    const divided = first.replace(/Office 3\n/, `$&${turn.join('\n')}\n`);
    expect(divided).not.toBe(first);
    expect(changedWords(text, [second, divided, ...rest].join('\f'))).toEqual(SAME_WORDS);
  });

  it.each([
    ['52.20 t', '52.2 t', ['52.20'], ['52.2']],
    ['−0.2 kg', '0.2 kg', ['−'], []],
    ['Rise while held', 'Rise when held', ['while'], ['when']],
    ['Ceiling', 'Ceiling Pass', [], ['Pass']],
    ['PC-2026-00003', 'PC-2026-00004', [], ['PC-2026-00004']],
  ])('notices "%s" becoming "%s"', (from, to, lost, added) => {
    expect(changedWords(text, text.replace(from, to))).toEqual({ lost, added });
  });
});
