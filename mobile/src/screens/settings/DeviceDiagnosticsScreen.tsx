import { Fragment, type ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { QueryFallback } from '../../components/QueryFallback';
import { Card, Divider, Notice, Screen, AppBar, ValueRow } from '../../components/ui';
import { useListDiagnosticsQuery, useShareDiagnosticsMutation } from '../../store/syncEndpoints';

export function DeviceDiagnosticsScreen(): ReactNode {
  const query = useListDiagnosticsQuery();
  const [shareDiagnostics] = useShareDiagnosticsMutation();

  return (
    <Screen
      header={<AppBar title="Diagnostics" />}
      footer={
        <ActionButton
          label="Share diagnostics"
          icon="share-outline"
          variant="primary"
          runAction={() => shareDiagnostics()}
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
