import {
  DESIGNATION_LABELS,
  findDesignationWarning,
  findLossWarning,
  type AssessmentFields,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/ui';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { DURATIONS_MS } from '../../../theme';
import { useEditorContext } from '../FormContext';
import { useLiveFields } from '../useLiveFields';
import { LOSS_FIELD_NAMES } from './LossEstimate';

const DEPTH_FIELD_NAMES = ['waterDepthInches', 'basementWaterDepthInches'] as const;

/** A partial input, such as the "5" of "50", must not raise a warning. */
function useDebouncedEvidence(): AssessmentFields {
  const fields = useLiveFields(['damagePercent', ...DEPTH_FIELD_NAMES]);
  const delayMs = DURATIONS_MS.typingPause;
  return {
    ...fields,
    damagePercent: useDebouncedValue(fields.damagePercent, delayMs),
    waterDepthInches: useDebouncedValue(fields.waterDepthInches, delayMs),
    basementWaterDepthInches: useDebouncedValue(fields.basementWaterDepthInches, delayMs),
  };
}

export function DesignationWarningNotice(): ReactNode {
  const { changeValues } = useEditorContext();
  const warning = findDesignationWarning(useDebouncedEvidence());
  if (!warning) return null;
  const { message, suggestedDesignation } = warning;
  return (
    <Notice
      tone="warning"
      icon="warning"
      message={message}
      action={{
        label: `Change to ${DESIGNATION_LABELS[suggestedDesignation]}`,
        onPress: () => changeValues({ designation: suggestedDesignation }),
      }}
    />
  );
}

export function LossWarningNotice(): ReactNode {
  const fields = useLiveFields(LOSS_FIELD_NAMES);
  const message = useDebouncedValue(findLossWarning(fields), DURATIONS_MS.typingPause);
  return (
    message && <Notice tone="warning" icon="warning" title="Check the amounts" message={message} />
  );
}
