import type { ReactNode } from 'react';
import { AppText } from './AppText';

export function SectionTitle({ children }: { children: ReactNode }): ReactNode {
  return (
    <AppText role="heading" variant="overline" color="mutedText">
      {children}
    </AppText>
  );
}
