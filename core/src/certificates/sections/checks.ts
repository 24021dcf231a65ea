import { blankPartLine } from '../blank';
import { isContradictedPass } from '../concerns';
import { adding, choice, figure, optionsOf, removing, text, type Group, type Section } from '../fields';
import { RESULT_LABELS } from '../state';
import type { Certificate, ChecklistItem } from '../records';

export const ANSWERS: Record<NonNullable<ChecklistItem['answer']>, string> = {
  done: 'Done',
  failed: 'Failed',
  notApplicable: 'N/A',
};

export function checklistSection({ checklist, type }: Certificate): Section {
  const started = checklist.some(({ answer }) => answer !== null);
  return {
    title: type === 'commissioning' ? 'Installation checks' : 'Service tasks',
    groups: checklist.map(({ key, label, answer }, index) => ({
      key,
      title: label,
      row: { heading: 'Task', name: label },
      fields: [
        choice(
          `checklist.${index}.answer`,
          'Result',
          optionsOf(ANSWERS, 'failed'),
          started && !answer ? { printed: 'Not recorded' } : {},
        ),
        text(`checklist.${index}.note`, 'Note', 'text'),
      ],
    })),
    failed: checklist.some(({ answer }) => answer === 'failed'),
  };
}

export function partsSection({ parts }: Certificate): Section {
  const groups = parts.map(({ id }, index): Group => ({
    key: id,
    title: `Part ${index + 1}`,
    row: { heading: 'Part', name: String(index + 1) },
    fields: [
      text(`parts.${id}.description`, 'Description', 'text', { required: true }),
      figure(`parts.${id}.qty`, 'Quantity', 'count', { required: true, usual: [1, 100] }),
    ],
    remove: removing(`Remove part ${index + 1}`, 'parts', id),
  }));
  const adds = [adding('Add a part', 'parts', blankPartLine)];
  return { title: 'Parts replaced', groups: [...groups, { key: 'add', fields: [], adds }] };
}

function resultQuestion(certificate: Certificate): string | false {
  const { result, defects } = certificate;
  if (result === null) return 'None is given, so the certificate will say that it was not recorded';
  return result === 'passWithDefects' && defects.trim() === '' && 'No defects are described';
}

export function findingsSection(certificate: Certificate): Section {
  const fields = [
    choice('result', 'Overall result', optionsOf(RESULT_LABELS, 'fail'), {
      ask: resultQuestion(certificate),
      hint: isContradictedPass(certificate) && 'A failure or a hazard is recorded, so the Sign step asks why it passes',
    }),
    text('defects', 'Defects', 'long'),
    text('recommendations', 'Recommendations', 'long'),
  ];
  return { title: 'Findings', groups: [{ key: 'findings', fields }], failed: certificate.result === 'fail' };
}
