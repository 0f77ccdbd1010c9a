import { formatAddress, formatCount } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card, ExpandableList, ListRow, Notice } from '../../components/ui';
import { useListRecoveredCorrectionsQuery } from '../../store/syncEndpoints';
import type { LostReference } from '../../types/sync';

function describeLostReferences(references: readonly LostReference[]): string {
  const names = references.flatMap(({ name }) => name ?? []);
  return names.length === references.length && names.length <= 2
    ? names.join(' or ')
    : 'the incident or municipality of some of your work';
}

/** What a restore of the server did to the user's work. */
export function RestoreNotices({
  lostReferences,
}: {
  lostReferences: readonly LostReference[];
}): ReactNode {
  const navigation = useNavigation();
  const { data: corrections = [] } = useListRecoveredCorrectionsQuery();
  return (
    <>
      {lostReferences.length > 0 && (
        <Notice
          tone="warning"
          title="The server was restored"
          message={`It no longer has ${describeLostReferences(lostReferences)}. Your work is safe on this phone, and is sent once you move it.`}
          action={{
            label: 'Move your work',
            variant: 'primary',
            onPress: () => navigation.navigate('MoveWork'),
          }}
        />
      )}
      {corrections.length > 0 && (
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
      )}
    </>
  );
}
