import {
  DESIGNATION_COLORS,
  DESIGNATIONS,
  formatCell,
  formatInteger,
  getTotalType,
  REPORT_TOTAL_LABELS,
  type ReportArea,
  type ReportTotalName,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StatCard } from '../../components/StatCard';
import { useAssessmentsUrl, type AssessmentListState } from '../../hooks/usePageUrl';
import { getCssColor } from '../../theme/mantineTheme';
import { formatCompactMoney } from '../overview/formatCompactMoney';
import classes from '../overview/TotalCards.module.css';

interface ReportCardsProps {
  area: ReportArea;
  municipalityId: string | undefined;
  reportNumber: number;
}

export function ReportCards({
  area: { totals, changes },
  municipalityId,
  reportNumber,
}: ReportCardsProps): ReactNode {
  const getAssessmentsUrl = useAssessmentsUrl();

  function describeChange(name: ReportTotalName): string | null {
    if (!changes) return null;
    if (changes[name] === 0) return `Same as report ${reportNumber - 1}`;
    const change = formatCell(changes[name], { type: getTotalType(name), isChange: true });
    return `${change} since report ${reportNumber - 1}`;
  }

  const renderCard = (
    name: ReportTotalName,
    color: string,
    state?: AssessmentListState,
  ): ReactNode => (
    <StatCard
      key={name}
      label={REPORT_TOTAL_LABELS[name]}
      value={(getTotalType(name) === 'money' ? formatCompactMoney : formatInteger)(totals[name])}
      color={color}
      to={getAssessmentsUrl({ counted: true, municipalityId, ...state })}
      caption={describeChange(name)}
    />
  );

  return (
    <section className={classes.cards} aria-label="Totals">
      {renderCard('counted', getCssColor('accent'))}
      {DESIGNATIONS.map(designation =>
        renderCard(designation, DESIGNATION_COLORS[designation].background, { designation }),
      )}
      {renderCard('estimatedLoss', getCssColor('accent'), { sort: 'estimatedLoss' })}
    </section>
  );
}
