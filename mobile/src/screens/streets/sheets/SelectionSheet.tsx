import {
  formatAddressCount,
  getFieldErrors,
  proposeStructure,
  submissionFieldsSchema,
  type AssessmentFields,
  type Designation,
  type StructureClassification,
} from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { BottomSheet, Button } from '../../../components/ui';
import { useServices } from '../../../hooks/useRuntime';
import { useListMunicipalitiesQuery } from '../../../store/referenceEndpoints';
import type { StreetAddress } from '../../../types/streets';
import { describeAddresses } from '../addressText';
import type { AddressActions, OutcomeChoice } from '../useAddressActions';
import { InaccessibleSheet } from './InaccessibleSheet';
import { DesignationChoices, MunicipalitySelect, StructureChips } from './QuickFields';
import { createPointFields, useSelectionSubmission } from './useSelectionSubmission';

interface SelectionSheetProps {
  addresses: StreetAddress[];
  actions: AddressActions;
  onDone: () => void;
}

function describeTypeScope(untypedCount: number, addressCount: number): string | null {
  if (untypedCount === 0) return 'Each has the kind that the county lists, unless you choose one.';
  return untypedCount < addressCount
    ? `Only for the ${formatAddressCount(untypedCount)} whose kind the county doesn’t list.`
    : null;
}

/** Gives each of `addresses` its own record, with one designation. */
export function SelectionSheet({ addresses, actions, onDone }: SelectionSheetProps): ReactNode {
  const { ids } = useServices();
  const municipalities = useListMunicipalitiesQuery().data?.filter(({ active }) => active);
  const [structure, setStructure] = useState<StructureClassification | null>(null);
  const [designation, setDesignation] = useState<Designation | null>(null);
  const [chosenMunicipalityId, setChosenMunicipalityId] = useState<string | null>(null);
  const [hasAttempted, setHasAttempted] = useState(false);
  const [isAskingReason, setIsAskingReason] = useState(false);
  const untypedAddresses = addresses.filter(({ point }) => !proposeStructure(point));
  const defaultMunicipalityId =
    municipalities?.length === 1 ? municipalities[0]!.id : chosenMunicipalityId;

  function createFields(address: StreetAddress): AssessmentFields {
    const usesChoice = untypedAddresses.length === 0 || untypedAddresses.includes(address);
    return createPointFields(actions.incidentId, address.point, {
      ...(usesChoice && structure),
      designation,
      municipalityId: address.point.municipalityId ?? defaultMunicipalityId,
    });
  }

  function findErrors(): Partial<Record<keyof AssessmentFields, string>> | null {
    for (const address of addresses) {
      const { error } = submissionFieldsSchema.safeParse(createFields(address));
      if (error) return getFieldErrors(error);
    }
    return null;
  }

  function finishSelection(): void {
    actions.setSheet(null);
    onDone();
  }

  async function markAll(choice: OutcomeChoice): Promise<string | null> {
    const message = await actions.markAddresses(addresses, choice);
    if (!message) finishSelection();
    return message;
  }

  const submission = useSelectionSubmission({
    recordCount: addresses.length,
    createRecords: () =>
      addresses.map(address => ({ id: ids.createUuid(), fields: createFields(address) })),
    onSubmitted: finishSelection,
  });
  const subject = describeAddresses(addresses);
  if (submission.warningSheet) return submission.warningSheet;
  if (isAskingReason) {
    const onClose = (): void => setIsAskingReason(false);
    return <InaccessibleSheet subject={subject} onConfirm={markAll} onClose={onClose} />;
  }
  const errors = hasAttempted ? findErrors() : null;
  return (
    <BottomSheet key="choices" isOpen title={subject} onClose={() => actions.setSheet(null)}>
      <StructureChips
        value={structure}
        note={describeTypeScope(untypedAddresses.length, addresses.length)}
        error={errors?.structureType}
        onChange={setStructure}
      />
      {addresses.some(({ point }) => point.municipalityId === null) && (
        <MunicipalitySelect
          value={chosenMunicipalityId}
          error={errors?.municipalityId}
          onChange={({ id }) => setChosenMunicipalityId(id)}
        />
      )}
      <DesignationChoices
        structure={createFields(addresses[0]!)}
        value={designation}
        error={errors?.designation}
        onChange={setDesignation}
      />
      {submission.renderButton(() => {
        setHasAttempted(true);
        return findErrors() === null;
      })}
      <Button label="Can’t reach them" variant="text" onPress={() => setIsAskingReason(true)} />
    </BottomSheet>
  );
}
