import { DESIGNATION_LABELS, listDesignationWarnings } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/ui';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { DURATIONS_MS } from '../../../theme';
import { useAssessmentForm } from '../FormContext';
import { useLiveFields } from '../useLiveFields';

export function DesignationWarnings(): ReactNode {
  const { changeValues } = useAssessmentForm();
  const fields = useLiveFields(['damagePercent', 'waterDepthInches']);
  // A partial input, such as the "5" of "50", must not raise a warning.
  const damagePercent = useDebouncedValue(fields.damagePercent, DURATIONS_MS.typingPause);
  const waterDepthInches = useDebouncedValue(fields.waterDepthInches, DURATIONS_MS.typingPause);
  return listDesignationWarnings({ ...fields, damagePercent, waterDepthInches }).map(
    ({ code, message, suggestedDesignation }) => (
      <Notice
        key={code}
        tone="warning"
        icon="warning"
        message={message}
        action={{
          label: `Change to ${DESIGNATION_LABELS[suggestedDesignation]}`,
          onPress: () => changeValues({ designation: suggestedDesignation }),
        }}
      />
    ),
  );
}
