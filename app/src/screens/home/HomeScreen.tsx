import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useNav } from '../../navigation/useNav';

export default function HomeScreen(): ReactElement {
  const nav = useNav();
  return (
    <Screen title="Home">
      <Button variant="accent" icon="add" label="New Certificate" onPress={() => nav.go('NewCertificate')} />
    </Screen>
  );
}
