import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { SafetyWarning } from '@/entities/species';
import {
  CandidateRow,
  UndersideWarning,
  VerdictNotice,
  type Results
} from '@/features/identification';
import { spacing } from '@/shared/theme';
import { Column, useBottomClearance } from '@/shared/ui';

/** Every species at 0%, shown while nothing is answered. */
export function UnrankedList({ results }: { results: Results }) {
  const paddingBottom = useBottomClearance();
  return (
    <FlashList
      data={results.candidates}
      keyExtractor={({ species }) => species.id}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      ListHeaderComponent={
        <Column gap="md" style={styles.item}>
          <UndersideWarning />
          <SafetyWarning />
          <VerdictNotice results={results} />
        </Column>
      }
      renderItem={({ item }) => (
        <View style={styles.item}>
          <CandidateRow candidate={item} results={results} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm }
});
