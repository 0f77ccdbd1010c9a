import {
  DESIGNATION_LABELS,
  formatAddress,
  formatCount,
  formatInteger,
  joinDetails,
  type ReportCheck,
  type ReportFinding,
  type ReportPreview,
} from '@aftermark/domain';
import { Button, Group, SimpleGrid, Stack, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoAlertCircle,
  IoBusinessOutline,
  IoCheckmarkCircle,
  IoCopyOutline,
} from 'react-icons/io5';
import { Caption } from '../../components/Caption';
import { LinkRow } from '../../components/LinkRow';
import { Panel } from '../../components/Panel';
import { useMunicipalityNames } from '../../hooks/useMunicipalityNames';
import { usePropertiesUrl, usePageUrl } from '../../hooks/usePageUrl';
import { getCssColor } from '../../theme/mantineTheme';

const COLLAPSED_FINDING_COUNT = 3;

interface CheckProps {
  check: ReportCheck;
  icon: IconType;
  passedTitle: string;
  failedTitle: string;
  hint: string;
  describeFinding: (finding: ReportFinding) => string;
  getFindingUrl: (finding: ReportFinding) => string;
}

function Check({
  check: { findingCount, findings },
  icon,
  passedTitle,
  failedTitle,
  hint,
  describeFinding,
  getFindingUrl,
}: CheckProps): ReactNode {
  const municipalityNames = useMunicipalityNames();
  const [isExpanded, { toggle }] = useDisclosure();
  const hasPassed = findingCount === 0;
  const StatusIcon = hasPassed ? IoCheckmarkCircle : IoAlertCircle;
  const expandLabel = `Show ${findings.length < findingCount ? 'the first' : 'all'} ${formatInteger(findings.length)}`;
  return (
    <Stack gap="xs">
      <Group gap="xs" wrap="nowrap" align="flex-start">
        <StatusIcon size={20} color={getCssColor(hasPassed ? 'success' : 'warning')} />
        <div>
          <Title order={3} fz="md" fw={600}>
            {hasPassed ? passedTitle : failedTitle}
          </Title>
          {!hasPassed && <Caption>{hint}</Caption>}
        </div>
      </Group>
      {findings.slice(0, isExpanded ? undefined : COLLAPSED_FINDING_COUNT).map(finding => (
        <LinkRow
          key={finding.assessmentId}
          icon={icon}
          tone="warning"
          title={joinDetails([formatAddress(finding), municipalityNames[finding.municipalityId]])}
          description={describeFinding(finding)}
          to={getFindingUrl(finding)}
        />
      ))}
      {findings.length > COLLAPSED_FINDING_COUNT && (
        <Button variant="subtle" aria-expanded={isExpanded} onClick={toggle}>
          {isExpanded ? 'Show fewer' : expandLabel}
        </Button>
      )}
    </Stack>
  );
}

export function ReportChecks({ preview }: { preview: ReportPreview }): ReactNode {
  const { conflictingDuplicates, buildingsBesideUnits } = preview.checks;
  const getPageUrl = usePageUrl();
  const getPropertiesUrl = usePropertiesUrl();
  return (
    <Panel title="Before you issue">
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <Check
          check={conflictingDuplicates}
          icon={IoCopyOutline}
          passedTitle="No undecided duplicates differ in designation"
          failedTitle={`${formatCount(conflictingDuplicates.findingCount, 'property has', 'properties have')} visits that disagree`}
          hint="Choose the primary visit."
          describeFinding={({ designation, otherDesignations }) =>
            `Counted as ${DESIGNATION_LABELS[designation]}, also recorded as ${otherDesignations.map(other => DESIGNATION_LABELS[other]).join(' and ')}`
          }
          getFindingUrl={({ assessmentId }) => getPageUrl(`/properties/${assessmentId}`)}
        />
        <Check
          check={buildingsBesideUnits}
          icon={IoBusinessOutline}
          passedTitle="No building is counted beside its own units"
          failedTitle={`${formatCount(buildingsBesideUnits.findingCount, 'building is counted beside its', 'buildings are counted beside their')} own units`}
          hint="Check that no home is counted twice."
          describeFinding={({ otherRecordCount }) =>
            `Counted as a whole and as ${formatCount(otherRecordCount, 'unit')}`
          }
          getFindingUrl={({ street, municipalityId }) =>
            getPropertiesUrl({ search: street, municipalityId, counted: true })
          }
        />
      </SimpleGrid>
    </Panel>
  );
}
