import { computeLossTerms, describeLossArithmetic, formatMoneyInput } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/ui';
import { FormMoneyField } from '../fields/FormTextField';
import { useLiveFields } from '../useLiveFields';

export const LOSS_FIELD_NAMES = [
  'damagePercent',
  'structureValue',
  'contentsValue',
  'estimatedLoss',
] as const;

export function LossField(): ReactNode {
  const fields = useLiveFields(LOSS_FIELD_NAMES);
  const terms = computeLossTerms(fields);
  if (!terms) {
    return (
      <FormMoneyField
        name="estimatedLoss"
        hint="Leave blank to calculate it from the damage percent and the values."
      />
    );
  }
  const prefix = fields.lossSource === 'entered' ? 'Clear this field to use' : 'Calculated:';
  return (
    <FormMoneyField
      name="estimatedLoss"
      placeholder={formatMoneyInput(terms.totalLoss)}
      hint={`${prefix} ${describeLossArithmetic(fields)}`}
    />
  );
}

export function ComputedLossNotice(): ReactNode {
  const fields = useLiveFields(LOSS_FIELD_NAMES);
  const arithmetic = describeLossArithmetic(fields);
  if (fields.lossSource !== 'computed' || arithmetic === null) return null;
  return (
    <Notice tone="accent" icon="calculator-outline" title="Calculated loss" message={arithmetic} />
  );
}
