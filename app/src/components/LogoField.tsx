import type { ImageRef } from '@hvac/core/records/common';
import { base64 } from '@scure/base';
import { useMemo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colours, radius, size, space } from '../constants/theme';
import type { ImageBytes } from '../platform/images';
import { chooseLogo } from '../store/images';
import { Button, IconButton } from './Button';
import { Field } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { MediaImage } from './MediaImage';

interface Props {
  /** A kept logo, or one just chosen, which `keepImage` turns into a kept one. */
  value: ImageRef | ImageBytes | null;
  onChange(logo: ImageBytes | null): unknown;
}

export function LogoField({ value, onChange }: Props): ReactElement {
  const uri = useMemo(
    () => (value && !('id' in value) ? `data:${value.mime};base64,${base64.encode(value.bytes)}` : null),
    [value],
  );
  async function choose(): Promise<void> {
    const logo = await chooseLogo();
    if (logo) await onChange(logo);
  }
  return (
    <Field label="Logo" hint="Printed at the top of every certificate.">
      <Row>
        <View style={styles.frame}>
          {uri && (
            <Image
              source={{ uri }}
              alt="Company logo"
              accessibilityLabel="Company logo"
              resizeMode="contain"
              style={styles.logo}
            />
          )}
          {value && 'id' in value && (
            <MediaImage image={value} label="Company logo" fit="contain" style={styles.logo} />
          )}
          {!value && <Icon name="image" size={28} colour={colours.inputBorder} />}
        </View>
        <Button grow variant="outline" label={value ? 'Change logo' : 'Choose logo'} onPress={choose} />
        {value && <IconButton icon="delete" label="Remove logo" onPress={() => onChange(null)} />}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 104,
    height: 68,
    padding: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: size.outline,
    borderColor: colours.border,
    borderRadius: radius.md,
    backgroundColor: colours.paper,
  },
  logo: { width: '100%', height: '100%', borderRadius: 0, backgroundColor: colours.paper },
});
