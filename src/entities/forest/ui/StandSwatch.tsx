import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';

import { FOREST, type TreeGroup } from '../model';

/** The colour of a tree group on the map. */
export function StandSwatch({ treeGroup }: { treeGroup: TreeGroup }) {
  return <View style={[styles.swatch, { backgroundColor: FOREST.legend.treeGroups[treeGroup] }]} />;
}

const styles = StyleSheet.create({ swatch: { width: 36, height: 24, borderRadius: spacing.sm } });
