import { createContext, useContext } from 'react';
import type { FormEditor } from './useFormEditor';
import type { SectionNavigation } from './useSectionNavigation';

export type FormContextValue = FormEditor & SectionNavigation;

export const FormContext = createContext<FormContextValue | null>(null);

export function useAssessmentForm(): FormContextValue {
  const value = useContext(FormContext);
  if (!value) throw new Error('useAssessmentForm requires an enclosing FormContext');
  return value;
}

/**
 * A `selectFromResult` for queries that every autosave refetches. Without the fetch status in the
 * result, the caller re-renders only when the data differs.
 */
export function selectData<Data>({ data }: { data?: Data }): { data: Data | undefined } {
  return { data };
}
