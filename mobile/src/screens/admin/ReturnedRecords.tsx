import {
  describeReturnedCount,
  formatAddress,
  getLastReturnComment,
  type Member,
} from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LinkCard, Notice } from '../../components/ui';
import { useListReturnedRecordsQuery } from '../../store/adminEndpoints';
import { getErrorMessage } from '../../store/appError';

/** The records that `member` cannot resubmit once they are deactivated or a reviewer. */
export function ReturnedRecords({ member }: { member: Member }): ReactNode {
  const navigation = useNavigation();
  const { data, error, refetch } = useListReturnedRecordsQuery(member.id);
  if (!data && error) {
    return (
      <Notice
        title="Their returned records didn’t load"
        message={getErrorMessage(error)}
        action={{ label: 'Load them', icon: 'refresh', onPress: refetch }}
      />
    );
  }
  if (!data?.assessments.length) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="arrow-undo"
        title={describeReturnedCount(data)}
        message="A reviewer or a deactivated member can’t resubmit. Open a record to correct it, or request a visit on the dashboard’s Team page."
      />
      {data.assessments.map(record => (
        <LinkCard
          key={record.id}
          onPress={() => navigation.navigate('AssessmentDetail', { assessmentId: record.id })}

          title={formatAddress(record)}
          description={getLastReturnComment(record) ?? undefined}
        />
      ))}
    </>
  );
}
