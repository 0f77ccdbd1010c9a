import type { ComponentProps, ReactNode } from 'react';
import { Dialog } from '../Dialog';
import { PairComparison } from './PairComparison';

interface PairDialogProps extends ComponentProps<typeof PairComparison> {
  title: string;
  onClose: () => void;
}

export function PairDialog({ title, onClose, ...comparisonProps }: PairDialogProps): ReactNode {
  return (
    <Dialog title={title} size={880} onClose={onClose}>
      <PairComparison {...comparisonProps} />
    </Dialog>
  );
}
