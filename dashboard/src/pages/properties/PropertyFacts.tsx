import {
  listPropertyFacts,
  NOT_RECORDED_LABEL,
  type Property,
  type PropertyFact,
} from '@aftermark/domain';
import { Badge, Box, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { ContactList } from '../../components/assessment/ContactList';
import { DesignationBadge } from '../../components/assessment/DesignationBadge';
import { Panel } from '../../components/Panel';
import classes from './PropertyFacts.module.css';

function FactValue({ fact, property }: { fact: PropertyFact; property: Property }): ReactNode {
  const { name, value, note } = fact;
  if (name === 'designation') return <DesignationBadge designation={property.designation} />;
  if (name === 'contactName' && property.contacts.length > 0)
    return <ContactList contacts={property.contacts} />;
  return (
    <>
      {name === 'estimatedLoss' ? <strong>{value}</strong> : value}{' '}
      <Text span size={value ? 'sm' : 'lg'} c="dimmed">
        {value ? note : (note ?? NOT_RECORDED_LABEL)}
      </Text>
    </>
  );
}

export function PropertyFacts({ property }: { property: Property }): ReactNode {
  return (
    <Panel
      isFlush
      title={property.isCounted ? 'What the totals and exports use' : 'What was recorded'}
    >
      <Box component="dl" m={0}>
        {listPropertyFacts(property).map(fact => (
          <div key={fact.name} className={classes.row}>
            <Text component="dt" size="sm" c="dimmed">
              {fact.label}
            </Text>
            <dd className={classes.value}>
              <FactValue fact={fact} property={property} />
            </dd>
            {property.visits.length > 1 && fact.source && (
              <dd className={classes.source}>
                <Badge color="mutedText" bd={0} radius="sm">
                  {fact.source}
                </Badge>
              </dd>
            )}
          </div>
        ))}
      </Box>
    </Panel>
  );
}
