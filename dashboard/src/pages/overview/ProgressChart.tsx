import '@mantine/charts/styles.layer.css';
import { formatInteger, type IncidentSummary } from '@aftermark/domain';
import { CompositeChart, type CompositeChartSeries } from '@mantine/charts';
import { useMemo, type ReactNode } from 'react';
import { getCssColor } from '../../theme/mantineTheme';
import { buildProgressSeries } from './buildProgressSeries';

const SERIES: CompositeChartSeries[] = [
  { name: 'runningTotal', label: 'Counted so far', type: 'area', color: getCssColor('accent') },
  { name: 'newCount', label: 'Newly assessed', type: 'bar', color: getCssColor('inputBorder') },
];

interface ProgressChartProps {
  hourlyCounts: IncidentSummary['hourlyCounts'];
  height: number;
}

export function ProgressChart({ hourlyCounts, height }: ProgressChartProps): ReactNode {
  const points = useMemo(() => buildProgressSeries(hourlyCounts), [hourlyCounts]);
  return (
    <CompositeChart
      h={height}
      data={points}
      dataKey="label"
      series={SERIES}
      curveType="linear"
      withDots={false}
      withLegend
      styles={{ legend: { flexWrap: 'wrap' } }}
      maxBarWidth={24}
      tickLine="none"
      strokeDasharray={0}
      gridColor={getCssColor('border')}
      valueFormatter={formatInteger}
      xAxisProps={{ minTickGap: 32 }}
      yAxisProps={{ allowDecimals: false }}
      composedChartProps={{ title: 'Properties counted over time' }}
    />
  );
}
