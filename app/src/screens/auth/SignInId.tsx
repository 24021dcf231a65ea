import type { ReactElement } from 'react';
import { Text } from '../../components/Text';

/** What an operator needs in order to move an existing member to this sign-in. */
export function SignInId({ id }: { id: string }): ReactElement {
  return (
    <Text variant="small" centre selectable>
      {`Moving an account from another sign-in? Give this to whoever runs your server:\n${id}`}
    </Text>
  );
}
