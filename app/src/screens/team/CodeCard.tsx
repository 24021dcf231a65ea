import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Inset } from '../../components/Layout';
import { Text } from '../../components/Text';
import { toast } from '../../store/feedback';

/** A long code, with half of its groups on each line. */
export function CodeText({ code, testID }: { code: string; testID: string }): ReactElement {
  const middle = (code.length - 1) / 2;
  return (
    <Inset>
      <Text variant="heading" testID={testID} selectable centre maxFontSizeMultiplier={1.3} style={styles.code}>
        {`${code.slice(0, middle)}\n${code.slice(middle + 1)}`}
      </Text>
    </Inset>
  );
}

export function CopyButton({ text, ...button }: { label: string; text: string; grow?: boolean }): ReactElement {
  async function copy(): Promise<void> {
    if (!(await setStringAsync(text))) throw new Error("Couldn't copy it. Select the code and copy it by hand.");
    toast('Copied');
  }
  return <Button variant="outline" icon="content-copy" {...button} onPress={copy} />;
}

const styles = StyleSheet.create({
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), fontWeight: '700', lineHeight: 28 },
});
