import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DURATIONS_MS } from '../../theme';

/**
 * Covers its parent for the duration of a double tap. Render it as the last child of controls that
 * appear where the previous tap landed, so that the second tap does not press one of them.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DURATIONS_MS.doubleTap);
    return () => clearTimeout(timer);
  }, []);
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
