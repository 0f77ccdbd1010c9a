import type { CheckedAssessment } from '@aftermark/domain';
import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { MatchList } from '../duplicates/MatchList';
import { PositionMap } from '../map/PositionMap';
import { RecordPhotos } from '../photos/RecordPhotos';
import classes from './RecordDetail.module.css';
import { RecordFields } from './RecordFields';
import { RecordNotices } from './RecordNotices';
import { RecordSummary } from './RecordSummary';
import { StatusHistory } from './StatusHistory';

/** The full record, with fields and photos side by side. */
export function RecordDetail({ assessment }: { assessment: CheckedAssessment }): ReactNode {
  return (
    <>
      <RecordSummary assessment={assessment} />
      <RecordNotices assessment={assessment} />
      <div className={classes.columns}>
        <Stack>
          <RecordPhotos assessment={assessment} />
          <Stack className="screen-only">
            <MatchList assessmentId={assessment.id} />
            <PositionMap assessments={[assessment]} />
          </Stack>
          <StatusHistory events={assessment.statusEvents} />
        </Stack>
        <RecordFields assessment={assessment} />
      </div>
    </>
  );
}
