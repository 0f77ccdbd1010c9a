import {
  describeSections,
  NOT_RECORDED_LABEL,
  type Assessment,
  type FieldDescription,
} from '@aftermark/domain';
import { Anchor, Text } from '@mantine/core';
import { Fragment, type ReactNode } from 'react';
import { useRecordContext } from '../../hooks/useRecordContext';
import { Eyebrow } from '../Eyebrow';
import { Panel } from '../Panel';
import classes from './RecordFields.module.css';

function FieldValue({ name, value }: FieldDescription): ReactNode {
  if (value === null)
    return (
      <Text span c="dimmed">
        {NOT_RECORDED_LABEL}
      </Text>
    );
  if (name === 'contactPhone')
    return <Anchor href={`tel:${value.replace(/\D/g, '')}`}>{value}</Anchor>;
  if (name === 'contactEmail') {
    return (
      <Anchor href={`mailto:${value.split('@').map(encodeURIComponent).join('@')}`}>{value}</Anchor>
    );
  }
  return value;
}

export function RecordFields({ assessment }: { assessment: Assessment }): ReactNode {
  const { municipalityName } = useRecordContext(assessment);
  return (
    <Panel isFlush>
      {describeSections({ ...assessment, municipalityName }).map(({ id, title, fields }) => (
        <div key={id} className={classes.section}>
          <Eyebrow component="h2">{title}</Eyebrow>
          <dl className={classes.fields}>
            {fields.map(field => (
              <Fragment key={field.name}>
                <dt>{field.label}</dt>
                <dd>
                  <FieldValue {...field} />
                </dd>
              </Fragment>
            ))}
          </dl>
        </div>
      ))}
    </Panel>
  );
}
