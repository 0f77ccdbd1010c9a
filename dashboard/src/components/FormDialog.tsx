import { ApiError } from '@aftermark/api-client';
import type { ConfirmationText } from '@aftermark/domain';
import { Button, Stack } from '@mantine/core';
import { useState, type ComponentProps, type ReactNode } from 'react';
import {
  useForm,
  type FieldValues,
  type Path,
  type UseFormRegisterReturn,
  type UseFormReturn,
} from 'react-hook-form';
import { getErrorMessage } from '../api/feedback';
import type { Tone } from '../theme/mantineTheme';
import { Dialog, DialogActions } from './Dialog';
import { Notice } from './Notice';

interface FormDialogProps<Input extends FieldValues, Output> {
  title: string;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  tone?: Tone;
  form: UseFormReturn<Input, unknown, Output>;
  /** A question about doubtful values, which the user confirms by submitting them again. */
  findQuestion?: (values: Output) => ConfirmationText | null;
  staysOpen?: boolean;
  /** Unless `staysOpen`, success closes the dialog. A rejection is shown, and the input is kept. */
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

/** The submit button is in view even when the end of a long form, with its messages, is not. */
function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

/** A modal form that is open while it is mounted. */
export function FormDialog<Input extends FieldValues, Output>({
  title,
  submitLabel,
  isSubmitDisabled,
  tone,
  form,
  findQuestion,
  staysOpen,
  onSubmit,
  onClose,
  children,
}: FormDialogProps<Input, Output>): ReactNode {
  const { errors, isDirty, isSubmitting } = form.formState;
  const [question, setQuestion] = useState<ConfirmationText | null>(null);

  async function submitValues(values: Output): Promise<void> {
    const newQuestion = findQuestion?.(values) ?? null;
    setQuestion(newQuestion);
    if (newQuestion && newQuestion.message !== question?.message) return;
    try {
      await onSubmit(values);
      if (!staysOpen) onClose();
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
      <form
        noValidate
        onSubmit={form.handleSubmit(submitValues)}
        onChange={() => setQuestion(null)}
      >
        <Stack>
          {children}
          {question && (
            <div role="alert" ref={scrollIntoView}>
              <Notice tone="warning" title={question.title}>
                {question.message}
              </Notice>
            </div>
          )}
          {errors.root && (
            <div ref={scrollIntoView}>
              <Notice tone="error">{errors.root.message}</Notice>
            </div>
          )}
          <DialogActions>
            <Button variant="default" onClick={onClose}>
              Cancel
            </Button>
            <Button
              type="submit"
              color={tone}
              disabled={isSubmitDisabled}
              loading={isSubmitting}
              // The second click of a double click must not answer the question.
              onClick={event => question && event.detail > 1 && event.preventDefault()}
            >
              {question ? `${submitLabel} anyway` : submitLabel}
            </Button>
          </DialogActions>
        </Stack>
      </form>
    </Dialog>
  );
}

/** A FormDialog without fields. */
export function ConfirmDialog(props: Omit<ComponentProps<typeof FormDialog>, 'form'>): ReactNode {
  return <FormDialog form={useForm()} {...props} />;
}
