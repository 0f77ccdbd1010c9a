import {
  createPin,
  formatAddress,
  getFieldErrors,
  toSiteQuery,
  visitRequestInputSchema,
  type AddressPoint,
  type FieldErrors,
  type ListedAddress,
} from '@aftermark/domain';
import { Button, NativeSelect, Stack, Textarea } from '@mantine/core';
import { useState, type ReactNode, type SyntheticEvent } from 'react';
import { IoFlag } from 'react-icons/io5';
import { v4 as createUuid, v5 as deriveUuid } from 'uuid';
import { getErrorMessage } from '../../api/feedback';
import { useApiMutation } from '../../api/useApiMutation';
import { useApiQuery } from '../../api/useApiQuery';
import { Notice } from '../../components/Notice';
import { useListedAddress } from '../../hooks/useListedAddress';
import { useStoredDraft } from '../../hooks/useStoredDraft';
import { useIncident } from '../../incident/IncidentContext';
import { describeNoteReaders } from '../coverage/VisitRequestDialog';
import { AddressInput } from './AddressInput';
import { AddressNotice } from './AddressNotice';
import { handleFormKeyDown } from './fieldNavigation';

const ADDRESS_MESSAGE =
  'Choose an address from the county’s list. If theirs is missing, choose a neighbor’s and say so in the note.';

interface CallDraft {
  callId: string;
  street: string;
  building: AddressPoint | null;
  /** The chosen point among the building's units. */
  addressPointId: string | null;
  note: string;
}

function createCallDraft(): CallDraft {
  return { callId: createUuid(), street: '', building: null, addressPointId: null, note: '' };
}

/** Labels by point id. */
function useUnitLabels(building: AddressPoint | null): Map<string, string> {
  const incidentId = useIncident().id;
  const { data } = useApiQuery(
    'lookUpSite',
    building && {
      body: toSiteQuery({ ...building, ...createPin(building, 'address_point'), incidentId }),
    },
  );
  const points = data?.points.filter(
    point => point.street === building?.street && point.municipalityId === building.municipalityId,
  );
  return new Map(points?.map(point => [point.addressPointId, point.unit ?? 'Whole building']));
}

function describeReaders(address: ListedAddress | undefined): string {
  return address ? describeNoteReaders(address) : 'It is private, and is in no export or sheet.';
}

export function CallForm(): ReactNode {
  const incident = useIncident();
  const [draft, { updateDraft }] = useStoredDraft(`call:${incident.id}`, createCallDraft);
  const { callId, street, building, addressPointId, note } = draft;
  const [errors, setErrors] = useState<FieldErrors>({});
  const unitLabels = useUnitLabels(building);
  const { address, isError: hasLookupFailed } = useListedAddress(incident.id, addressPointId);
  const { mutate, isPending, error } = useApiMutation('createVisitRequest', {
    hasInlineError: true,
    isIdempotent: true,
    getSuccessMessage: () => `Requested a visit to ${address ? formatAddress(address) : street}.`,
    onSuccess: () => updateDraft(createCallDraft()),
  });

  function changeDraft(changes: Partial<CallDraft>): void {
    updateDraft(changes);
    setErrors({});
  }

  function submitCall(event: SyntheticEvent): void {
    event.preventDefault();
    // The server ignores a repeated id. A retry must repeat it, and an edited call must not.
    const id = deriveUuid(JSON.stringify([addressPointId, note]), callId);
    const input = { id, addressPointId, note, reason: 'resident_call' };
    const result = visitRequestInputSchema.safeParse(input);
    if (!result.success) setErrors(getFieldErrors(result.error));
    else if (!isPending) mutate({ params: { id: incident.id }, body: result.data });
  }

  return (
    <form key={callId} noValidate onSubmit={submitCall} onKeyDown={handleFormKeyDown}>
      <Stack gap="sm">
        <AddressInput
          autoFocus
          value={street}
          error={errors.addressPointId && ADDRESS_MESSAGE}
          onChange={text => changeDraft({ street: text, building: null, addressPointId: null })}
          onChoose={point =>
            changeDraft({
              street: point.street,
              building: point,
              addressPointId: point.addressPointId,
            })
          }
        />
        {new Set(unitLabels.values()).size > 1 && (
          <NativeSelect
            name="unit"
            label="Unit"
            data={[...unitLabels].map(([value, label]) => ({ value, label }))}
            value={addressPointId ?? ''}
            onChange={event => changeDraft({ addressPointId: event.currentTarget.value })}
          />
        )}
        {hasLookupFailed && (
          <Notice tone="warning">Whether this address is already assessed didn’t load.</Notice>
        )}
        {address && <AddressNotice address={address} />}
        <Textarea
          name="note"
          label="Note"
          placeholder="Name, phone number and what they report"
          description={describeReaders(address)}
          inputWrapperOrder={['label', 'input', 'error', 'description']}
          rows={4}
          value={note}
          error={errors.note}
          onChange={event => changeDraft({ note: event.currentTarget.value })}
        />
        {error && <Notice tone="error">{getErrorMessage(error)}</Notice>}
        <Button type="submit" leftSection={<IoFlag />} loading={isPending}>
          Request a visit
        </Button>
      </Stack>
    </form>
  );
}
