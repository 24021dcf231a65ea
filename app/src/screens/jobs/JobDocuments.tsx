import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import type { JobFolder } from '../../data/jobs/folders';
import { confirm } from '../../store/feedback';
import { chooseDocument, openDocument, removeFromJob } from '../../store/jobs/jobs';
import { RemovableRow } from '../customers/RemovableRow';

function sizeText(bytes: number): string {
  return bytes < 1_000_000 ? `${Math.ceil(bytes / 1000)} KB` : `${(bytes / 1_000_000).toFixed(1)} MB`;
}

export function JobDocuments({ job, editable }: { job: JobFolder; editable: boolean }): ReactElement {
  async function remove({ id, name }: JobFolder['documents'][number]): Promise<void> {
    const message = 'It is deleted on every device.';
    if (await confirm({ title: `Remove ${name}?`, message, label: 'Remove', danger: true })) await removeFromJob(id);
  }
  return (
    <Section title="Documents">
      {job.documents.length > 0 && (
        <MenuGroup>
          {job.documents.map((document) => (
            <RemovableRow
              key={document.id}
              icon="delete"
              label={`Remove ${document.name}`}
              onRemove={editable ? () => remove(document) : undefined}
            >
              <MenuRow
                icon="description"
                label={document.name}
                detail={sizeText(document.file.bytes)}
                onPress={() => openDocument(document)}
              />
            </RemovableRow>
          ))}
        </MenuGroup>
      )}
      {editable && (
        <Button variant="outline" icon="attach-file" label="Add document" onPress={() => chooseDocument(job.id)} />
      )}
    </Section>
  );
}
