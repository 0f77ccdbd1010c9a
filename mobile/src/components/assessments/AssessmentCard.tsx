import { formatAddress, joinDetails, type AssessmentFields } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { useIsLargeText } from '../../hooks/useTextScale';
import type { PhotoReference } from '../../types/photos';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { AppText, Caption, Card, Column, Row } from '../ui';
import { DesignationBadge, useDesignationColor } from './DesignationBadge';

interface AssessmentCardProps {
  assessment: Pick<AssessmentFields, 'street' | 'unit' | 'designation'>;
  /** Shown under the address of a search result. */
  contactNames?: string | null;
  /** The parts of the caption. Empty parts are omitted. */
  details: ReadonlyArray<string | null | undefined>;
  coverPhoto: PhotoReference | null;
  onPress: () => void;
  /** Badges after the designation. */
  children?: ReactNode;
}

export function AssessmentCard({
  assessment,
  contactNames,
  details,
  coverPhoto,
  onPress,
  children,
}: AssessmentCardProps): ReactNode {
  const { designation } = assessment;
  // With large text, the address and the badges need the card's whole width.
  const isLargeText = useIsLargeText();
  const address = <AppText variant="largeStrong">{formatAddress(assessment)}</AppText>;
  const badges = (
    <Row gap="xs" isWrapping>
      {designation && <DesignationBadge designation={designation} />}
      {children}
    </Row>
  );
  return (
    <Card stripeColor={useDesignationColor(designation)} onPress={onPress}>
      {isLargeText && address}
      <Row gap="md">
        {(coverPhoto || !isLargeText) && <PhotoThumbnail photo={coverPhoto} />}
        <Column gap="xs" isFlexible>
          <Column>
            {!isLargeText && address}
            {contactNames ? <AppText>{contactNames}</AppText> : null}
            <Caption>{joinDetails(details)}</Caption>
          </Column>
          {!isLargeText && badges}
        </Column>
      </Row>
      {isLargeText && badges}
    </Card>
  );
}
