import {
  DESIGNATION_HELP,
  DESIGNATION_LABELS,
  DESIGNATIONS,
  getGuideCategory,
  type Designation,
  type StructureClassification,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { DesignationBadge } from '../../../components/assessments';
import { RadioRow } from '../../../components/ui';

interface DesignationRowsProps {
  /** Selects the criteria under each designation. */
  structure: StructureClassification;
  value: Designation | null;
  onChoose: (designation: Designation) => void;
}

export function DesignationRows({ structure, value, onChoose }: DesignationRowsProps): ReactNode {
  return DESIGNATIONS.map(designation => (
    <RadioRow
      key={designation}
      label={DESIGNATION_LABELS[designation]}
      description={DESIGNATION_HELP[getGuideCategory(structure)][designation]}
      isChecked={designation === value}
      onPress={() => onChoose(designation)}
      trailing={<DesignationBadge designation={designation} isLabelHidden />}
    />
  ));
}
