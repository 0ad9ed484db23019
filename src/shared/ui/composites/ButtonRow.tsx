import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../primitives/Stack';

/** Lays buttons side by side, and on separate lines when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <Row isWrapping>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' }
});
