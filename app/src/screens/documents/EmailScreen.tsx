import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import { useNav, useParams } from '../../navigation/useNav';
import { useEmailPlan } from '../../store/documents/documents';
import { EmailForm } from './EmailForm';

export default function EmailScreen(): ReactElement {
  const nav = useNav();
  const { ids, recordId } = useParams('EmailCertificates');
  const live = useEmailPlan(ids, recordId);
  const [position, setPosition] = useState(0);
  const [addresses, setAddresses] = useState<Record<string, string>>({});
  const plan = live.data;
  const email = plan?.emails[position];

  if (!plan || !email) {
    const message = 'A certificate can be emailed once it has its number. It then waits under “To email” in the list.';
    return (
      <Screen title="Email PDF">
        <Loaded live={live}>
          {() => <EmptyState icon="schedule-send" title="Nothing to email yet" message={message} />}
        </Loaded>
      </Screen>
    );
  }
  return (
    <EmailForm
      key={position}
      plan={plan}
      position={position}
      email={{ ...email, to: addresses[email.recipient] ?? email.to }}
      onDone={(to) => {
        if (position === plan.emails.length - 1) return nav.back();
        setAddresses({ ...addresses, [email.recipient]: to });
        setPosition(position + 1);
      }}
    />
  );
}
