import { createContext, useContext } from 'react';
import type { FormEditor } from './useFormEditor';
import type { SectionNavigation } from './useSectionNavigation';

export const FormEditorContext = createContext<FormEditor | null>(null);
export const SectionNavigationContext = createContext<SectionNavigation | null>(null);

/** The open form, on the form's screen or in a sheet. */
export function useEditorContext(): FormEditor {
  const editor = useContext(FormEditorContext);
  if (!editor) throw new Error('useEditorContext requires an enclosing FormEditorContext');
  return editor;
}

/** The open form with its sections, on the form's screen only. */
export function useAssessmentForm(): FormEditor & SectionNavigation {
  const editor = useEditorContext();
  const navigation = useContext(SectionNavigationContext);
  if (!navigation) throw new Error('useAssessmentForm requires a SectionNavigationContext');
  return { ...editor, ...navigation };
}

/**
 * A `selectFromResult` for queries that every autosave refetches. Without the fetch status in the
 * result, the caller re-renders only when the data differs.
 */
export function selectData<Data>({ data }: { data?: Data }): { data: Data | undefined } {
  return { data };
}
