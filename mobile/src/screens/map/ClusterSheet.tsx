import { formatAddress, formatCount } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { DesignationBadge, StatusBadge } from '../../components/assessments';
import { BottomSheet, LinkCard, PagedList } from '../../components/ui';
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
  const sortedRecords = [...records].sort((left, right) =>
    ADDRESS_COLLATOR.compare(formatAddress(left), formatAddress(right)),
  );
  return (
    <BottomSheet
      isOpen
      title={`${formatCount(records.length, 'assessment')} here`}
      onClose={onClose}
    >
      <PagedList
        items={sortedRecords}
        pageSize={PAGE_SIZE}
        renderItem={record => (
          <LinkCard key={record.id} onPress={() => onSelect(record)} title={formatAddress(record)}>
            {record.designation && <DesignationBadge designation={record.designation} />}
            <StatusBadge status={record.status} />
          </LinkCard>
        )}
      />
    </BottomSheet>
  );
}
