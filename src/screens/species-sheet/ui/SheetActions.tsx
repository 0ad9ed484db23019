import { StyleSheet, View } from 'react-native';

import { AddNoteButton } from '@/features/note-editing';
import { AddPhotoButton } from '@/features/photo-capture';

/** Unlike `ButtonRow`, wraps the labels rather than the buttons, to keep the footer one row high. */
export function SheetActions({ speciesId, isStacked }: { speciesId: string; isStacked?: boolean }) {
  return (
    <View style={[styles.actions, !isStacked && styles.row]}>
      <View style={styles.cell}>
        <AddNoteButton owner={{ speciesId }} />
      </View>
      <View style={styles.cell}>
        <AddPhotoButton owner={{ speciesId }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '45%' }
});
