import {
  createOptions,
  DESIGNATION_HELP,
  DESIGNATION_LABELS,
  DESIGNATIONS,
  DWELLING_TYPE_LABELS,
  formatPublicAssistanceCategory,
  getGuideCategory,
  PUBLIC_ASSISTANCE_CATEGORIES,
  STRUCTURE_TYPE_HELP,
  STRUCTURE_TYPE_SHORT_LABELS,
  STRUCTURE_TYPES,
  type Designation,
  type StructureType,
} from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { DesignationBadge } from '../../../components/assessments';
import { Button, Field, RadioRow, Select, type IconName } from '../../../components/ui';
import { BooleanField } from '../fields/ChoiceFields';
import { ChoiceGrid, FieldRow, fieldRowStyles } from '../fields/FieldLayout';
import { FormField } from '../fields/FormField';
import { FormTextField } from '../fields/FormTextField';
import { useAssessmentForm } from '../FormContext';
import { FormSection } from '../FormSection';
import { DesignationGuideSheet } from './DesignationGuideSheet';
import { DesignationWarnings } from './DesignationWarnings';

const STRUCTURE_TYPE_ICONS = {
  residential: 'home',
  public_infrastructure: 'business',
  business: 'storefront',
  agricultural: 'leaf',
} as const satisfies Record<StructureType, IconName>;

const DWELLING_TYPE_OPTIONS = createOptions(DWELLING_TYPE_LABELS);
const CATEGORY_OPTIONS = PUBLIC_ASSISTANCE_CATEGORIES.map(value => ({
  value,
  label: formatPublicAssistanceCategory(value),
}));

function StructureTypeField(): ReactNode {
  const { form, changeValues } = useAssessmentForm();

  function chooseType(structureType: StructureType): void {
    const needsDefault = structureType === 'residential' && !form.getValues('dwellingType');
    changeValues({ structureType, ...(needsDefault && { dwellingType: 'single_family' }) });
  }

  return (
    <FormField name="structureType">
      {({ value, ...fieldProps }) => (
        <Field {...fieldProps} role="radiogroup" isRequired>
          <ChoiceGrid>
            {STRUCTURE_TYPES.map(type => (
              <RadioRow
                key={type}
                label={STRUCTURE_TYPE_SHORT_LABELS[type]}
                description={STRUCTURE_TYPE_HELP[type]}
                icon={`${STRUCTURE_TYPE_ICONS[type]}${type === value ? '' : '-outline'}`}
                isChecked={type === value}
                onPress={() => chooseType(type)}
              />
            ))}
          </ChoiceGrid>
        </Field>
      )}
    </FormField>
  );
}

function DesignationField(): ReactNode {
  const { fields, changeValues, openSectionAfter } = useAssessmentForm();
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const category = getGuideCategory(fields);

  function chooseDesignation(designation: Designation): void {
    setIsGuideOpen(false);
    changeValues({ designation });
    const completesSection = fields.structureType !== null && fields.designation === null;
    if (completesSection) openSectionAfter('structure');
  }

  return (
    <>
      <FormField name="designation">
        {({ value, ...fieldProps }) => (
          <Field {...fieldProps} role="radiogroup" isRequired>
            {DESIGNATIONS.map(designation => (
              <RadioRow
                key={designation}
                label={DESIGNATION_LABELS[designation]}
                description={DESIGNATION_HELP[category][designation]}
                isChecked={designation === value}
                onPress={() => chooseDesignation(designation)}
                trailing={<DesignationBadge designation={designation} isLabelHidden />}
              />
            ))}
          </Field>
        )}
      </FormField>
      <DesignationWarnings />
      <Button
        label="Help me choose"
        icon="help-circle-outline"
        variant="secondary"
        isCompact
        onPress={() => setIsGuideOpen(true)}
      />
      {isGuideOpen && (
        <DesignationGuideSheet
          category={category}
          onChoose={chooseDesignation}
          onClose={() => setIsGuideOpen(false)}
        />
      )}
    </>
  );
}

export function StructureSection(): ReactNode {
  const { structureType, designation } = useAssessmentForm().fields;
  return (
    <FormSection id="structure" isIncomplete={structureType === null || designation === null}>
      <StructureTypeField />
      {structureType === 'residential' && (
        <FieldRow>
          <FormField name="dwellingType" style={fieldRowStyles.fitContent}>
            {(props, { onChoose }) => (
              <Select {...props} options={DWELLING_TYPE_OPTIONS} onChange={onChoose} />
            )}
          </FormField>
          <FormTextField name="dwellingUnitCount" isInRow inputMode="numeric" placeholder="1" />
        </FieldRow>
      )}
      <BooleanField name="primaryResidence" />
      <FormField name="publicAssistanceCategory">
        {(props, { onChoose }) => (
          <Select {...props} options={CATEGORY_OPTIONS} onChange={onChoose} />
        )}
      </FormField>
      <DesignationField />
    </FormSection>
  );
}
