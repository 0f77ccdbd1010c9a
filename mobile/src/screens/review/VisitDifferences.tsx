import { compareVisits, formatVisitNumbers, type NumberedVisit } from '@aftermark/domain';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Badge,
  Caption,
  Card,
  Column,
  Divider,
  Row,
  ScreenSection,
  ValueRow,
} from '../../components/ui';
import { useListMunicipalitiesQuery } from '../../store/referenceEndpoints';

/** Each field on which `visits` differ, disagreements first, with one line for each distinct value. */
export function VisitDifferences({ visits }: { visits: NumberedVisit[] }): ReactNode {
  const { data: municipalities = [] } = useListMunicipalitiesQuery();
  const comparisons = compareVisits(
    visits.map(visit => ({
      ...visit,
      municipalityName: municipalities.find(({ id }) => id === visit.municipalityId)?.name ?? null,
    })),
  );
  const equalLabels = comparisons.filter(row => row.agreement === 'equal').map(row => row.label);
  return (
    <ScreenSection title="Where they differ">
      <Card>
        {comparisons
          .filter(row => row.agreement !== 'equal')
          .map(({ name, label, values, agreement }) => (
            <Fragment key={name}>
              <Column role="group" aria-label={label} gap="xs">
                <Row isWrapping style={styles.labelRow}>
                  <AppText variant="bodyStrong">{label}</AppText>
                  {agreement === 'conflict' && <Badge label="Differs" tone="warning" />}
                </Row>
                {[...new Set(values)].map(value => {
                  const ids = visits
                    .filter((_visit, index) => values[index] === value)
                    .map(({ id }) => id);
                  const source = formatVisitNumbers(visits, ids)!;
                  return <ValueRow key={source} label={source} value={value} />;
                })}
              </Column>
              <Divider />
            </Fragment>
          ))}
        <Caption>The same in each visit: {equalLabels.join(', ') || 'nothing'}</Caption>
      </Card>
    </ScreenSection>
  );
}

const styles = StyleSheet.create({ labelRow: { justifyContent: 'space-between' } });
