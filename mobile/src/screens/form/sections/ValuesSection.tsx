import { formatMoney, formatMoneyInput } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { AppText, Button, Column } from '../../../components/ui';
import { useCountyValueQuery } from '../../../store/addressEndpoints';
import { getDuplicateCheckInput } from '../duplicates/duplicateCheckInput';
import { FormMoneyField } from '../fields/FormTextField';
import { selectData, useAssessmentForm } from '../FormContext';
import { FormSection } from '../FormSection';
import { ComputedLossNotice } from './LossEstimate';

export function ValuesSection(): ReactNode {
  const { assessmentId, fields, changeValues } = useAssessmentForm();
  const { data: countyValue = null } = useCountyValueQuery(
    getDuplicateCheckInput(assessmentId, fields),
    { selectFromResult: selectData },
  );
  const isCountyValueUsed = countyValue !== null && countyValue === fields.structureValue;
  const hasOnlyCountyValue = isCountyValueUsed && fields.contentsValue === null;
  return (
    <FormSection
      id="values"
      summary={hasOnlyCountyValue ? `${formatMoney(countyValue)} from county records` : null}
    >
      <FormMoneyField name="structureValue" hint="Market value before the damage" />
      {countyValue !== null && !isCountyValueUsed && (
        <Column gap="xs">
          <Button
            label={`Use county value: ${formatMoney(countyValue)}`}
            icon="document-text-outline"
            variant="secondary"
            isCompact
            onPress={() => changeValues({ structureValue: formatMoneyInput(countyValue) })}
          />
          <AppText variant="caption" color="mutedText">
            The county’s value covers the whole parcel.
          </AppText>
        </Column>
      )}
      <FormMoneyField name="contentsValue" hint="Furniture, appliances, stock and equipment" />
      <ComputedLossNotice />
    </FormSection>
  );
}
