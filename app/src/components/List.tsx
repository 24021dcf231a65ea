import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { surfaces } from './Layout';

/** A long list in the screen's column. Give its screen `scroll={false}`. */
export function List<Item>({ contentContainerStyle, ...props }: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      windowSize={7}
      onEndReachedThreshold={2}
      {...props}
      contentContainerStyle={[surfaces.column, styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: 12 } });
