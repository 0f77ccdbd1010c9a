import {
  ASSESSMENT_FIELDS,
  DESIGNATIONS,
  FORM_SECTION_IDS,
  FORM_SECTIONS,
  getCountyPoint,
  getPinPosition,
  isBlankInput,
  isFieldApplicable,
  OUTCOME_KINDS,
  qualifyMunicipalityNames,
  type FormSectionId,
  type FormState,
  type OutcomeKind,
  type Position,
  type VisibleFieldName,
} from '@aftermark/domain';
import { Button, NativeSelect } from '@mantine/core';
import { useSessionStorage } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { IoChevronDown, IoChevronUp } from 'react-icons/io5';
import { Panel } from '../../../components/Panel';
import { AddressInput } from '../AddressInput';
import classes from '../desk.module.css';
import { FieldInput } from './FieldInput';
import { FindingInput, type Finding } from './FindingInput';
import type { EntryEditor } from './useEntryEditor';

/** The columns that most paper sheets have, in the order of entry. */
const MAIN_FIELD_NAMES: VisibleFieldName[] = [
  'structureType',
  'dwellingType',
  'dwellingUnitCount',
  'publicAssistanceCategory',
  'waterDepthInches',
  'estimatedLoss',
  'contactName',
  'contactPhone',
  'insured',
  'damageDescription',
];
/** These have controls of their own. The position follows the address. */
const LEADING_FIELD_NAMES = ['street', 'unit', 'municipalityId', 'lat', 'designation'];

/** Without their main fields, these sections are too short for a panel each. */
const PROPERTY_SECTION_IDS: FormSectionId[] = ['location', 'structure', 'values'];

function listOtherFields(sectionId: FormSectionId): VisibleFieldName[] {
  return FORM_SECTIONS[sectionId].fieldNames.filter(
    name => !LEADING_FIELD_NAMES.includes(name) && !MAIN_FIELD_NAMES.includes(name),
  );
}

const OTHER_SECTIONS = [
  { title: 'Property', names: PROPERTY_SECTION_IDS.flatMap(listOtherFields) },
  ...FORM_SECTION_IDS.filter(id => !PROPERTY_SECTION_IDS.includes(id)).map(id => ({
    title: FORM_SECTIONS[id].title,
    names: listOtherFields(id),
  })),
];

interface EntryFieldsProps {
  editor: EntryEditor;
  /** Address suggestions near it come first. Defaults to the entry's pin. */
  position?: Position | null;
  autoFocus?: boolean;
  showsAllFields?: boolean;
  /** Offers the address outcomes beside the designations. */
  onOutcomeChange?: (outcome: OutcomeKind | null) => void;
  /** The fields of an outcome, which replace those of an assessment. */
  children?: ReactNode;
}

function isFieldShown(name: VisibleFieldName, { values }: FormState): boolean {
  const isAskedFor = ASSESSMENT_FIELDS[name].isAskedFor?.(values) ?? true;
  return isFieldApplicable(name, values) && (isAskedFor || !isBlankInput(values[name]));
}

/** Whether the county's list, or another record at the address, has supplied the field. */
function isPrefilled(name: VisibleFieldName, { values, sources }: FormState): boolean {
  const point = getCountyPoint(sources);
  if (name === 'unit') return point !== null && values.dwellingType !== 'multi_family';
  if (name === 'municipalityId') return Boolean(point?.municipalityId);
  const isDerivable = name === 'structureType' || name === 'dwellingType';
  return isDerivable && values[name] !== null && !sources.enteredNames.includes(name);
}

function MunicipalitySelect({ editor }: { editor: EntryEditor }): ReactNode {
  const { draft, municipalities, errors, applyAction } = editor;
  const { municipalityId } = draft.form.values;
  const options = qualifyMunicipalityNames(municipalities)
    .filter(({ id, active }) => active || id === municipalityId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <NativeSelect
      name="municipalityId"
      label={ASSESSMENT_FIELDS.municipalityId.label}
      data={[{ value: '', label: '—', disabled: true }, ...options]}
      data-prefilled={isPrefilled('municipalityId', draft.form)}
      value={municipalityId ?? ''}
      error={errors.municipalityId}
      onChange={({ currentTarget: { value } }) => {
        const municipality = municipalities.find(({ id }) => id === value)!;
        applyAction({ type: 'chooseMunicipality', municipality });
      }}
    />
  );
}

export function EntryFields({
  editor,
  position = getPinPosition(editor.fields),
  autoFocus,
  showsAllFields,
  onOutcomeChange,
  children,
}: EntryFieldsProps): ReactNode {
  const { draft, errors, applyAction } = editor;
  const { form, outcome } = draft;
  const [prefersAllFields, setPrefersAllFields] = useSessionStorage({
    key: 'showsAllEntryFields',
    defaultValue: false,
    getInitialValueInEffect: false,
  });
  const hasHiddenError = OTHER_SECTIONS.some(({ names }) => names.some(name => name in errors));
  // The fields stay in view while the user types the text that ends the error.
  const [hadHiddenError, setHadHiddenError] = useState(false);
  if (hasHiddenError && !hadHiddenError) setHadHiddenError(true);
  const isExpanded = prefersAllFields || hadHiddenError;

  const renderFields = (names: VisibleFieldName[]): ReactNode[] =>
    names
      .filter(name => isFieldShown(name, form))
      .map(name => (
        <FieldInput key={name} editor={editor} name={name} isPrefilled={isPrefilled(name, form)} />
      ));

  function chooseFinding(finding: Finding): void {
    const designation = DESIGNATIONS.find(option => option === finding) ?? null;
    applyAction({ type: 'enterValues', changes: { designation } });
    onOutcomeChange?.(OUTCOME_KINDS.find(option => option === finding) ?? null);
  }

  return (
    <>
      <Panel>
        <div className={classes.fields}>
          <AddressInput
            className={classes.wideField}
            autoFocus={autoFocus}
            value={form.values.street ?? ''}
            position={position}
            error={errors.street}
            onChange={street => applyAction({ type: 'enterValues', changes: { street } })}
            onChoose={point => applyAction({ type: 'chooseAddress', point })}
          />
          {renderFields(['unit'])}
          <MunicipalitySelect editor={editor} />
          <FindingInput
            label={onOutcomeChange ? 'Finding' : ASSESSMENT_FIELDS.designation.label}
            options={onOutcomeChange ? [...DESIGNATIONS, ...OUTCOME_KINDS] : DESIGNATIONS}
            value={outcome ?? form.values.designation}
            error={errors.designation}
            onChange={chooseFinding}
          />
          {outcome ? children : renderFields(MAIN_FIELD_NAMES)}
        </div>
        {!outcome && !showsAllFields && (
          <Button
            variant="subtle"
            px="xs"
            ml={-8}
            mt="xxs"
            mb={-12}
            leftSection={isExpanded ? <IoChevronUp /> : <IoChevronDown />}
            aria-expanded={isExpanded}
            onClick={() => {
              setPrefersAllFields(!isExpanded);
              setHadHiddenError(false);
            }}
          >
            More fields
          </Button>
        )}
      </Panel>
      {!outcome &&
        (isExpanded || showsAllFields) &&
        OTHER_SECTIONS.map(
          ({ title, names }) =>
            names.some(name => isFieldShown(name, form)) && (
              <Panel key={title} title={title}>
                <div className={classes.fields}>{renderFields(names)}</div>
              </Panel>
            ),
        )}
    </>
  );
}
