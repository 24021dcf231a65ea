import { expect, test } from 'vitest';
import { splitCertificate } from '../../test/certificates';
import { problemsOf } from './problems';

function asked(category, grams, fields = {}, equipment = {}) {
  const draft = { ...splitCertificate(), ...fields };
  const signer = { id: 'al', displayName: 'Al', fgasOperativeNo: '', category };
  return problemsOf({
    ...draft,
    equipment: { ...draft.equipment, factoryChargeGrams: grams, additionalChargeGrams: null, ...equipment },
    engineerSignature: { ...draft.engineerSignature, signer },
  }).find(({ path }) => path === 'engineerSignature');
}
const check = { type: 'serviceQuick', gasLines: [], leakCheck: { ...splitCertificate().leakCheck, result: 'noLeak' } };

test('asks, and never blocks, when the signer’s category does not cover the work', () => {
  expect(asked('II', 3000)).toMatchObject({ kind: 'odd', message: expect.stringContaining('under 3 kg') });
  expect(asked('II', null).message).toContain('not recorded');
  expect(asked('IV', 500).message).toContain('does not cover installing');
  expect(asked('III', 500, check).message).toContain('does not cover leak checks');
  const covered = [
    asked('I', 90_000),
    asked('II', 2999),
    asked('II', 5999, {}, { hermetic: true }),
    asked('II', 90_000, check),
    asked('IV', 90_000, check),
  ];
  expect(covered.filter(Boolean)).toEqual([]);
});
