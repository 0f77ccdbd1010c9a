import { formatAddress, formatDateTime, joinDetails } from '@aftermark/domain';
import { Box, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCheckmarkCircleOutline } from 'react-icons/io5';
import { useSearchParams } from 'react-router';
import { useApiQuery } from '../../api/useApiQuery';
import { DesignationBadge } from '../../components/assessment/DesignationBadge';
import { Caption } from '../../components/Caption';
import { EmptyState } from '../../components/EmptyState';
import { Pager } from '../../components/Pager';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { TextLink } from '../../components/TextLink';
import { useMunicipalityNames } from '../../hooks/useMunicipalityNames';
import { usePageUrl } from '../../hooks/usePageUrl';
import { useIncident } from '../../incident/IncidentContext';
import classes from './PhotosPage.module.css';

export function MissingPhotosPanel(): ReactNode {
  const getPageUrl = usePageUrl();
  const municipalityNames = useMunicipalityNames();
  const cursor = useSearchParams()[0].get('cursor') ?? undefined;
  const propertiesQuery = useApiQuery('listProperties', {
    query: {
      incidentId: useIncident().id,
      counted: true,
      flag: 'photo_needed',
      sort: 'address',
      order: 'asc',
      cursor,
    },
  });

  return (
    <>
      <Panel title="Major and Destroyed properties with no photo" isFlush>
        <QueryState query={propertiesQuery} skeletonHeight={200}>
          {({ properties }) =>
            properties.length === 0 ? (
              <EmptyState
                icon={IoCheckmarkCircleOutline}
                tone="success"
                title="None is missing a photo"
                description="A Major or Destroyed property is listed here until a photo of it arrives."
              />
            ) : (
              <Box component="ul" m={0} p={0}>
                {properties.map(property => (
                  <Group key={property.id} component="li" className={classes.row} gap="xs">
                    <Box flex="1 1 14rem">
                      <TextLink to={getPageUrl(`/properties/${property.id}`)} isStretched fw={600}>
                        {formatAddress(property)}
                      </TextLink>
                      <Caption>
                        {joinDetails([
                          municipalityNames[property.municipalityId ?? ''],
                          property.assessorName,
                          formatDateTime(property.visitedAt ?? property.receivedAt),
                          property.photos.length + property.attachments.length > 0 &&
                            'Photos still uploading',
                        ])}
                      </Caption>
                    </Box>
                    <DesignationBadge designation={property.designation} />
                  </Group>
                ))}
              </Box>
            )
          }
        </QueryState>
      </Panel>
      <Pager nextCursor={propertiesQuery.data?.cursor ?? null} />
    </>
  );
}
