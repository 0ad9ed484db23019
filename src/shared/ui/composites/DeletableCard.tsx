import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Clock } from '@/shared/services';
import { useDependencies } from '@/shared/store';
import { spacing } from '@/shared/theme';

import { Card } from '../primitives/Card';
import { IconButton } from '../primitives/IconButton';
import { Touchable } from '../primitives/Touchable';
import { useIsNarrowLayout } from './use-is-narrow-layout';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Shared by all cards: the second press of a double tap lands on the card that moved up. */
const lastDeletionTimes = new WeakMap<Clock, number>();

function isRepeatedPress(clock: Clock): boolean {
  const elapsedMs = clock.getTime() - (lastDeletionTimes.get(clock) ?? -Infinity);
  if (elapsedMs >= 0 && elapsedMs < DOUBLE_TAP_INTERVAL_MS) return true;
  lastDeletionTimes.set(clock, clock.getTime());
  return false;
}

interface DeletableCardProps extends PropsWithChildren {
  /** The delete button has the test id `delete-<testID>`. */
  testID: string;
  /** Read by screen readers. */
  deleteLabel: string;
  /** Omitted in a narrow layout, where the text needs the width. */
  picture?: ReactNode;
  onPress: () => void;
  onDelete: () => void;
}

/** A record in a list: `children`, laid out in a row, open it; the button beside them deletes it. */
export function DeletableCard(props: DeletableCardProps) {
  const { clock } = useDependencies().services;
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Card isFlush style={styles.card}>
      <Touchable testID={props.testID} onPress={props.onPress} style={styles.content}>
        {!isNarrowLayout && props.picture}
        {props.children}
      </Touchable>
      <IconButton
        testID={`delete-${props.testID}`}
        icon={Trash}
        label={props.deleteLabel}
        color="textSecondary"
        fill="none"
        onPress={() => isRepeatedPress(clock) || props.onDelete()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0
  }
});
