import {
  municipalityFormSchema,
  toMunicipalityFormValues,
  type Municipality,
} from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { SimpleGrid, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useApiMutation } from '../../../api/useApiMutation';
import { FormDialog, getFieldProps } from '../../../components/FormDialog';

const MUTATION_OPTIONS = { hasInlineError: true, getSuccessMessage: () => 'Municipality saved.' };

interface MunicipalityDialogProps {
  /** Without an `id`, the initial values of a new municipality. */
  municipality: Partial<Municipality>;
  onClose: () => void;
}

export function MunicipalityDialog({ municipality, onClose }: MunicipalityDialogProps): ReactNode {
  const { id } = municipality;
  const creation = useApiMutation('createMunicipality', MUTATION_OPTIONS);
  const update = useApiMutation('updateMunicipality', MUTATION_OPTIONS);
  const form = useForm({
    resolver: zodResolver(municipalityFormSchema),
    defaultValues: toMunicipalityFormValues(municipality),
  });
  return (
    <FormDialog
      title={id ? 'Edit municipality' : 'Add municipality'}
      submitLabel="Save"
      form={form}
      onSubmit={body =>
        id
          ? update.mutateAsync({ params: { id }, body })
          : creation.mutateAsync({ body: { ...body, externalPlaceId: null } })
      }
      onClose={onClose}
    >
      <TextInput data-autofocus label="Name" autoComplete="off" {...getFieldProps(form, 'name')} />
      <TextInput label="County" {...getFieldProps(form, 'county')} />
      <SimpleGrid cols={2}>
        <TextInput label="Latitude" {...getFieldProps(form, 'lat')} />
        <TextInput label="Longitude" {...getFieldProps(form, 'lng')} />
      </SimpleGrid>
      <Text size="sm" c="dimmed">
        Enter the center in decimal degrees, like 44.26 and -72.58. The pin starts there when a
        phone has no GPS position.
      </Text>
    </FormDialog>
  );
}
