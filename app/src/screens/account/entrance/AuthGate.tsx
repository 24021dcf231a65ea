import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { deferred } from '../../../components/deferred';
import { Loading } from '../../../components/States';
import { onDemand } from '../../../onDemand';
import { finishSignInWindow } from '../../../platform/address';
import { lockAfterAbsence } from '../../../store/account/lock';
import { watchInviteLinks } from '../../../store/account/inviteLinks';
import { startSession } from '../../../store/account/opening';
import { useSession } from '../../../store/account/session';

const loadEntrance = onDemand(() => import('./Entrance'));
const Entrance = deferred(loadEntrance, (code) => code.default);

/** Shows its children once an account is open. Everything that leads there loads only when it is needed. */
export function AuthGate({ children }: { children: ReactNode }): ReactNode {
  const stage = useSession((session) => session.stage);
  const codeUnsaved = useSession((session) => session.codeUnsaved);
  useEffect(() => {
    if (finishSignInWindow()) return;
    const stop = watchInviteLinks();
    void startSession();
    return stop;
  }, []);
  const open = stage.name === 'open';
  useEffect(() => (open ? lockAfterAbsence() : undefined), [open]);

  if (open && !codeUnsaved) return children;
  return (
    <View role="main" style={styles.fill}>
      {stage.name === 'starting' ? <Waiting /> : <Entrance stage={stage} />}
    </View>
  );
}

function Waiting(): ReactElement {
  return (
    <View style={[styles.fill, styles.middle]}>
      <Loading />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, middle: { justifyContent: 'center' } });
