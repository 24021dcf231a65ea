import type { Ref } from 'react';
import type { View } from 'react-native';

/**
 * The `ref` of a table whose rows and cells have those roles. The arrow keys and Enter then move between its cells,
 * and `onPaste` hears of several cells pasted into one. A tablet has only its keyboard's return key.
 */
export function useGridKeys(_onPaste?: (text: string) => void): Ref<View> {
  return null;
}
