import {
  describeLossCoverage,
  DESIGNATIONS,
  formatCount,
  formatInteger,
  formatLoss,
  getCountedLoss,
  type IncidentSummary,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StatCard } from '../../components/StatCard';
import { TextLink } from '../../components/TextLink';
import { usePropertiesUrl } from '../../hooks/usePageUrl';
import { getCssColor } from '../../theme/mantineTheme';
import { DesignationCard } from './DesignationCard';
import { formatCompactMoney } from './formatCompactMoney';
import classes from './TotalCards.module.css';

function describeUncounted({ uncountedTotal, excludedCount }: IncidentSummary): string {
  const repeatCount = uncountedTotal - excludedCount;
  const repeatVisits = formatCount(repeatCount, 'repeat visit');
  if (excludedCount === 0) return `${repeatVisits} merged`;
  return repeatCount === 0
    ? `${formatCount(excludedCount, 'visit')} excluded`
    : `${repeatVisits}, ${formatInteger(excludedCount)} excluded`;
}

export function TotalCards({ summary }: { summary: IncidentSummary }): ReactNode {
  const { countedTotal, uncountedTotal, countsByGroup, noValueCount } = summary;
  const loss = getCountedLoss(summary);
  const getPropertiesUrl = usePropertiesUrl();
  return (
    <section className={classes.cards} aria-label="Totals">
      <StatCard
        label="Properties counted"
        value={formatInteger(countedTotal)}
        color={getCssColor('accent')}
        to={getPropertiesUrl({ counted: true })}
        caption={
          uncountedTotal === 0 ? (
            'None left out'
          ) : (
            <TextLink to={getPropertiesUrl({ counted: false })}>
              {describeUncounted(summary)}
            </TextLink>
          )
        }
      />
      {DESIGNATIONS.map(designation => (
        <DesignationCard
          key={designation}
          designation={designation}
          countsByGroup={countsByGroup}
        />
      ))}
      <StatCard
        label="Estimated loss"
        value={formatLoss(loss, formatCompactMoney)}
        color={getCssColor('accent')}
        to={getPropertiesUrl({ counted: true, sort: 'estimatedLoss' })}
        caption={
          noValueCount === 0 ? (
            'No values missing'
          ) : (
            <TextLink to={getPropertiesUrl({ counted: true, flag: 'no_value' })}>
              {describeLossCoverage(loss)}
            </TextLink>
          )
        }
      />
    </section>
  );
}
