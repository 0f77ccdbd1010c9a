import { formatAddress, formatCount } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText, LinkCard, SectionTitle } from '../../components/ui';
import type { AbsentPhotoGroup } from '../../types/photos';

export function AbsentPhotoList({ groups }: { groups: readonly AbsentPhotoGroup[] }): ReactNode {
  const navigation = useNavigation();
  if (groups.length === 0) return null;
  return (
    <>
      <SectionTitle>Not on this phone</SectionTitle>
      <AppText color="mutedText">
        The server lacks these photos, and this phone does not have them. If you took them with
        another phone, open Aftermark there to send them.
      </AppText>
      {groups.map(group => (
        <LinkCard
          key={group.id}
          onPress={() => navigation.navigate('AssessmentDetail', { assessmentId: group.id })}

          icon="images-outline"
          tone="neutral"
          title={formatAddress(group)}
          description={`${formatCount(group.absentCount, 'photo')} not received`}
        />
      ))}
    </>
  );
}
