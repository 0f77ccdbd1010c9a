import { formatAddress } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { BottomSheet, ErrorState } from '../../../components/ui';
import { useServices } from '../../../hooks/useRuntime';
import { getErrorMessage } from '../../../store/appError';
import { useGetInitialFormQuery } from '../../../store/assessmentEndpoints';
import type { InitialForm } from '../../../usecases/openAssessmentForm';
import { FormEditorContext } from '../../form/FormContext';
import { useFormEditor } from '../../form/useFormEditor';
import { QuickForm, type QuickFormProps } from './QuickForm';

function FormProvider(props: { initialForm: InitialForm; children: ReactNode }): ReactNode {
  return (
    <FormEditorContext value={useFormEditor(props.initialForm)}>{props.children}</FormEditorContext>
  );
}

/** Opens the address's draft, or a new form that stores nothing until the first choice. */
export function QuickSheet({ address, actions }: QuickFormProps): ReactNode {
  const { ids } = useServices();
  const [request] = useState(() => ({
    assessmentId: address.draftId ?? ids.createUuid(),
    activeIncidentId: actions.incidentId,
    point: address.point,
    routeKey: ids.createUuid(),
  }));
  const { data: initialForm, error, refetch } = useGetInitialFormQuery(request);
  if (initialForm) {
    return (
      <FormProvider initialForm={initialForm}>
        <QuickForm address={address} actions={actions} />
      </FormProvider>
    );
  }
  return (
    <BottomSheet
      isOpen={error !== undefined}
      title={formatAddress(address.point)}
      onClose={() => actions.setSheet(null)}
    >
      <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
    </BottomSheet>
  );
}
