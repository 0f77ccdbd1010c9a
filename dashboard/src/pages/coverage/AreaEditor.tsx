import { areaInputSchema, type AreaCoverage } from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Group, Stack, TextInput, Title } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import type { z } from 'zod';
import { getErrorMessage, showSuccess } from '../../api/feedback';
import { useApiMutation } from '../../api/useApiMutation';
import { getFieldProps } from '../../components/FormDialog';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { useIncident } from '../../incident/IncidentContext';
import { AreaChangeNotice, AssigneeField } from './areaFields';
import classes from './CoveragePage.module.css';
import { SelectedStreets } from './SelectedStreets';
import type { AddressSelection } from './useAddressSelection';
import { useAreaUpdate } from './useAreaUpdate';

const formSchema = areaInputSchema.pick({ name: true, assigneeIds: true });

interface AreaEditorProps {
  /** As it was when the editor opened. Absent for a new area. */
  openedArea: AreaCoverage | undefined;
  areas: AreaCoverage[];
  selection: AddressSelection;
  onClose: () => void;
}

export function AreaEditor({ openedArea, areas, selection, onClose }: AreaEditorProps): ReactNode {
  const params = { id: useIncident().id };
  const [id] = useState(() => openedArea?.id ?? createUuid());
  const liveArea = areas.find(area => area.id === id) ?? openedArea;
  const updateArea = useAreaUpdate(liveArea ?? { id, version: 1 });
  const creation = useApiMutation('createArea', { hasInlineError: true, isIdempotent: true });
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: openedArea?.name ?? '', assigneeIds: openedArea?.assigneeIds ?? [] },
  });
  const { errors, dirtyFields, isSubmitting } = form.formState;
  const errorMessage = errors.root?.message ?? selection.errorMessage;
  useDidUpdate(() => form.clearErrors('root'), [selection.points, selection.corners]);

  async function saveArea({ name, assigneeIds }: z.output<typeof formSchema>): Promise<void> {
    const addressPointIds = selection.points.map(point => point.addressPointId);
    if (openedArea) {
      await updateArea({
        ...(dirtyFields.name && { name }),
        ...(assigneeIds.join() !== openedArea.assigneeIds.join() && { assigneeIds }),
        ...(selection.isChanged && { addressPointIds }),
      });
      return;
    }
    await creation.mutateAsync({ params, body: { id, name, assigneeIds, addressPointIds } });
    // An earlier attempt whose response was lost may have created the area with other content.
    if (!creation.isIdle) await updateArea({ name, assigneeIds, addressPointIds });
  }

  async function submitValues(values: z.output<typeof formSchema>): Promise<void> {
    if (selection.corners.length > 0) {
      return form.setError('root', {
        message: 'Finish the shape on the map first, or undo its corners.',
      });
    }
    try {
      await saveArea(values);
      showSuccess(`Saved ${values.name}. Phones get it at their next sync.`);
      onClose();
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  const title = openedArea ? `Edit ${openedArea.name}` : 'New area';
  const streets = (
    <SelectedStreets selection={selection} otherAreas={areas.filter(area => area.id !== id)} />
  );
  return (
    <form
      noValidate
      className={classes.sidePanel}
      aria-label={title}
      onSubmit={form.handleSubmit(submitValues)}
    >
      <header>
        <Title order={2} size="h3">
          {title}
        </Title>
      </header>
      <div className={classes.scrollArea}>
        <Stack p="md">
          {openedArea && !isSubmitting && (
            <AreaChangeNotice seenVersion={openedArea.version} area={liveArea!} />
          )}
          <TextInput label="Name" autoFocus {...getFieldProps(form, 'name')} />
          <Controller
            control={form.control}
            name="assigneeIds"
            render={({ field }) => <AssigneeField value={field.value} onChange={field.onChange} />}
          />
          {openedArea ? (
            <QueryState query={selection.storedQuery} skeletonHeight={200}>
              {() => streets}
            </QueryState>
          ) : (
            streets
          )}
        </Stack>
      </div>
      <Stack component="footer" gap="sm">
        {errorMessage && <Notice tone="error">{errorMessage}</Notice>}
        <Group grow gap="xs">
          <Button variant="default" onClick={onClose}>
            Cancel
          </Button>
          <Button type="submit" loading={isSubmitting} disabled={selection.isLoading}>
            Save area
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
