import type { ReactNode } from 'react';
import { AppText, Icon, Row } from '../../../components/ui';

export function PrivacyNote(): ReactNode {
  return (
    <Row>
      <Icon name="lock-closed-outline" size="xs" />
      <AppText variant="caption" color="mutedText">
        Only you, reviewers and administrators see this.
      </AppText>
    </Row>
  );
}
