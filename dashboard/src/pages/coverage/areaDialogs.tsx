import { formatAddressCount, type AreaCoverage } from '@aftermark/domain';
import { Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { showSuccess } from '../../api/feedback';
import { useApiMutation } from '../../api/useApiMutation';
import { Caption } from '../../components/Caption';
import { ConfirmDialog, FormDialog } from '../../components/FormDialog';
import { AreaChangeNotice, AssigneeField } from './areaFields';
import { useAreaUpdate } from './useAreaUpdate';

interface AreaDialogProps {
  area: AreaCoverage;
  onClose: () => void;
}

export function AssignDialog({ area, onClose }: AreaDialogProps): ReactNode {
  const [seenVersion] = useState(area.version);
  const updateArea = useAreaUpdate(area);
  const form = useForm({ defaultValues: { assigneeIds: area.assigneeIds } });
  const { field } = useController({ control: form.control, name: 'assigneeIds' });
  return (
    <FormDialog
      title={`Assign ${area.name}`}
      submitLabel="Save"
      form={form}
      onSubmit={async change => {
        await updateArea(change);
        showSuccess(`Saved the team of ${area.name}.`);
      }}
      onClose={onClose}
    >
      {!form.formState.isSubmitting && <AreaChangeNotice area={area} seenVersion={seenVersion} />}
      <AssigneeField value={field.value} onChange={field.onChange} />
      <Caption>
        Their phones list the area’s streets after the next sync. Anyone can still assess anywhere.
      </Caption>
    </FormDialog>
  );
}

export function DeleteAreaDialog({ area, onClose }: AreaDialogProps): ReactNode {
  const [{ id, name, version, addressCount }] = useState(area);
  const { mutateAsync } = useApiMutation('deleteArea', {
    hasInlineError: true,
    isIdempotent: true,
    getSuccessMessage: () => `Deleted ${name}.`,
  });
  return (
    <ConfirmDialog
      title={`Delete ${name}?`}
      submitLabel="Delete"
      tone="error"
      onSubmit={() => mutateAsync({ params: { id }, query: { version } })}
      onClose={onClose}
    >
      <Text>
        Its {formatAddressCount(addressCount)} will be in no area. What assessors found there is
        kept.
      </Text>
    </ConfirmDialog>
  );
}
