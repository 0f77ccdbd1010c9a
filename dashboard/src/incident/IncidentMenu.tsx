import { formatDate, HAZARD_TYPE_LABELS } from '@aftermark/domain';
import { Menu, Text, UnstyledButton } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCheckmark, IoChevronDown } from 'react-icons/io5';
import { Link } from 'react-router';
import { useApiQuery } from '../api/useApiQuery';
import { Caption } from '../components/Caption';
import { useIncident } from './IncidentContext';
import classes from './IncidentMenu.module.css';

/** The selected incident's name, in the surrounding font, as a menu of all incidents. */
export function IncidentMenu(): ReactNode {
  const selectedIncident = useIncident();
  const incidents = useApiQuery('listIncidents', {}).data?.incidents;
  return (
    <Menu position="bottom-start" width={300}>
      <Menu.Target>
        <UnstyledButton className={classes.trigger} title="Change incident">
          {selectedIncident.name}
          <IoChevronDown className="screen-only" />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown className={classes.dropdown}>
        {incidents?.map(({ id, name, hazardType, startDate, open }) => (
          <Menu.Item
            key={id}
            component={Link}
            to={`?incidentId=${id}`}
            rightSection={id === selectedIncident.id && <IoCheckmark />}
          >
            <Text fw={600}>{name}</Text>
            <Caption>
              {HAZARD_TYPE_LABELS[hazardType]} · {formatDate(startDate)}
              {!open && ' · Closed'}
            </Caption>
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
