import { formatCount, formatDateTime, type TeamAssessment } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MiniMap } from '../../components/map/MiniMap';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { AppText, Caption, Card, Column, Row, SectionTitle } from '../../components/ui';
import { useIsNarrowScreen } from '../../hooks/useTextScale';
import { SIZES } from '../../theme';
import { RecordHeading } from './RecordHeading';

interface TeamSummaryProps {
  summary: TeamAssessment;
  /** Says why the rest of the record is not shown. */
  children: ReactNode;
}

export function TeamSummary({ summary, children }: TeamSummaryProps): ReactNode {
  const { lat, lng, coverPhotoId } = summary;
  const photoSize = useIsNarrowScreen() ? SIZES.photoTileImageHeight : SIZES.photoTileWidth;
  return (
    <>
      <RecordHeading record={summary} />
      <Card>
        <Row gap="md" isWrapping>
          {coverPhotoId !== null && (
            <PhotoThumbnail photo={{ id: coverPhotoId, relativePath: null }} size={photoSize} />
          )}
          <Column gap="xs" style={styles.details}>
            <SectionTitle>Assessed by</SectionTitle>
            <AppText variant="largeStrong">{summary.assessorName}</AppText>
            <Caption>{formatDateTime(summary.submittedAt)}</Caption>
            <Caption>{formatCount(summary.photoCount, 'photo')}</Caption>
          </Column>
        </Row>
      </Card>
      <PhotoStrip assessmentId={summary.id} />
      <MiniMap position={{ lat, lng }} designation={summary.designation} />
      {children}
    </>
  );
}

const styles = StyleSheet.create({ details: { flexShrink: 1 } });
