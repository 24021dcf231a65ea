import { isVrf } from '../../customers/systems';
import { choice, figure, optionsOf, plain, text, type Section } from '../fields';
import type { Certificate } from '../records';

export function startUpSection({ equipment, startUp }: Certificate): Section {
  const more = !isVrf(equipment);
  const results = optionsOf({ passed: 'Passed', failed: 'Failed' }, 'failed');
  const fields = [
    choice('startUp.testRun', 'Automatic test run', results, { more }),
    text('startUp.errorCode', 'Error code', 'code', { more }),
    text('startUp.settings', 'Switch and field settings changed', 'long', { more }),
  ];
  return {
    title: 'Start-up',
    groups: [{ key: 'startUp', fields, moreLabel: 'Test run and field settings' }],
    failed: startUp.testRun === 'failed',
  };
}

export function warrantySection({ warranty, visitDate }: Certificate): Section {
  const { registerBy, reference } = warranty;
  const missed = reference.trim() === '' && registerBy !== null && visitDate !== null && registerBy < visitDate;
  const fields = [
    figure('warranty.years', 'Warranty term', 'years', { more: true, usual: [1, 12] }),
    plain('date', 'warranty.registerBy', 'Register by', {
      more: true,
      hint: 'It shows in Due until it is marked registered',
      ask: missed && 'This is before the visit',
    }),
    text('warranty.reference', 'Registration reference', 'code', { more: true, hint: 'If it is already registered' }),
  ];
  return { title: 'Warranty', groups: [{ key: 'warranty', fields, moreLabel: 'Term and registration' }] };
}
