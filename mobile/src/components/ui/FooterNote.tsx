import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

/** Says why a screen's footer has no action. */
export function FooterNote({ children }: { children: string }): ReactNode {
  return (
    <Row style={styles.note}>
      <Icon name="lock-closed-outline" size="xs" />
      <Caption>{children}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({ note: { justifyContent: 'center' } });
