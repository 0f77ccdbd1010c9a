import {
  describeLossArithmetic,
  describeSections,
  NOT_RECORDED_LABEL,
  type FormSectionId,
  type SectionDescription,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { MiniMap } from '../../components/map/MiniMap';
import { Caption, Card, ValueRow } from '../../components/ui';
import { useIncident, useMunicipalityName } from '../../hooks/useReferenceData';
import type { LocalAssessment } from '../../types/assessments';

/** Blank fields share one line, so that the recorded ones stand out. */
function FieldList({ fields }: Pick<SectionDescription, 'fields'>): ReactNode {
  const blankLabels = fields.filter(({ value }) => value === null).map(({ label }) => label);
  return (
    <>
      {fields.map(
        ({ name, label, value }) =>
          value !== null && <ValueRow key={name} label={label} value={value} />,
      )}
      {blankLabels.length > 0 && (
        <Caption>
          {NOT_RECORDED_LABEL}: {blankLabels.join(', ')}
        </Caption>
      )}
    </>
  );
}

interface SectionCardsProps {
  assessment: LocalAssessment;
  sectionIds: readonly FormSectionId[];
}

/** One card with the fields of each section in `sectionIds`, in that order. */
export function SectionCards({ assessment, sectionIds }: SectionCardsProps): ReactNode {
  const { lat, lng, designation } = assessment;
  const municipalityName = useMunicipalityName(assessment.municipalityId);
  const incident = useIncident(assessment.incidentId);
  const sections = describeSections({ ...assessment, municipalityName });
  return sectionIds
    .flatMap(id => sections.filter(section => section.id === id))
    .map(({ id, title, fields }) => (
      <Card key={id} title={title} role="group" aria-label={title}>
        {id === 'location' && lat !== null && lng !== null && (
          <MiniMap position={{ lat, lng }} designation={designation} />
        )}
        {id === 'damage' && incident && <ValueRow label="Incident" value={incident.name} />}
        <FieldList fields={fields} />
        {id === 'values' && assessment.lossSource === 'computed' && (
          <Caption>Calculated loss: {describeLossArithmetic(assessment)}</Caption>
        )}
      </Card>
    ));
}
