import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/shared/theme';

import { Card } from '../primitives/Card';
import { IconButton } from '../primitives/IconButton';
import { Touchable } from '../primitives/Touchable';

interface DeletableCardProps extends PropsWithChildren {
  /** The delete button has the test id `delete-<testID>`. */
  testID: string;
  /** Read by screen readers. */
  deleteLabel: string;
  onPress: () => void;
  onDelete: () => void;
}

/** A record in a list: `children`, laid out in a row, open it; the button beside them deletes it. */
export function DeletableCard(props: DeletableCardProps) {
  return (
    <Card isFlush style={styles.card}>
      <Touchable testID={props.testID} onPress={props.onPress} style={styles.content}>
        {props.children}
      </Touchable>
      <IconButton
        testID={`delete-${props.testID}`}
        icon={Trash}
        label={props.deleteLabel}
        color="textSecondary"
        fill="none"
        onPress={props.onDelete}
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
