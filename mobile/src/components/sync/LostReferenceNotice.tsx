import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useListLostReferencesQuery } from '../../store/syncEndpoints';
import { Notice } from '../ui';

const MAX_LISTED_NAMES = 2;

/** Appears while the user has work in an incident or municipality that a restore removed. */
export function LostReferenceNotice(): ReactNode {
  const navigation = useNavigation();
  const { data: references = [] } = useListLostReferencesQuery();
  if (references.length === 0) return null;
  const names = references.map(({ name }) => name);
  const subject =
    names.length > MAX_LISTED_NAMES || names.includes(null)
      ? 'the incident or municipality of some of your work'
      : names.join(' or ');
  return (
    <Notice
      tone="warning"
      title="The server was restored"
      message={`It no longer has ${subject}. Your work is safe on this phone, and is sent once you move it.`}
      action={{
        label: 'Move your work',
        variant: 'primary',
        onPress: () => navigation.navigate('MoveWork'),
      }}
    />
  );
}
