import { formatByteCount } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { PhotoStorageRow } from '../../components/photos/PhotoStorageRow';
import { Card, Divider, ListRow } from '../../components/ui';
import { useDatabaseSizeQuery } from '../../store/syncEndpoints';

export function StorageCard(): ReactNode {
  const { data: databaseBytes } = useDatabaseSizeQuery();
  return (
    <Card>
      <ListRow
        icon="server"
        title="Assessments and addresses"
        description={
          databaseBytes === undefined
            ? undefined
            : `${formatByteCount(databaseBytes)} on this phone`
        }
      />
      <Divider />
      <PhotoStorageRow />
    </Card>
  );
}
