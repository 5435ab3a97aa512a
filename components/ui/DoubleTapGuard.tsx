import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's double-tap timeout. */
const GUARD_DURATION_MS = 300;

/**
 * Blocks touches for a moment after mount. Wrap content that a tap puts under the finger, so that
 * the second tap of a double tap does not act on it.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.container}>
      {children}
      {isBlocking && (
        <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
