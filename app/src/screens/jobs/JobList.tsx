import { formatInstant } from '@hvac/core/dates/dates';
import type { Id } from '@hvac/core/records/common';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { EmptyState, Loaded } from '../../components/States';
import { useNav } from '../../navigation/useNav';
import { useJobs } from '../../store/jobs/jobs';
import { useReadOnly } from '../../store/team/readOnly';
import { JobForm } from './JobForm';

export function JobList({ customerId }: { customerId: Id }): ReactElement {
  const nav = useNav();
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Loaded live={useJobs(customerId)}>
        {(jobs) =>
          jobs.length === 0 ? (
            <EmptyState
              icon="folder"
              title="No jobs yet"
              message="A job folder keeps a job’s documents, photos and certificates together."
            />
          ) : (
            <MenuGroup>
              {jobs.map(({ id, title, scheduledAt }) => (
                <MenuRow
                  key={id}
                  icon="folder"
                  label={title}
                  detail={scheduledAt ? formatInstant(scheduledAt) : 'Not scheduled'}
                  onPress={() => nav.go('Job', { id })}
                />
              ))}
            </MenuGroup>
          )
        }
      </Loaded>
      {!useReadOnly() && (
        <Button variant="outline" icon="create-new-folder" label="Add job" onPress={() => setAdding(true)} />
      )}
      {adding && <JobForm customerId={customerId} onClose={() => setAdding(false)} />}
    </>
  );
}
