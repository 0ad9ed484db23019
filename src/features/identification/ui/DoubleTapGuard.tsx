import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const GUARD_DURATION_MS = 250;

/** Ignores touches just after `resetKey` changes, when the second tap of a double tap arrives. */
export function DoubleTapGuard({
  resetKey,
  style,
  ...viewProps
}: ViewProps & { resetKey: string }) {
  const [enabledKey, setEnabledKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setEnabledKey(resetKey), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [resetKey]);
  return <View {...viewProps} style={[style, enabledKey !== resetKey && styles.guarded]} />;
}

const styles = StyleSheet.create({
  guarded: { pointerEvents: 'none' }
});
