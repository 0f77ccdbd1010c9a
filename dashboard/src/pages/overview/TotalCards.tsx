import {
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  DESIGNATIONS,
  formatCount,
  formatInteger,
  type IncidentSummary,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StatCard } from '../../components/StatCard';
import { TextLink } from '../../components/TextLink';
import { useAssessmentsUrl } from '../../hooks/usePageUrl';
import { getCssColor } from '../../theme/mantineTheme';
import { formatCompactMoney } from './formatCompactMoney';
import classes from './TotalCards.module.css';

function formatPercentOfTotal(count: number, total: number): string {
  const percent = total === 0 ? 0 : Math.round((100 * count) / total);
  return `${percent === 0 && count > 0 ? '<1' : percent}% of counted`;
}

function describeUncounted({ uncountedTotal, likelyDuplicateCount }: IncidentSummary): string {
  const noun = uncountedTotal === likelyDuplicateCount ? 'likely duplicate' : 'record';
  return `${formatCount(uncountedTotal, noun)} left out`;
}

export function TotalCards({ summary }: { summary: IncidentSummary }): ReactNode {
  const { countedTotal, uncountedTotal, countByDesignation, estimatedLossTotal, noValueCount } =
    summary;
  const getAssessmentsUrl = useAssessmentsUrl();
  return (
    <section className={classes.cards} aria-label="Totals">
      <StatCard
        label="Properties counted"
        value={formatInteger(countedTotal)}
        color={getCssColor('accent')}
        to={getAssessmentsUrl({ counted: true })}
        caption={
          uncountedTotal === 0 ? (
            'None left out'
          ) : (
            <TextLink to={getAssessmentsUrl({ counted: false })}>
              {describeUncounted(summary)}
            </TextLink>
          )
        }
      />
      {DESIGNATIONS.map(designation => (
        <StatCard
          key={designation}
          label={DESIGNATION_LABELS[designation]}
          value={formatInteger(countByDesignation[designation])}
          color={DESIGNATION_COLORS[designation].background}
          to={getAssessmentsUrl({ counted: true, designation })}
          caption={formatPercentOfTotal(countByDesignation[designation], countedTotal)}
        />
      ))}
      <StatCard
        label="Estimated loss"
        value={formatCompactMoney(estimatedLossTotal)}
        color={getCssColor('accent')}
        to={getAssessmentsUrl({ counted: true, sort: 'estimatedLoss' })}
        caption={
          noValueCount === 0 ? (
            'No values missing'
          ) : (
            <TextLink to={getAssessmentsUrl({ counted: true, flag: 'no_value' })}>
              {formatCount(noValueCount, 'property has', 'properties have')} no value
            </TextLink>
          )
        }
      />
    </section>
  );
}
