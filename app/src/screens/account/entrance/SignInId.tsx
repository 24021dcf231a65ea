import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Inset } from '../../../components/Layout';
import { Text } from '../../../components/Text';

/** What an operator needs in order to move an existing member to this sign-in. */
export function SignInId({ id }: { id: string }): ReactElement {
  const [shown, setShown] = useState(false);
  if (!shown) return <Button variant="link" label="Moving from another sign-in?" onPress={() => setShown(true)} />;
  return (
    <Inset>
      <Text variant="muted">
        Give this ID to whoever runs your server. Once they have relinked you, open the app again.
      </Text>
      <Text variant="label" selectable>
        {id}
      </Text>
    </Inset>
  );
}
