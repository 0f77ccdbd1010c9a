import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSyncStatus } from '../../store/hooks';
import { useGetTeamPercentQuery } from '../../store/incidentEndpoints';
import { createStylesHook, SPACING } from '../../theme';
import { AppText, Caption, Column } from '../ui';

const BAR_HEIGHT = 4;

export interface ProgressBarProps {
  label: string;
  percent: number;
}

interface DownloadProgressProps {
  incidentId: string;
  /** Shown beside the team's records. */
  otherDownload?: ProgressBarProps;
  /** What is missing until the downloads have finished. */
  consequence: string;
  /** Shown once they have. */
  children?: ReactNode;
}

function ProgressBar({ label, percent }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.download}
    >
      <AppText variant="caption">{`${label} ${percent}%`}</AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

export function DownloadProgress({
  incidentId,
  otherDownload,
  consequence,
  children,
}: DownloadProgressProps): ReactNode {
  const styles = useStyles();
  const { isStorageLow } = useSyncStatus();
  const { currentData: percent } = useGetTeamPercentQuery(incidentId);
  if (percent === undefined) return null;
  const downloads = [{ label: 'Team’s work', percent }].concat(otherDownload ?? []);
  const isComplete = downloads.every(download => download.percent === 100);
  if (isComplete && !isStorageLow) return children;
  return (
    <Column gap="xs">
      {!isComplete && (
        <View style={styles.bars}>
          {downloads.map(download => (
            <ProgressBar key={download.label} {...download} />
          ))}
        </View>
      )}
      <Caption>{isStorageLow ? 'Downloads paused. Free up storage.' : consequence}</Caption>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bars: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs },
  download: { flexGrow: 1, maxWidth: '100%' },
  track: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT, backgroundColor: colors.border },
  fill: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT, backgroundColor: colors.accent },
}));
