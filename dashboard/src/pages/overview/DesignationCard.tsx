import {
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  formatCount,
  formatInteger,
  type DamageGroupCounts,
  type Designation,
  type StructureType,
} from '@aftermark/domain';
import { Flex } from '@mantine/core';
import type { ReactNode } from 'react';
import { StatCard } from '../../components/StatCard';
import { TextLink } from '../../components/TextLink';
import { usePropertiesUrl } from '../../hooks/usePageUrl';

interface DesignationCardProps {
  designation: Designation;
  countsByGroup: DamageGroupCounts;
  municipalityId?: string;
  /** A line about the homes, above the other counts. */
  caption?: string | null;
}

/** The figure is primary homes in dwelling units. Businesses and public sites follow it. */
export function DesignationCard({
  designation,
  countsByGroup: { homes, businesses, publicSites },
  municipalityId,
  caption,
}: DesignationCardProps): ReactNode {
  const getPropertiesUrl = usePropertiesUrl();
  const getUrl = (structureType: StructureType): string =>
    getPropertiesUrl({ counted: true, municipalityId, designation, structureType });
  return (
    <StatCard
      label={DESIGNATION_LABELS[designation]}
      value={formatInteger(homes[designation])}
      unit={homes[designation] === 1 ? 'home' : 'homes'}
      color={DESIGNATION_COLORS[designation].background}
      to={getUrl('residential')}
      caption={
        <Flex component="span" direction="column" align="flex-start">
          {caption}
          <TextLink to={getUrl('business')}>
            {formatCount(businesses[designation], 'business', 'businesses')}
          </TextLink>
          <TextLink to={getUrl('public_infrastructure')}>
            {formatCount(publicSites[designation], 'public site')}
          </TextLink>
        </Flex>
      }
    />
  );
}
