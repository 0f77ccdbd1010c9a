import { formatInteger, STATUS_LABELS, type AssessmentStatus } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '../../components/ui';
import type { AssessmentCounts } from '../../types/assessments';

interface StatusFilterProps {
  counts: AssessmentCounts;
  value: AssessmentStatus | undefined;
  onChange: (status: AssessmentStatus | undefined) => void;
}

/** The statuses that need the assessor's work come first. `undefined` is no filter. */
const FILTER_STATUSES = [undefined, 'draft', 'returned', 'submitted', 'approved'] as const;

export function StatusFilter({ counts, value, onChange }: StatusFilterProps): ReactNode {
  return (
    <ChipRow role="radiogroup" label="Status">
      {FILTER_STATUSES.map(status => {
        const label = status ? STATUS_LABELS[status] : 'All';
        const count = status ? counts.countByStatus[status] : counts.totalCount;
        return (
          <Chip
            key={label}
            role="radio"
            label={`${label} (${formatInteger(count)})`}
            isSelected={status === value}
            onPress={() => onChange(status)}
          />
        );
      })}
    </ChipRow>
  );
}
