import { formatAddress, formatCount } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card, ExpandableList, ListRow, Notice } from '../../components/ui';
import { useListRecoveredCorrectionsQuery } from '../../store/syncEndpoints';

export function RecoveredCorrectionNotice(): ReactNode {
  const navigation = useNavigation();
  const { data: corrections = [] } = useListRecoveredCorrectionsQuery();
  if (corrections.length === 0) return null;
  return (
    <Notice
      tone="info"
      title={`${formatCount(corrections.length, 'correction')} in review`}
      message="The server was restored from a backup that has an older, approved version of your assessment. Your newer version became a correction, and counts once a reviewer approves it."
    >
      <ExpandableList initialCount={3} noun="correction">
        {corrections.map(record => (
          <Card
            key={record.id}
            onPress={() => navigation.navigate('AssessmentDetail', { assessmentId: record.id })}
          >
            <ListRow title={formatAddress(record)} hasChevron />
          </Card>
        ))}
      </ExpandableList>
    </Notice>
  );
}
