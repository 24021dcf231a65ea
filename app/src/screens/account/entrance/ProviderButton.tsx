import type { ProviderId } from '@hvac/core/protocol/terms';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import googleMark from '../../../../assets/google.png';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Action } from '../../../components/useAction';
import { brands, radius, size } from '../../../constants/theme';

const LABELS = { apple: 'Sign in with Apple', google: 'Sign in with Google' };

/** Apple and Google each set their button's wording, colours and mark, and ask that it be no smaller than the other's. */
export function ProviderButton({ provider, onPress }: { provider: ProviderId; onPress: Action }): ReactElement {
  if (provider === 'local') return <Button icon="computer" label="Sign in on this computer" onPress={onPress} />;
  const { fill, edge, text } = brands[provider];
  return (
    <Touchable
      label={LABELS[provider]}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill, borderColor: edge }]}
    >
      {provider === 'apple' ? (
        <Icon name="apple" size={26} colour={text} />
      ) : (
        <Image aria-hidden source={googleMark} style={styles.mark} />
      )}
      <Text colour={text} style={styles.label}>
        {LABELS[provider]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  mark: { width: 22, height: 22 },
  label: { fontSize: 19, lineHeight: 26, fontWeight: '500' },
});
