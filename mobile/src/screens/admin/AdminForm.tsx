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
  /** Resolves to the success message. After a rejection the form keeps its values. */
  saveValues: (values: Output) => Promise<string>;
  /** Shown under the submit button. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** A form screen that closes after a successful save, and asks before discarding changes. */
export function AdminForm<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  saveValues,
  secondaryAction,
  children,
}: AdminFormProps<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const [isSaved, setIsSaved] = useState(false);
  const { errors, isDirty, isSubmitting } = form.formState;

  // Runs after the render that disables the guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const submitForm = form.handleSubmit(async values => {
    try {
      showToast(await saveValues(values));
      setIsSaved(true);
    } catch (error) {
      const fieldErrors = Object.entries((isAppError(error) && error.fieldErrors) || {}).filter(
        ([name]) => name in form.getValues(),
      );
      for (const [name, message] of fieldErrors) {
        form.setError(name as Path<Values>, { message }, { shouldFocus: true });
      }
      if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <AdminScreenFrame title={title}>
      <Column gap="xl">
        <Column gap="lg">
          <FormProvider {...form}>{children}</FormProvider>
        </Column>
        <Column gap="md">
          {errors.root?.message ? (
            <Notice tone="error" title="Not saved" message={errors.root.message} />
          ) : null}
          <Button label={submitLabel} isLoading={isSubmitting} onPress={() => submitForm()} />
          {secondaryAction}
        </Column>
      </Column>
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
