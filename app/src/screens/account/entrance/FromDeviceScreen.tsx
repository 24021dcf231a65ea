import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { backupEngine } from '../../../store/account/backups';
import type { SignedIn } from '../../../store/account/session';
import type { Founding } from '../../../sync/backup/revive';
import { BringBack } from './BringBack';
import { useWayBack } from './useWayBack';

interface Props {
  stage: SignedIn;
  founding: Founding;
  onBack: () => void;
}

/** For a company that the server has lost, and that this device still holds. */
export function FromDeviceScreen({ stage, founding, onBack }: Props): ReactElement {
  return (
    <Screen title="Start from this device" onBack={useWayBack(false, onBack)}>
      <Text>
        Ask the server's operator first: if they have a backup, restoring it keeps your team and all its photos.
      </Text>
      {founding.partial && (
        <Notice tone="warning">
          This device had not finished fetching your older records. Use another master's device or a saved copy if there
          is one.
        </Notice>
      )}
      <BringBack
        founding={founding}
        about="This device sends every record that it holds, and the photos that it has taken or opened."
        onConfirm={async (lastNumber) => (await backupEngine()).setUpAgain(stage.login, founding, lastNumber)}
      />
    </Screen>
  );
}
