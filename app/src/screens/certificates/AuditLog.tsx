import { formatInstant } from '@hvac/core/dates/dates';
import { AUDIT_LABELS } from '@hvac/core/certificates/audit';
import type { CertificateEvent } from '@hvac/core/certificates/records';
import type { ReactElement } from 'react';
import { Section } from '../../components/Layout';
import { Timeline } from '../../components/Timeline';
import type { CertificateDetail } from '../../store/certificates/lists';

const EVENT_LABELS: Record<CertificateEvent['action'], string> = {
  openedInMail: 'Opened in mail app',
  mailSent: 'Handed to the mail app to send',
  draftDownloaded: 'Email draft downloaded',
  downloadedToAttach: 'Downloaded to attach to an email',
  shared: 'Opened in share sheet',
  labelPrinted: 'Label sent to a printer',
};

export function AuditLog({ certificate: { body, issue }, events }: CertificateDetail): ReactElement {
  const entries = [
    ...body.audit.map((entry) => ({ ...entry, title: AUDIT_LABELS[entry.action] })),
    ...(issue ? [{ title: `Numbered ${issue.number}`, memberName: 'Server', at: issue.issuedAt, detail: '' }] : []),
    ...events
      .map(({ body: event }) => ({ ...event, title: EVENT_LABELS[event.action] }))
      .sort((a, b) => a.at.localeCompare(b.at)),
  ];
  return (
    <Section title="Audit log">
      <Timeline
        entries={entries.map(({ title, memberName, at, detail }, index) => ({
          key: String(index),
          title,
          caption: `${memberName} · ${formatInstant(at)}`,
          detail,
          current: index === entries.length - 1,
        }))}
      />
    </Section>
  );
}
