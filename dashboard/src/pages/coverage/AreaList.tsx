import {
  formatAddressCount,
  formatCount,
  formatInteger,
  formatVisitedPercent,
  type AreaCoverage,
  type Coverage,
} from '@aftermark/domain';
import { Box, Button, Group, Menu, Text, Title } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import {
  IoCallOutline,
  IoChevronForward,
  IoCreateOutline,
  IoGitCompareOutline,
  IoListOutline,
  IoLocationOutline,
  IoMapOutline,
  IoPeopleOutline,
  IoPrintOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import { Link } from 'react-router';
import { ActionMenu } from '../../components/ActionMenu';
import { Caption } from '../../components/Caption';
import { CoverageBar } from '../../components/CoverageBar';
import { EmptyState } from '../../components/EmptyState';
import { TextLink } from '../../components/TextLink';
import { useAddressesUrl, usePageUrl } from '../../hooks/usePageUrl';
import { useSession } from '../../session/SessionContext';
import { getCssColor } from '../../theme/mantineTheme';
import { useAddressDownload } from './addressDownloads';
import { AssignDialog, DeleteAreaDialog } from './areaDialogs';
import classes from './CoveragePage.module.css';

interface AreaRowProps {
  area: AreaCoverage;
  isSelected: boolean;
  onEdit: () => void;
}

function AreaRow({ area, isSelected, onEdit }: AreaRowProps): ReactNode {
  const { id: areaId, name, assigneeNames, addressCount, unvisitedCount } = area;
  const isAdmin = useSession().user.role === 'admin';
  const getPageUrl = usePageUrl();
  const getAddressesUrl = useAddressesUrl();
  const downloadAddresses = useAddressDownload();
  const [dialog, setDialog] = useState<'assign' | 'delete' | null>(null);
  return (
    <article className={classes.areaRow} aria-label={name} aria-current={isSelected}>
      <Group gap="xs" wrap="nowrap" mb="xxs" mr="-sm">
        <Box flex={1} className={classes.areaName}>
          <TextLink
            to={getPageUrl('/coverage', isSelected ? {} : { areaId })}
            isStretched
            fw={700}
            fz="md"
          >
            {name}
          </TextLink>
          <Caption>{assigneeNames.join(', ') || 'Nobody assigned'}</Caption>
        </Box>
        {isAdmin && assigneeNames.length === 0 && (
          <Button
            size="compact-sm"
            variant="light"
            color="warning"
            radius="sm"
            onClick={() => setDialog('assign')}
          >
            Assign
          </Button>
        )}
        {addressCount > 0 && (
          <Text fw={700} mr="-xs">
            {formatVisitedPercent(area)}
          </Text>
        )}
        <ActionMenu label={`Actions for ${name}`} variant="subtle">
          <Menu.Item
            component={Link}
            to={getAddressesUrl({ areaId })}
            leftSection={<IoListOutline />}
          >
            List the addresses
          </Menu.Item>
          <Menu.Item
            leftSection={<IoPrintOutline />}
            onClick={() => downloadAddresses('pdf', { areaId })}
          >
            Print street sheets
          </Menu.Item>
          {isAdmin && (
            <>
              <Menu.Divider />
              <Menu.Item leftSection={<IoPeopleOutline />} onClick={() => setDialog('assign')}>
                Assign members
              </Menu.Item>
              <Menu.Item leftSection={<IoCreateOutline />} onClick={onEdit}>
                Edit name or addresses
              </Menu.Item>
              <Menu.Item
                leftSection={<IoTrashOutline />}
                color="error"
                onClick={() => setDialog('delete')}
              >
                Delete
              </Menu.Item>
            </>
          )}
        </ActionMenu>
      </Group>
      <CoverageBar counts={area} />
      <Caption mt={6}>
        {addressCount === 0 ? (
          'No addresses left in this area'
        ) : (
          <TextLink to={getAddressesUrl({ areaId, status: 'unvisited' })} pos="relative">
            {formatInteger(unvisitedCount)} of {formatAddressCount(addressCount)} left
          </TextLink>
        )}
      </Caption>
      {dialog === 'assign' && <AssignDialog area={area} onClose={() => setDialog(null)} />}
      {dialog === 'delete' && <DeleteAreaDialog area={area} onClose={() => setDialog(null)} />}
    </article>
  );
}

/** The figures beside the four statuses, for the whole jurisdiction. */
function FlagLinks({ coverage }: { coverage: Coverage }): ReactNode {
  const getAddressesUrl = useAddressesUrl();
  const { requestCount, disagreementCount, unlistedPropertyCount } = coverage;
  const links = [
    requestCount > 0 && {
      flag: 'visit_request' as const,
      Icon: IoCallOutline,
      text: `${formatCount(requestCount, 'address needs', 'addresses need')} a visit`,
    },
    disagreementCount > 0 && {
      flag: 'disagreement' as const,
      Icon: IoGitCompareOutline,
      text: `${formatInteger(disagreementCount)} damaged, later marked “No damage”`,
    },
    unlistedPropertyCount > 0 && {
      flag: 'unlisted' as const,
      Icon: IoLocationOutline,
      text: `${formatCount(unlistedPropertyCount, 'property', 'properties')} at no county address`,
    },
  ].filter(link => link !== false);
  if (links.length === 0) return null;
  return (
    <Box component="footer" py="xs">
      {links.map(({ flag, Icon, text }) => (
        <Group key={flag} gap="xs" wrap="nowrap" mih={32} pos="relative">
          <Icon size={18} color={getCssColor(flag === 'unlisted' ? 'info' : 'warning')} />
          <TextLink to={getAddressesUrl({ flag })} isStretched flex={1} fz="sm" fw={600}>
            {text}
          </TextLink>
          <IoChevronForward size={16} color={getCssColor('mutedText')} />
        </Group>
      ))}
    </Box>
  );
}

interface AreaListProps {
  coverage: Coverage;
  selectedArea: AreaCoverage | undefined;
  onEdit: (area: AreaCoverage) => void;
}

export function AreaList({ coverage, selectedArea, onEdit }: AreaListProps): ReactNode {
  const getPageUrl = usePageUrl();
  const isAdmin = useSession().user.role === 'admin';
  return (
    <section className={classes.sidePanel} aria-label="Areas">
      <Group component="header" justify="space-between">
        <Title order={2} size="h3">
          Areas
        </Title>
        {selectedArea && (
          <TextLink to={getPageUrl('/coverage')} c="accent" fz="sm" fw={600}>
            Show all
          </TextLink>
        )}
      </Group>
      <div className={classes.scrollArea}>
        {coverage.areas.map(area => (
          <AreaRow
            key={area.id}
            area={area}
            isSelected={area === selectedArea}
            onEdit={() => onEdit(area)}
          />
        ))}
        {coverage.areas.length === 0 && (
          <EmptyState
            icon={IoMapOutline}
            title="No areas yet"
            description={`An area gives a team its own streets, so that no house is visited twice. ${isAdmin ? 'Choose New area to draw one.' : 'An administrator can draw one.'}`}
          />
        )}
      </div>
      <FlagLinks coverage={coverage} />
    </section>
  );
}
