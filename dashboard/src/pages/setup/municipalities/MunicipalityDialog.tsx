import {
  createEntitySaver,
  findCenterQuestion,
  municipalityFormSchema,
  toMunicipalityFormValues,
  type Municipality,
  type MunicipalityValues,
} from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { SimpleGrid, TextInput } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { useApiMutation } from '../../../api/useApiMutation';
import { Caption } from '../../../components/Caption';
import { FormDialog, getFieldProps } from '../../../components/FormDialog';

const MUTATION_OPTIONS = { hasInlineError: true, getSuccessMessage: () => 'Municipality saved.' };

interface MunicipalityDialogProps {
  /** Omit to add a municipality. */
  municipality?: Municipality;
  municipalities: Municipality[];
  onClose: () => void;
}

export function MunicipalityDialog({
  municipality,
  municipalities,
  onClose,
}: MunicipalityDialogProps): ReactNode {
  const { mutateAsync: sendCreation } = useApiMutation('createMunicipality', MUTATION_OPTIONS);
  const { mutateAsync: sendUpdate } = useApiMutation('updateMunicipality', MUTATION_OPTIONS);
  const [saveValues] = useState(() =>
    createEntitySaver<MunicipalityValues>(municipality, createUuid(), sendCreation, sendUpdate),
  );
  const form = useForm({
    resolver: zodResolver(municipalityFormSchema),
    defaultValues: toMunicipalityFormValues(municipality ?? { county: municipalities[0]?.county }),
  });
  return (
    <FormDialog
      title={municipality ? 'Edit municipality' : 'Add municipality'}
      submitLabel="Save"
      form={form}
      findQuestion={values => findCenterQuestion(values, municipalities)}
      onSubmit={values => saveValues(values, municipality)}
      onClose={onClose}
    >
      <TextInput data-autofocus label="Name" autoComplete="off" {...getFieldProps(form, 'name')} />
      <TextInput label="County" {...getFieldProps(form, 'county')} />
      <SimpleGrid minColWidth="6rem" autoFlow="auto-fit">
        <TextInput label="Latitude" {...getFieldProps(form, 'lat')} />
        <TextInput label="Longitude" {...getFieldProps(form, 'lng')} />
      </SimpleGrid>
      <Caption>
        Enter the center in decimal degrees, like 44.26 and -72.58. The pin starts there when a
        phone has no GPS position.
      </Caption>
    </FormDialog>
  );
}
