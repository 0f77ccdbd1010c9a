import {
  describeSections,
  NOT_RECORDED_LABEL,
  type Assessment,
  type FieldDescription,
} from '@aftermark/domain';
import { Anchor, Text } from '@mantine/core';
import { Fragment, type ReactNode } from 'react';
import { useMunicipalityName } from '../../hooks/useMunicipalityNames';
import { Eyebrow } from '../Eyebrow';
import { Panel } from '../Panel';
import classes from './RecordFields.module.css';

function FieldValue({ value, url }: FieldDescription): ReactNode {
  if (value === null)
    return (
      <Text span c="dimmed">
        {NOT_RECORDED_LABEL}
      </Text>
    );
  return url ? <Anchor href={url}>{value}</Anchor> : value;
}

export function RecordFields({ assessment }: { assessment: Assessment }): ReactNode {
  const municipalityName = useMunicipalityName(assessment.municipalityId);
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
