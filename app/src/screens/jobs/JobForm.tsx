import type { Id } from '@hvac/core/records/common';
import type { Job } from '@hvac/core/jobs/records';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { DateTimeField } from '../../components/DateField';
import { FormSheet } from '../../components/FormSheet';
import { FormText } from '../../components/FormText';
import { required } from '../../components/fieldRules';
import { useNav } from '../../navigation/useNav';
import { addRecord, editRecord } from '../../store/customers/records';

function ScheduleField(): ReactElement {
  const { value, onChange } = useController({ name: 'scheduledAt' }).field;
  const hint = 'A scheduled job appears in the calendar connected under More.';
  return <DateTimeField label="Scheduled" hint={hint} value={value} onChange={onChange} clearable />;
}

interface Props {
  customerId: Id;
  /** Left out for a new one, whose folder then opens. */
  job?: Job & { id: Id };
  onClose(): void;
}

export function JobForm({ customerId, job, onClose }: Props): ReactElement {
  const nav = useNav();
  const { title = '', notes = '', scheduledAt = null } = useState(job)[0] ?? {};
  return (
    <FormSheet
      title={job ? 'Edit job' : 'Add job'}
      values={{ title, notes, scheduledAt }}
      onSave={async (changed, all) =>
        job
          ? editRecord('job', job.id, changed, { notes })
          : nav.go('Job', { id: await addRecord('job', { ...all, customerId }) })
      }
      onClose={onClose}
    >
      <FormText name="title" label="Title" maxLength={200} rules={required('Give the job a title.')} />
      <ScheduleField />
      <FormText name="notes" label="Notes" multiline maxLength={5000} />
    </FormSheet>
  );
}
