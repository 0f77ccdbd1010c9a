import { Fragment, type ReactNode } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import {
  Button,
  Card,
  Divider,
  Notice,
  Screen,
  AppBar,
  useToast,
  ValueRow,
} from '../../components/ui';
import { getErrorMessage } from '../../store/appError';
import { useListDiagnosticsQuery, useShareDiagnosticsMutation } from '../../store/syncEndpoints';

export function DeviceDiagnosticsScreen(): ReactNode {
  const showToast = useToast();
  const query = useListDiagnosticsQuery();
  const [shareDiagnostics, { isLoading }] = useShareDiagnosticsMutation();

  async function openShareSheet(): Promise<void> {
    const { error } = await shareDiagnostics();
    if (error) showToast(getErrorMessage(error), 'error');
  }

  return (
    <Screen
      header={<AppBar title="Diagnostics" />}
      footer={
        <Button
          label="Share diagnostics"
          icon="share-outline"
          isLoading={isLoading}
          onPress={openShareSheet}
        />
      }
    >
      <Notice
        tone="info"
        icon="lock-closed"
        message="This is all that is shared. It has no names, addresses, positions or contact details."
      />
      {query.data ? (
        <Card>
          {query.data.map((entry, index) => (
            <Fragment key={entry.label}>
              {index > 0 && <Divider />}
              <ValueRow {...entry} />
            </Fragment>
          ))}
        </Card>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
