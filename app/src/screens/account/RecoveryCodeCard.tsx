import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Layout';
import { recoveryCode, saveRecoveryCode } from '../../store/account/recoveryCode';
import { CodeText, CopyButton } from '../team/CodeCard';

export function RecoveryCodeCard(): ReactElement {
  const code = recoveryCode();
  return (
    <Card gap="sm">
      <CodeText code={code} testID="recovery-code" />
      <Button icon="cloud-upload" label="Save to my cloud drive" onPress={saveRecoveryCode} />
      <CopyButton label="Copy code" text={code} />
    </Card>
  );
}
