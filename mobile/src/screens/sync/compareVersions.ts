import {
  compareFields,
  formatCount,
  STATUS_LABELS,
  type Assessment,
  type FieldComparison,
  type Incident,
  type Municipality,
} from '@aftermark/domain';

export interface AssessmentVersion extends Omit<Assessment, 'photos' | 'receivedAt'> {
  photos: ReadonlyArray<{ id: string; caption: string | null }>;
}

type NamedEntity = Pick<Incident | Municipality, 'id' | 'name'>;

function describePhotos({ photos }: AssessmentVersion): string {
  const captions = photos.flatMap(photo => photo.caption ?? []).join(', ');
  return formatCount(photos.length, 'photo') + (captions && `: ${captions}`);
}

/** `namedEntities` holds the incidents and municipalities that the versions refer to. */
export function compareVersions(
  local: AssessmentVersion,
  server: AssessmentVersion,
  namedEntities: readonly NamedEntity[],
): Omit<FieldComparison, 'name'>[] {
  const getName = (id: string | null): string | null =>
    namedEntities.find(entity => entity.id === id)?.name ?? null;

  function compareValue(
    label: string,
    formatValue: (version: AssessmentVersion) => string | null,
    getIdentity = formatValue,
  ): Omit<FieldComparison, 'name'> {
    return {
      label,
      leftValue: formatValue(local),
      rightValue: formatValue(server),
      isDifferent: getIdentity(local) !== getIdentity(server),
    };
  }

  return [
    compareValue('Status', ({ status }) => STATUS_LABELS[status]),
    compareValue('Incident', ({ incidentId }) => getName(incidentId)),
    ...compareFields(
      { ...local, municipalityName: getName(local.municipalityId) },
      { ...server, municipalityName: getName(server.municipalityId) },
    ),
    compareValue('Photos', describePhotos, ({ photos }) =>
      JSON.stringify(photos.map(({ id, caption }) => [id, caption])),
    ),
  ];
}
