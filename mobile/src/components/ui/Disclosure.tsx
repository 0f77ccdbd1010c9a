import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';

interface DisclosureProps {
  expandLabel: string;
  collapseLabel: string;
  /** When false, the children are shown without a button. */
  isCollapsible: boolean;
  /** Shown instead of the children while they are hidden. */
  summary?: ReactNode;
  children: ReactNode;
}

export function Disclosure({
  expandLabel,
  collapseLabel,
  isCollapsible,
  summary,
  children,
}: DisclosureProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {isCollapsible && (
        <Button
          label={isExpanded ? collapseLabel : expandLabel}
          variant="text"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.button}
        />
      )}
      {isCollapsible && !isExpanded ? summary : children}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingVertical: 0 } });
