import type { Designation, Municipality, StructureClassification } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { Caption, Chip, ChipRow, Column, FieldError, Row, Select } from '../../../components/ui';
import { useIsNarrowScreen } from '../../../hooks/useTextScale';
import { useListMunicipalitiesQuery } from '../../../store/referenceEndpoints';
import { DesignationRows } from '../../form/fields/DesignationRows';

interface ChoiceProps<Value> {
  value: Value | null;
  error?: string;
  onChange: (value: Value) => void;
}

const HOME_KINDS: Record<string, StructureClassification> = {
  House: { structureType: 'residential', dwellingType: 'single_family' },
  'Mobile home': { structureType: 'residential', dwellingType: 'manufactured' },
  Apartment: { structureType: 'residential', dwellingType: 'multi_family' },
};
const OTHER_KINDS: Record<string, StructureClassification> = {
  Business: { structureType: 'business', dwellingType: null },
  Farm: { structureType: 'agricultural', dwellingType: null },
  Public: { structureType: 'public_infrastructure', dwellingType: null },
  Outbuilding: { structureType: 'residential', dwellingType: 'outbuilding' },
};

/** The chips wrap where scrolling would hide some of them entirely. */
function KindRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  if (!useIsNarrowScreen()) return <ChipRow label={label}>{children}</ChipRow>;
  return (
    <Row isWrapping role="group" aria-label={label}>
      {children}
    </Row>
  );
}

/** One tap sets both the structure type and the dwelling type. */
export function StructureChips({
  value,
  note,
  error,
  onChange,
}: ChoiceProps<StructureClassification> & { note: string | null }): ReactNode {
  const isChosen = ({ structureType, dwellingType }: StructureClassification): boolean =>
    structureType === value?.structureType && dwellingType === value.dwellingType;
  const isOther = Object.values(OTHER_KINDS).some(isChosen);
  const [isExpanded, setIsExpanded] = useState(isOther);
  const renderChips = (kinds: typeof HOME_KINDS): ReactNode =>
    Object.entries(kinds).map(([label, kind]) => (
      <Chip
        key={label}
        role="radio"
        label={label}
        isSelected={isChosen(kind)}
        onPress={() => onChange(kind)}
      />
    ));
  return (
    <Column gap="sm">
      <KindRow label="Kind of structure">
        {renderChips(HOME_KINDS)}
        {!isExpanded && !isOther && <Chip label="Other" onPress={() => setIsExpanded(true)} />}
      </KindRow>
      {(isExpanded || isOther) && <KindRow label="Other kinds">{renderChips(OTHER_KINDS)}</KindRow>}
      {note && <Caption>{note}</Caption>}
      {error && <FieldError message={error} />}
    </Column>
  );
}

export function DesignationChoices({
  structure,
  value,
  error,
  onChange,
}: ChoiceProps<Designation> & { structure: StructureClassification }): ReactNode {
  return (
    <Column gap="sm" role="radiogroup" aria-label="Designation">
      <DesignationRows structure={structure} value={value} onChoose={onChange} />
      {error && <FieldError message={error} />}
    </Column>
  );
}

/** For an address that the county's list puts in no municipality. With only one, nothing is asked. */
export function MunicipalitySelect({
  value,
  error,
  onChange,
}: Omit<ChoiceProps<Municipality>, 'value'> & { value: string | null }): ReactNode {
  const municipalities = useListMunicipalitiesQuery().data?.filter(({ active }) => active) ?? [];
  if (municipalities.length < 2) return error && <FieldError message={error} />;
  return (
    <Select
      label="Municipality"
      options={municipalities.map(({ id, name }) => ({ value: id, label: name }))}
      value={value}
      error={error}
      onChange={chosenId => onChange(municipalities.find(({ id }) => id === chosenId)!)}
    />
  );
}
