import { findCountyValueOffer, formatMoney, isCountyValueUsed } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { Button, Caption, Column } from '../../../components/ui';
import { FormMoneyField } from '../fields/FormTextField';
import { useAssessmentForm, useEditorContext } from '../FormContext';
import { FormSection } from '../FormSection';
import { useLiveState } from '../useLiveFields';
import { LossWarningNotice } from './FormWarnings';
import { ComputedLossNotice } from './LossEstimate';

function StructureValueField(): ReactNode {
  const { applyAction } = useEditorContext();
  const state = useLiveState();
  const countyValue = findCountyValueOffer(state);
  return (
    <>
      <FormMoneyField
        name="structureValue"
        hint={
          isCountyValueUsed(state)
            ? 'From county records, for this address only'
            : 'Market value before the damage'
        }
      />
      {countyValue !== null && (
        <Column gap="xs">
          <Button
            label={`Use county value: ${formatMoney(countyValue)}`}
            icon="document-text-outline"
            variant="secondary"
            isCompact
            onPress={() => applyAction({ type: 'acceptSource', name: 'structureValue' })}
          />
          <Caption>The county’s value covers the whole parcel.</Caption>
        </Column>
      )}
    </>
  );
}

export function ValuesSection(): ReactNode {
  const { state, fields, openSectionId } = useAssessmentForm();
  const hasOnlyCountyValue = isCountyValueUsed(state) && fields.contentsValue === null;
  return (
    <>
      <FormSection
        id="values"
        summary={hasOnlyCountyValue ? `$${state.values.structureValue} from county records` : null}
      >
        <StructureValueField />
        <FormMoneyField name="contentsValue" hint="Furniture, appliances, stock and equipment" />
        <ComputedLossNotice />
        <LossWarningNotice />
      </FormSection>
      {openSectionId !== 'values' && openSectionId !== 'damage' && <LossWarningNotice />}
    </>
  );
}
