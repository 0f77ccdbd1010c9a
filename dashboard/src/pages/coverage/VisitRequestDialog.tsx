import {
  createOptions,
  formatAddress,
  VISIT_REQUEST_LABELS,
  visitRequestInputSchema,
  type ListedAddress,
} from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { NativeSelect, Textarea } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { useApiMutation } from '../../api/useApiMutation';
import { FormDialog, getFieldProps } from '../../components/FormDialog';
import { useIncident } from '../../incident/IncidentContext';

interface VisitRequestDialogProps {
  address: ListedAddress;
  onClose: () => void;
}

export function describeNoteReaders({ areaName }: ListedAddress): string {
  return areaName
    ? `Only reviewers, administrators and the team of ${areaName} can read it.`
    : 'This address is in no area, so no assessor can read the note until it is in theirs.';
}

export function VisitRequestDialog({ address, onClose }: VisitRequestDialogProps): ReactNode {
  const { id } = useIncident();
  const form = useForm({
    resolver: zodResolver(visitRequestInputSchema),
    defaultValues: {
      id: createUuid(),
      addressPointId: address.addressPointId!,
      reason: address.status === 'damaged' ? 'second_look' : 'resident_call',
      note: '',
    },
  });
  const { mutateAsync } = useApiMutation('createVisitRequest', {
    hasInlineError: true,
    isIdempotent: true,
    getSuccessMessage: () => `Requested a visit to ${formatAddress(address)}.`,
  });
  return (
    <FormDialog
      title={`Request a visit to ${formatAddress(address)}`}
      submitLabel="Request visit"
      form={form}
      onSubmit={body => mutateAsync({ params: { id }, body })}
      onClose={onClose}
    >
      <NativeSelect
        label="Reason"
        data={createOptions(VISIT_REQUEST_LABELS)}
        {...getFieldProps(form, 'reason')}
      />
      <Textarea
        data-autofocus
        label="Note (optional)"
        description={describeNoteReaders(address)}
        rows={3}
        {...getFieldProps(form, 'note')}
      />
    </FormDialog>
  );
}
