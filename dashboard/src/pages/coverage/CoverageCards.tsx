import {
  COUNT_NAME_BY_STATUS,
  COVERAGE_STATUS_LABELS,
  COVERAGE_STATUSES,
  describeVisitedCount,
  formatCount,
  formatInteger,
  formatVisitedPercent,
  getCoverageColor,
  type AreaCoverage,
  type Coverage,
  type CoverageFigures,
  type CoverageStatus,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StatCard } from '../../components/StatCard';
import { useAddressesUrl } from '../../hooks/usePageUrl';
import { usePalette } from '../../theme/mantineTheme';
import classes from './CoveragePage.module.css';

const CAPTIONS: Record<CoverageStatus, string> = {
  damaged: 'Have a counted property',
  no_damage: 'Seen and undamaged',
  inaccessible: 'To visit again',
  unvisited: 'Damage unknown',
};

interface CoverageCardsProps {
  coverage: Coverage;
  area: AreaCoverage | undefined;
}

/** The selected area, else all areas, else the jurisdiction. */
function getScope({
  coverage,
  area,
}: CoverageCardsProps): CoverageFigures & { id?: string; name: string } {
  const { areas, areaTotals } = coverage;
  if (areas.length === 0) return { ...coverage, name: 'all' };
  return area ?? { ...areaTotals, id: 'any', name: formatCount(areas.length, 'area') };
}

export function CoverageCards(props: CoverageCardsProps): ReactNode {
  const palette = usePalette();
  const getAddressesUrl = useAddressesUrl();
  const scope = getScope(props);
  return (
    <section className={classes.cards} aria-label="Totals">
      <StatCard
        label="Visited"
        value={formatVisitedPercent(scope)}
        color={palette.accent}
        to={getAddressesUrl({ areaId: scope.id, status: 'visited' })}
        caption={`${describeVisitedCount(scope)} in ${scope.name}`}
      />
      {COVERAGE_STATUSES.map(status => (
        <StatCard
          key={status}
          label={COVERAGE_STATUS_LABELS[status]}
          value={formatInteger(scope[COUNT_NAME_BY_STATUS[status]])}
          color={getCoverageColor(status, palette)}
          to={getAddressesUrl({ areaId: scope.id, status })}
          caption={CAPTIONS[status]}
        />
      ))}
    </section>
  );
}
