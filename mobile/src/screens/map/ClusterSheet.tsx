import { formatAddress, formatCount } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { DesignationBadge, StatusBadge } from '../../components/assessments';
import { BottomSheet, Button, Card, ListRow } from '../../components/ui';
import type { MapRecord } from '../../types/map';

const PAGE_SIZE = 30;
const ADDRESS_COLLATOR = new Intl.Collator('en-US', { numeric: true });

interface ClusterSheetProps {
  records: MapRecord[];
  onSelect: (record: MapRecord) => void;
  onClose: () => void;
}

/** Lists the records that zooming cannot separate, such as the units of one building. */
export function ClusterSheet({ records, onSelect, onClose }: ClusterSheetProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const sortedRecords = [...records].sort((left, right) =>
    ADDRESS_COLLATOR.compare(formatAddress(left), formatAddress(right)),
  );
  return (
    <BottomSheet
      isOpen
      title={`${formatCount(records.length, 'assessment')} here`}
      onClose={onClose}
    >
      {sortedRecords.slice(0, visibleCount).map(record => (
        <Card key={record.id} onPress={() => onSelect(record)}>
          <ListRow title={formatAddress(record)} hasChevron>
            {record.designation && <DesignationBadge designation={record.designation} />}
            <StatusBadge status={record.status} />
          </ListRow>
        </Card>
      ))}
      {records.length > visibleCount && (
        <Button
          label="Show more"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </BottomSheet>
  );
}
