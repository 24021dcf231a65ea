import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colours } from '../constants/theme';
import { InputHolder } from '../platform/InputHolder';
import { Field, inputStyles, type FieldProps } from './Field';
import { Icon } from './Icon';

/** The keyboard and its habits for each sort of entry. */
const entries = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false, spellCheck: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  // An iPhone's number pads have no return key. Naming one puts it on a bar above them.
  phone: { inputMode: 'tel', enterKeyHint: 'done' },
  whole: { inputMode: 'numeric', enterKeyHint: 'done' },
  decimal: { inputMode: 'decimal', enterKeyHint: 'done' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, TextInputProps {
  entry?: keyof typeof entries;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, entry = 'text', style, ...input }: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <InputHolder>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colours.muted}
          maxFontSizeMultiplier={2}
          {...entries[entry]}
          {...input}
          style={[
            inputStyles.box,
            inputStyles.text,
            inputStyles.held,
            input.multiline && styles.tall,
            error ? inputStyles.invalid : null,
            style,
          ]}
        />
      </InputHolder>
    </Field>
  );
}

interface SearchProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
}

export function SearchField({ label, ...input }: SearchProps): ReactElement {
  return (
    <View style={styles.search}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.muted}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        maxLength={200}
        maxFontSizeMultiplier={2}
        {...input}
        style={[inputStyles.box, inputStyles.text, styles.searchInput]}
      />
      <View style={styles.glass}>
        <Icon name="search" colour={colours.muted} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 96, textAlignVertical: 'top', paddingTop: 12 },
  search: { justifyContent: 'center' },
  searchInput: { paddingLeft: 42 },
  glass: { position: 'absolute', left: 12, pointerEvents: 'none' },
});
