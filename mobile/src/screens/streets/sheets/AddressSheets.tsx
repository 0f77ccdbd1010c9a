import { formatAddress } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { BottomSheet, ErrorState } from '../../../components/ui';
import { useServices } from '../../../hooks/useRuntime';
import { getErrorMessage } from '../../../store/appError';
import { useGetInitialFormQuery } from '../../../store/assessmentEndpoints';
import type { InitialForm } from '../../../usecases/openAssessmentForm';
import { FormEditorContext } from '../../form/FormContext';
import { useFormEditor } from '../../form/useFormEditor';
import type { AddressActions } from '../useAddressActions';
import { MarkRestSheet } from './MarkRestSheet';
import { QuickForm, type QuickFormProps } from './QuickForm';
import { SelectionSheet } from './SelectionSheet';
import { VisitsSheet } from './VisitsSheet';

function FormProvider(props: { initialForm: InitialForm; children: ReactNode }): ReactNode {
  return (
    <FormEditorContext value={useFormEditor(props.initialForm)}>{props.children}</FormEditorContext>
  );
}

/** Opens the address's draft, or a new form that stores nothing until the first choice. */
function QuickSheet({ address, actions }: QuickFormProps): ReactNode {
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

/** The sheet that `actions` has open, if any. */
export function AddressSheets({ actions }: { actions: AddressActions }): ReactNode {
  const { sheet } = actions;
  switch (sheet?.kind) {
    case 'quick':
      return <QuickSheet key={sheet.address.point.addressPointId} {...sheet} actions={actions} />;
    case 'visits':
      return <VisitsSheet {...sheet} actions={actions} />;
    case 'selection':
      return <SelectionSheet {...sheet} actions={actions} />;
    case 'rest':
      return <MarkRestSheet {...sheet} actions={actions} />;
    case undefined:
      return null;
  }
}
