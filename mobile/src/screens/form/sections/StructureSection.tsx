import {
  createOptions,
  deriveStructure,
  DWELLING_TYPE_LABELS,
  formatPublicAssistanceCategory,
  getGuideCategory,
  PUBLIC_ASSISTANCE_CATEGORIES,
  STRUCTURE_TYPE_HELP,
  STRUCTURE_TYPE_SHORT_LABELS,
  STRUCTURE_TYPES,
  summarizeSection,
  type Designation,
  type StructureType,
} from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Caption,
  Field,
  Icon,
  RadioRow,
  Row,
  Select,
  type IconName,
} from '../../../components/ui';
import { BooleanField, ChipField } from '../fields/ChoiceFields';
import { DesignationRows } from '../fields/DesignationRows';
import { ChoiceGrid } from '../fields/FieldLayout';
import { FormField } from '../fields/FormField';
import { FormTextField } from '../fields/FormTextField';
import { useAssessmentForm } from '../FormContext';
import { FormSection } from '../FormSection';
import { DesignationGuideSheet } from './DesignationGuideSheet';
import { DesignationWarningNotice } from './FormWarnings';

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
  return (
    <FormField name="structureType">
      {({ value, ...fieldProps }, { onChoose }) => (
        <Field {...fieldProps} role="radiogroup" isRequired>
          <ChoiceGrid>
            {STRUCTURE_TYPES.map(type => (
              <RadioRow
                key={type}
                label={STRUCTURE_TYPE_SHORT_LABELS[type]}
                description={STRUCTURE_TYPE_HELP[type]}
                icon={`${STRUCTURE_TYPE_ICONS[type]}${type === value ? '' : '-outline'}`}
                isChecked={type === value}
                onPress={() => onChoose(type)}
              />
            ))}
          </ChoiceGrid>
        </Field>
      )}
    </FormField>
  );
}

/** Says where a type that the assessor has not chosen comes from. */
function ProposalNote(): ReactNode {
  const { state, fields } = useAssessmentForm();
  const isProposed = (['structureType', 'dwellingType'] as const).some(
    name => fields[name] !== null && !state.sources.enteredNames.includes(name),
  );
  if (!isProposed) return null;
  return (
    <Row gap="xs">
      <Icon name="information-circle-outline" size="sm" color="accent" />
      <Caption>{deriveStructure(state).note}</Caption>
    </Row>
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
            <DesignationRows structure={fields} value={value} onChoose={chooseDesignation} />
          </Field>
        )}
      </FormField>
      <DesignationWarningNotice />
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
  const { fields, changeValues } = useAssessmentForm();
  const { structureType, designation, dwellingType } = fields;
  const summary = summarizeSection('structure', { ...fields, municipalityName: null });
  return (
    <FormSection
      id="structure"
      summary={dwellingType && `${summary} · ${DWELLING_TYPE_LABELS[dwellingType]}`}
      isIncomplete={structureType === null || designation === null}
    >
      <StructureTypeField />
      <ChipField
        name="dwellingType"
        options={DWELLING_TYPE_OPTIONS}
        isGrid
        onChoose={value => changeValues({ structureType, dwellingType: value })}
      />
      <ProposalNote />
      <FormTextField
        name="dwellingUnitCount"
        inputMode="numeric"
        placeholder="1"
        hint="The homes that this assessment covers"
      />
      <BooleanField name="primaryResidence" />
      <FormTextField
        name="publicAssistanceApplicant"
        autoCapitalize="words"
        hint="Town, district or utility"
      />
      <FormField name="publicAssistanceCategory">
        {(props, { onChoose }) => (
          <Select {...props} options={CATEGORY_OPTIONS} onChange={onChoose} />
        )}
      </FormField>
      <FormTextField name="damageDimensions" hint="Like 120 ft × 18 ft × 3 ft" />
      <FormTextField
        name="workCompletePercent"
        inputMode="numeric"
        suffix="%"
        hint="Of the repair, as of today"
      />
      <DesignationField />
    </FormSection>
  );
}
