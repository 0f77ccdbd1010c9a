import {
  describeChange,
  describeLossCoverage,
  DESIGNATIONS,
  formatInteger,
  formatLoss,
  getTotalLoss,
  REPORT_TOTAL_LABELS,
  type ReportArea,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StatCard } from '../../components/StatCard';
import { usePropertiesUrl } from '../../hooks/usePageUrl';
import { getCssColor } from '../../theme/mantineTheme';
import { DesignationCard } from '../overview/DesignationCard';
import { formatCompactMoney } from '../overview/formatCompactMoney';
import classes from '../overview/TotalCards.module.css';

interface ReportCardsProps {
  area: ReportArea;
  municipalityId: string | undefined;
  previousNumber: number;
}

export function ReportCards({
  area: {
    totals,
    changes,
    breakdown: { countsByGroup },
    previousBreakdown,
  },
  municipalityId,
  previousNumber,
}: ReportCardsProps): ReactNode {
  const getPropertiesUrl = usePropertiesUrl();
  const loss = getTotalLoss(totals);
  const previousHomes = previousBreakdown?.countsByGroup.homes;
  return (
    <section className={classes.cards} aria-label="Totals">
      <StatCard
        label={REPORT_TOTAL_LABELS.counted}
        value={formatInteger(totals.counted)}
        color={getCssColor('accent')}
        to={getPropertiesUrl({ counted: true, municipalityId })}
        caption={changes && describeChange(changes.counted, previousNumber, 'integer')}
      />
      {DESIGNATIONS.map(designation => (
        <DesignationCard
          key={designation}
          designation={designation}
          countsByGroup={countsByGroup}
          municipalityId={municipalityId}
          caption={
            previousHomes &&
            describeChange(
              countsByGroup.homes[designation] - previousHomes[designation],
              previousNumber,
              'integer',
            )
          }
        />
      ))}
      <StatCard
        label={REPORT_TOTAL_LABELS.estimatedLoss}
        value={formatLoss(loss, formatCompactMoney)}
        color={getCssColor('accent')}
        to={getPropertiesUrl({ counted: true, municipalityId, sort: 'estimatedLoss' })}
        caption={
          describeLossCoverage(loss) ??
          (changes && describeChange(changes.estimatedLoss, previousNumber, 'money'))
        }
      />
    </section>
  );
}
