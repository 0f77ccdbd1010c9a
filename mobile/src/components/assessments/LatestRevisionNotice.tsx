import { listChangedFields, type Assessment, type AssessmentFields } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { useMunicipalityName } from '../../hooks/useReferenceData';
import { Notice } from '../ui';
import { FieldComparisonTable } from './FieldComparisonTable';

interface LatestRevisionNoticeProps {
  /** The server's refusal, which names who acted first. */
  message: string;
  latestRevision: Assessment;
  correction: AssessmentFields;
}

/** The values of `latestRevision` that submitting `correction` again would replace. */
export function LatestRevisionNotice({
  message,
  latestRevision,
  correction,
}: LatestRevisionNoticeProps): ReactNode {
  const changes = listChangedFields(
    { ...latestRevision, municipalityName: useMunicipalityName(latestRevision.municipalityId) },
    { ...correction, municipalityName: useMunicipalityName(correction.municipalityId) },
  );
  const advice =
    changes.length > 0
      ? 'Yours would replace the values below. Enter any of theirs that should stay, then submit again.'
      : 'Yours now has the same values.';
  return (
    <>
      <Notice
        tone="warning"
        icon="git-compare-outline"
        title="Not submitted: the original changed"
        message={`${message} ${advice}`}
      />
      {changes.length > 0 && (
        <FieldComparisonTable
          leftTitle="Their version"
          rightTitle="Your correction"
          comparisons={changes}
        />
      )}
    </>
  );
}
