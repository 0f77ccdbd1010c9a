import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { SectionTitle } from './AppText';
import { Column } from './Layout';

/** A group of a screen's content, set apart from the content above it. */
export function ScreenSection({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.md } });
