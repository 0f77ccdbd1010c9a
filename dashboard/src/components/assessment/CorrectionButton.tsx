import { canCorrectAssessment, type Assessment } from '@aftermark/domain';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCreateOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { usePageUrl } from '../../hooks/usePageUrl';
import { useSession } from '../../session/SessionContext';

export function CorrectionButton({ assessment }: { assessment: Assessment }): ReactNode {
  const { id, incidentId } = assessment;
  const getPageUrl = usePageUrl();
  return (
    canCorrectAssessment(assessment, useSession().user) && (
      <Button
        component={Link}
        to={getPageUrl(`/properties/visits/${id}/correction`, { incidentId })}
        variant="default"
        leftSection={<IoCreateOutline />}
      >
        Add a correction
      </Button>
    )
  );
}
