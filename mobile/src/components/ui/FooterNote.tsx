import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from './AppText';
import { Icon } from './Icon';
import { Toolbar } from './Layout';

/** Says why a screen's footer has no action. */
export function FooterNote({ children }: { children: string }): ReactNode {
  return (
    <Toolbar style={styles.note}>
      <Icon name="lock-closed-outline" size="xs" />
      <Caption>{children}</Caption>
    </Toolbar>
  );
}

const styles = StyleSheet.create({ note: { justifyContent: 'center' } });
