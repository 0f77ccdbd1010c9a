// Saving an incident, a municipality or a member. An edit carries only the changed fields and the
// values that the user saw in them, so edits of different fields both stand, and a second edit of
// one field is refused. A new entity keeps its id across attempts, so a retry creates nothing.
import { pickProperties } from '../groupItems';
import type { Incident } from '../incidents/incidentSchemas';
import type { Municipality } from '../municipalities/municipalitySchemas';
import { formatDate, formatInteger, formatMoney } from '../presentation/format';
import { HAZARD_TYPE_LABELS, ROLE_LABELS } from '../presentation/labels';
import type { User } from '../users/userSchemas';
import { formatCoordinateInput } from './adminForms';

type EditableFields = Omit<Incident & Municipality, 'id' | 'orgId' | 'externalPlaceId'> &
  Pick<User, 'role'>;
type FieldName = keyof EditableFields;

export type EntityValues = Partial<EditableFields>;
export type EntityEdit<Values> = Partial<Values> & { seenValues?: Partial<Values> };

const CHANGE_FORMATTERS: { [Name in FieldName]: (value: EditableFields[Name]) => string } = {
  name: name => `the name to “${name}”`,
  county: county => `the county to “${county}”`,
  lat: lat => `the latitude to ${lat}`,
  lng: lng => `the longitude to ${lng}`,
  active: isActive => `the status to ${isActive ? 'active' : 'deactivated'}`,
  open: isOpen => `the status to ${isOpen ? 'open' : 'closed'}`,
  hazardType: type => `the hazard to ${HAZARD_TYPE_LABELS[type]}`,
  startDate: date => `the start date to ${formatDate(date)}`,
  population: count => `the population to ${count ? formatInteger(count) : 'blank'}`,
  perCapitaIndicator: cents => `the indicator to ${cents ? formatMoney(cents) : 'blank'}`,
  role: role => `the role to ${ROLE_LABELS[role]}`,
};

function formatChange<Name extends FieldName>(name: Name, values: EntityValues): string {
  return CHANGE_FORMATTERS[name](values[name] as EditableFields[Name]);
}

/** The fields of `values` that differ in `other`. Numbers compare as a form rounds them. */
export function listEditedFields(values: EntityValues, other: EntityValues): FieldName[] {
  const roundValue = (value: unknown): unknown =>
    typeof value === 'number' ? formatCoordinateInput(value) : value;
  return (Object.keys(values) as FieldName[]).filter(
    name => roundValue(values[name]) !== roundValue(other[name]),
  );
}

export function describeEditConflict(
  stored: EntityValues,
  conflicts: { fieldName: FieldName; userName: string | null }[],
): string {
  const changes = conflicts.map(
    ({ fieldName, userName }) =>
      `${userName ?? 'Someone else'} has just changed ${formatChange(fieldName, stored)}.`,
  );
  return `${changes.join(' ')} Save again to replace that with yours.`;
}

function buildEdit<Values extends EntityValues>(
  names: FieldName[],
  values: Values,
  seenValues: Values,
): EntityEdit<Values> {
  return {
    ...pickProperties(values, names),
    seenValues: pickProperties(seenValues, names),
  } as EntityEdit<Values>;
}

type UpdateSender<Values> = (input: {
  params: { id: string };
  body: EntityEdit<Values>;
}) => Promise<unknown>;

/** `current` is the entity as live updates have delivered it. */
export type EntitySaver<Values> = (values: Values, current?: Values) => Promise<void>;

/** For the lifetime of one form, which started with the values of `opened`. */
export function createEditSaver<Values extends EntityValues>(
  opened: NoInfer<Values> & { id: string },
  sendUpdate: UpdateSender<Values>,
): EntitySaver<Values> {
  let seenValues: Values = opened;
  let isConflictShown = false;
  // An attempt without a response may have stored a field, so it is sent even once reverted.
  const editedNames = new Set<FieldName>();
  return async (values, current = opened) => {
    if (isConflictShown) seenValues = current;
    for (const name of listEditedFields(values, opened)) editedNames.add(name);
    const body = buildEdit([...editedNames], values, seenValues);
    try {
      await sendUpdate({ params: { id: opened.id }, body });
    } catch (error) {
      isConflictShown = (error as { code?: string }).code === 'version_conflict';
      throw error;
    }
  };
}

/**
 * For the lifetime of one form, which edits `opened` or else creates an entity with `newId`. What
 * the user changes after a lost response to the creation is saved as an edit.
 */
export function createEntitySaver<Values extends EntityValues>(
  opened: (NoInfer<Values> & { id: string }) | undefined,
  newId: string,
  sendCreation: (input: { body: Values & { newId: string } }) => Promise<Values>,
  sendUpdate: UpdateSender<Values>,
): EntitySaver<Values> {
  if (opened) return createEditSaver(opened, sendUpdate);
  const attempts: Values[] = [];
  return async values => {
    const retypedNames = attempts.flatMap(attempt => listEditedFields(values, attempt));
    attempts.push(values);
    const stored = await sendCreation({ body: { ...values, newId } });
    const names = listEditedFields(values, stored).filter(name => retypedNames.includes(name));
    if (names.length > 0)
      await sendUpdate({ params: { id: newId }, body: buildEdit(names, values, stored) });
  };
}
