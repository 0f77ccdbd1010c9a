import { ApiError } from '@aftermark/api-client';
import { Button, Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import type { FieldValues, Path, UseFormRegisterReturn, UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../api/feedback';
import type { Tone } from '../theme/mantineTheme';
import { Dialog } from './Dialog';
import { Notice } from './Notice';

interface FormDialogProps<Input extends FieldValues, Output> {
  title: string;
  submitLabel: string;
  tone?: Tone;
  form: UseFormReturn<Input, unknown, Output>;
  /** The dialog closes when this resolves. A rejection is shown, and the input is kept. */
  onSubmit: (values: Output) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** The props that connect a Mantine input to the field `name`. */
export function getFieldProps<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  name: Path<Input>,
): UseFormRegisterReturn & { error: string | undefined } {
  return { ...form.register(name), error: form.getFieldState(name, form.formState).error?.message };
}

/** A modal form that is open while it is mounted. */
export function FormDialog<Input extends FieldValues, Output>({
  title,
  submitLabel,
  tone,
  form,
  onSubmit,
  onClose,
  children,
}: FormDialogProps<Input, Output>): ReactNode {
  const { errors, isDirty, isSubmitting } = form.formState;

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
      onClose();
    } catch (error) {
      const fieldErrors = error instanceof ApiError ? error.fieldErrors : undefined;
      const fieldName = Object.keys(fieldErrors ?? {})[0];
      const isFormField = fieldName !== undefined && fieldName in form.getValues();
      form.setError(
        isFormField ? (fieldName as Path<Input>) : 'root',
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
    }
  }

  return (
    <Dialog title={title} onClose={onClose} closeOnClickOutside={!isDirty} closeOnEscape={!isDirty}>
      <form noValidate onSubmit={form.handleSubmit(submitValues)}>
        <Stack>
          {children}
          {errors.root && <Notice tone="error">{errors.root.message}</Notice>}
          <Group justify="flex-end" gap="xs" mt="xs">
            <Button variant="default" onClick={onClose}>
              Cancel
            </Button>
            <Button type="submit" color={tone} loading={isSubmitting}>
              {submitLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Dialog>
  );
}
