import type { ReactElement } from 'react';
import { BackHandler, ScrollView, StyleSheet } from 'react-native';
import { colours } from '../constants/theme';
import { askOwner } from '../store/account/lock';
import { Cover } from './Layer';
import { EmptyState } from './States';

export function LockCover(): ReactElement {
  return (
    <Cover label="Locked" onClose={() => BackHandler.exitApp()}>
      <ScrollView style={styles.page} contentContainerStyle={styles.middle}>
        <EmptyState
          icon="fingerprint"
          title="Locked"
          message="Use your face, fingerprint or passcode to carry on where you left off."
          action={{ label: 'Unlock', onPress: askOwner }}
        />
      </ScrollView>
    </Cover>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colours.page },
  middle: { flexGrow: 1, justifyContent: 'center' },
});
