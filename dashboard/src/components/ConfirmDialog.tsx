import type { ComponentProps, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormDialog } from './FormDialog';

/** A FormDialog without fields. */
export function ConfirmDialog(props: Omit<ComponentProps<typeof FormDialog>, 'form'>): ReactNode {
  return <FormDialog form={useForm()} {...props} />;
}
