import { formatInstant } from '@hvac/core/dates/dates';
import type { Id } from '@hvac/core/records/common';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { Facts } from '../../components/Facts';
import { Card, Section } from '../../components/Layout';
import { PhotoGrid } from '../../components/PhotoGrid';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import type { JobFolder } from '../../data/jobs/folders';
import { useParams } from '../../navigation/useNav';
import { removal } from '../../store/customers/records';
import { addJobPhoto, captionJobPhoto, removeFromJob, useJobFolder } from '../../store/jobs/jobs';
import { useReadOnly } from '../../store/team/readOnly';
import { JobCertificates } from './JobCertificates';
import { JobDocuments } from './JobDocuments';
import { JobForm } from './JobForm';

function JobPhotos({ job, editable }: { job: JobFolder; editable: boolean }): ReactElement {
  function withItem(imageId: Id, act: (item: JobFolder['photos'][number]) => Promise<void>): Promise<void> | undefined {
    const item = job.photos.find(({ photo }) => photo.image.id === imageId);
    return item && act(item);
  }
  return (
    <Section title="Photos">
      <PhotoGrid
        ownerId={job.id}
        photos={job.photos.map(({ photo }) => photo)}
        readOnly={!editable}
        onAdd={(photo) => addJobPhoto(job.id, photo)}
        onCaption={(imageId, caption) => withItem(imageId, (item) => captionJobPhoto(item, caption))}
        onRemove={(imageId) => withItem(imageId, (item) => removeFromJob(item.id))}
      />
    </Section>
  );
}

export default function JobScreen(): ReactElement {
  const { id } = useParams('Job');
  const [editing, setEditing] = useState(false);
  const live = useJobFolder(id);
  const editable = !useReadOnly() && Boolean(live.data);

  return (
    <Screen
      title="Job folder"
      actions={editable && <IconButton icon="edit" label="Edit job" onPress={() => setEditing(true)} />}
    >
      <Loaded live={live} what="job">
        {(job) => (
          <>
            <Card>
              <Text variant="heading">{job.title}</Text>
              <Facts
                facts={[
                  ['Customer', job.customerName],
                  ['Scheduled', job.scheduledAt ? formatInstant(job.scheduledAt) : 'Not yet'],
                ]}
              />
              {job.notes ? <Text selectable>{job.notes}</Text> : null}
            </Card>
            {(editable || job.documents.length > 0) && <JobDocuments job={job} editable={editable} />}
            {(editable || job.photos.length > 0) && <JobPhotos job={job} editable={editable} />}
            {(editable || job.links.length > 0) && <JobCertificates job={job} editable={editable} />}
            <DeleteButton
              {...removal('job', id)}
              message="Its documents and photos are deleted on every device. Its certificates stay."
            />
            {editing && <JobForm customerId={job.customerId} job={job} onClose={() => setEditing(false)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
