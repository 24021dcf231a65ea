import { customerKind } from '../customers/kinds';
import { timeCell } from '../records/cells';
import { defineKind, type Attachment } from '../records/definition';
import { byField } from '../records/merging';
import { job, jobItem } from './records';

export const jobKind = defineKind({
  kind: 'job',
  schema: job,
  version: 1,
  upgrades: {},
  parent: { field: 'customerId', of: customerKind },
  label: 'Job',
  name: ({ title }) => [title],
  merge: byField('notes'),
  traits: ['referable', 'takesChildren'],
  concerns: () => false,
  table: {
    name: 'Jobs',
    row: ({ body }, lookup) => ({
      Customer: lookup.body(customerKind, body.customerId)?.name,
      Job: body.title,
      Scheduled: timeCell(body.scheduledAt),
      Notes: body.notes,
    }),
  },
});

export const jobItemKind = defineKind({
  kind: 'jobItem',
  schema: jobItem,
  version: 1,
  upgrades: {},
  parent: { field: 'jobId', of: jobKind },
  label: 'Job folder item',
  name: (item) => (item.type === 'document' ? [item.name] : []),
  merge: byField(),
  traits: [],
  concerns: () => false,
  attachment: (item, lookup) => {
    if (item.type === 'certificate') return null;
    const { customerId, title = '' } = lookup.body(jobKind, item.jobId) ?? {};
    const folders: Attachment['path'] = [['Jobs'], ['Job', lookup.body(customerKind, customerId)?.name ?? '', title]];
    if (item.type === 'photo')
      return { file: item.photo.image, path: [...folders, ['Photo', 'Photo', item.photo.caption]] };
    const [, name = item.name, extension] = /^(.*)\.([a-z0-9]{1,8})$/is.exec(item.name) ?? [];
    return { file: item.file, path: [...folders, ['Document', name]], extension };
  },
  table: {
    name: 'Job folders',
    row: ({ id, body }, lookup) => ({
      Job: lookup.body(jobKind, body.jobId)?.title,
      Added: timeCell(body.addedAt),
      Certificate: body.type === 'certificate' ? lookup.numberOf(body.certificateId) : null,
      Name: body.type === 'document' ? body.name : body.type === 'photo' ? body.photo.caption : null,
      File: lookup.pathOf(id),
    }),
  },
});

export const jobKinds = [jobKind, jobItemKind];
