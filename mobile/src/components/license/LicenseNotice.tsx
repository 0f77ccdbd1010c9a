import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLicenseState } from '../../store/hooks';
import { Notice } from '../ui';

/** Says what the license currently blocks; renders nothing while it is active. */
export function LicenseNotice(): ReactNode {
  const navigation = useNavigation();
  switch (useLicenseState()) {
    case 'active':
      return null;
    case 'check_overdue':
      return (
        <Notice
          tone="warning"
          title="License check overdue"
          message="The license was last checked more than 7 days ago. Keep assessing: your work is sent after the next check."
        />
      );
    case 'expired':
      return (
        <Notice
          tone="error"
          title="License not active"
          message="New assessments and sync are paused. Your work stays on this phone."
          action={{ label: 'Check license', onPress: () => navigation.navigate('LicenseRequired') }}
        />
      );
  }
}
