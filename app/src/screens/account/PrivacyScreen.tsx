import type { ReactElement } from 'react';
import { Card, Section } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useStanding } from '../../store/client';
import { Points } from './Points';
import { SaveButton } from './SaveButton';

/* Keep these in step with docs/security.md. */

const SEEN = [
  "Each record's kind, id, author, size, time and key version, and which files it names.",
  "A certificate's status and number, and your company's prefix, plan and trial.",
  'The size and time of each file and backup, and who sent it.',
  'Who is in each conversation, and who is online.',
  "Each member's role, sign-in provider and a hash of their id there, and their devices' kinds and IP addresses.",
  'At sign-in, any name or email address that Apple or Google sends. It keeps neither.',
];

const UNSEEN = [
  'What any record says: names, addresses, readings, signatures, reject reasons, QR tokens and messages.',
  "Your company's name, details and logo.",
  'What is in photos, documents, voice notes and backups.',
  'Company keys, recovery codes and invite secrets.',
];

const LIMITS = [
  "Issued certificates keep the names, addresses and signatures on them, even after a customer's details are erased or an engineer's account is deleted.",
  "Erased details stay in earlier backups until those are replaced, in saved copies, and in the operator's own backups of the server.",
  'Colleagues share one company key. The server, not the encryption, keeps a direct chat from the others.',
  'Someone who leaves keeps what their device already had.',
  "On a phone, your records rest under the phone's own encryption. In a browser, the app's code comes from the server, and your records and keys rest in the browser profile.",
  'If this build reports crashes, Sentry gets the type of fault, the place in the code, and the app and system versions, with no record or personal data.',
];

export default function PrivacyScreen(): ReactElement {
  const { role } = useStanding();
  return (
    <Screen title="Privacy">
      <Text>Your records are encrypted on your devices, with keys that the server never has.</Text>
      <Points title="The server can see" icon="visibility" points={SEEN} />
      <Points title="The server cannot see" icon="lock" points={UNSEEN} />
      <Points title="Limits" icon="info-outline" points={LIMITS} />
      <Section title="Take your data">
        <Card gap="sm">
          <Text variant="muted">
            Your profile, devices, messages, van stock and the details of certificates that you worked on, in a ZIP that
            is not encrypted.
          </Text>
          <SaveButton file="exportMyData" />
          {role === 'master' && <SaveButton file="exportCompany" />}
        </Card>
      </Section>
    </Screen>
  );
}
