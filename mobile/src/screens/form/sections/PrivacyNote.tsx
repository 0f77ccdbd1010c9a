import type { ReactNode } from 'react';
import { Caption, Icon, Row } from '../../../components/ui';

export function PrivacyNote(): ReactNode {
  return (
    <Row>
      <Icon name="lock-closed-outline" size="xs" />
      <Caption>Only you, reviewers and administrators see this.</Caption>
    </Row>
  );
}
