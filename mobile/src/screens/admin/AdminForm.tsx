import type { ConfirmationText } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import {
  FormProvider,
  useController,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { DiscardGuard } from '../../components/DiscardGuard';
import {
  Button,
  Column,
  ConfirmDialog,
  Notice,
  TextField,
  useToast,
  type TextFieldProps,
} from '../../components/ui';
import { getErrorMessage, isAppError } from '../../store/appError';
import { AdminScreenFrame } from './AdminScreenFrame';

interface AdminFormProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** A question about doubtful values, which the user confirms before they are saved. */
  findQuestion?: (values: Output) => ConfirmationText | null;
  /** Resolves to the success message, or to `null` to stay. After a rejection the values are kept. */
  saveValues: (values: Output) => Promise<string | null>;
  /** Shown under the submit button. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** A form screen that closes after a successful save, and asks before discarding changes. */
export function AdminForm<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  findQuestion,
  saveValues,
  secondaryAction,
  children,
}: AdminFormProps<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const [isSaved, setIsSaved] = useState(false);
  const [question, setQuestion] = useState({ title: '', message: '', isOpen: false });
  const { errors, isDirty, isSubmitting } = form.formState;

  // Runs after the render that disables the guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function submitValues(values: Output, isConfirmed: boolean): Promise<void> {
    const newQuestion = isConfirmed ? null : findQuestion?.(values);
    setQuestion({ ...question, ...newQuestion, isOpen: Boolean(newQuestion) });
    if (newQuestion) return;
    try {
      const successMessage = await saveValues(values);
      if (successMessage === null) return;
      showToast(successMessage);
      setIsSaved(true);
    } catch (error) {
      const fieldErrors = Object.entries((isAppError(error) && error.fieldErrors) || {}).filter(
        ([name]) => name in form.getValues(),
      );
      for (const [name, message] of fieldErrors) {
        form.setError(name as Path<Values>, { message }, { shouldFocus: true });
      }
      const type = isAppError(error) ? error.code : undefined;
      if (fieldErrors.length === 0)
        form.setError('root', { type, message: getErrorMessage(error) });
    }
  }

  const submitForm = (isConfirmed = false): Promise<void> =>
    form.handleSubmit(values => submitValues(values, isConfirmed))();

  return (
    <AdminScreenFrame title={title}>
      <Column gap="xl">
        <Column gap="lg">
          <FormProvider {...form}>{children}</FormProvider>
        </Column>
        <Column gap="md">
          {errors.root?.message ? (
            <Notice
              tone="error"
              title={errors.root.type === 'offline' ? 'May not be saved' : 'Not saved'}
              message={errors.root.message}
            />
          ) : null}
          <Button label={submitLabel} isLoading={isSubmitting} onPress={() => submitForm()} />
          {secondaryAction}
        </Column>
      </Column>
      <ConfirmDialog
        {...question}
        icon="help-circle-outline"
        confirmLabel="Save anyway"
        onConfirm={() => submitForm(true)}
        onClose={() => setQuestion({ ...question, isOpen: false })}
      />
      <DiscardGuard
        hasUnsavedChanges={isDirty && !isSaved}
        message="What you entered has not been saved."
      />
    </AdminScreenFrame>
  );
}

/** A text field bound to the value `name` of the enclosing `AdminForm`. */
export function AdminTextField({
  name,
  ...fieldProps
}: TextFieldProps & { name: string }): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
