import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createSequentialId, createVisit } from '../../../test/support/data/visits';
import { EMPTY_FIELDS } from '../assessments/assessmentFields';
import type { Assessment } from '../assessments/assessmentSchemas';
import type { FieldDefinition } from '../assessments/fieldDefinition';
import { ASSESSMENT_FIELDS, listFieldNames } from '../assessments/fieldTable';
import { isAnswer, normalizeFields } from '../assessments/normalizeFields';
import { mergeFields, mergeVisits } from './mergeVisits';
import {
  PROPERTY_FIELD_NAMES,
  propertySchema,
  type Property,
  type PropertyFieldName,
} from './propertySchemas';

const RUN_OPTIONS = { seed: 13, numRuns: 300 };
const MAX_VISIT_COUNT = 5;

/** Few values for each kind, so that visits often agree. A new field is covered by its entry. */
function createValueArbitrary({ kind, options = {} }: FieldDefinition): fc.Arbitrary<unknown> {
  switch (kind) {
    case 'boolean':
      return fc.boolean();
    case 'choice':
      return fc.constantFrom(...Object.keys(options));
    case 'choices':
      return fc.subarray(Object.keys(options));
    case 'text':
    case 'note':
      return fc.constantFrom('05641', '05602');
    case 'phone':
      return fc.constantFrom('8025550142', '8025550199');
    case 'email':
      return fc.constantFrom('rosa@example.com', 'lee@example.com');
    default:
      return fc.constantFrom(1, 40, 80);
  }
}

const fieldsArbitrary = fc
  .record(
    Object.fromEntries(
      listFieldNames(({ kind }) => kind !== 'internal').map(name => [
        name,
        fc.option(createValueArbitrary(ASSESSMENT_FIELDS[name]), { freq: 2 }),
      ]),
    ),
  )
  .map(fields => Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null)));

const dayArbitrary = fc.integer({ min: 1, max: MAX_VISIT_COUNT });

function createVisitsArbitrary(stateArbitrary: fc.Arbitrary<Partial<Assessment>>) {
  return fc
    .array(fc.tuple(dayArbitrary, fieldsArbitrary, stateArbitrary), {
      minLength: 1,
      maxLength: MAX_VISIT_COUNT,
    })
    .map(entries =>
      entries.map(([day, fields, state], index) =>
        createVisit(day, { ...fields, ...state, id: createSequentialId(index + 1) }),
      ),
    );
}

const idArbitrary = dayArbitrary.map(createSequentialId);
const statusArbitrary = fc.constantFrom('submitted', 'returned', 'approved');
const visitsArbitrary = createVisitsArbitrary(
  fc.record({
    status: statusArbitrary,
    exclusionReason: fc.constantFrom(null, null, null, null, 'no_damage', 'practice'),
    supersedesId: fc.oneof(fc.constant(null), fc.constant(null), idArbitrary),
  }),
);
const choiceArbitrary = fc.option(
  fc.record({ primaryId: idArbitrary, seenIds: fc.array(idArbitrary) }),
  { freq: 2 },
);

function createPermutationArbitrary<Item>(items: Item[]) {
  return fc.shuffledSubarray(items, { minLength: items.length });
}

it('gives the same property for any order of arrival and of approval', () => {
  /** Sets each value that depends on when a visit reached the server or was reviewed. */
  const applyOrder = (visits: Assessment[]) =>
    visits.map((visit, index) => {
      const at = new Date(Date.UTC(2026, 7, index + 1)).toISOString();
      const { id, status: toStatus, assessorId: userId, assessorName: userName } = visit;
      const event = {
        id,
        assessmentId: id,
        fromStatus: 'submitted' as const,
        toStatus,
        at,
        userId,
        userName,
        comment: null,
      };
      return { ...visit, submittedAt: at, receivedAt: at, updatedAt: at, statusEvents: [event] };
    });
  const omitTimes = ({ submittedAt, receivedAt, visits, ...property }: Property) => ({
    ...property,
    visitIds: visits.map(visit => visit.id),
  });

  fc.assert(
    fc.property(
      visitsArbitrary.chain(visits =>
        fc.tuple(fc.constant(visits), createPermutationArbitrary(visits)),
      ),
      choiceArbitrary,
      ([visits, shuffledVisits], choice) => {
        expect(omitTimes(mergeVisits(applyOrder(shuffledVisits), choice))).toEqual(
          omitTimes(mergeVisits(applyOrder(visits), choice)),
        );
      },
    ),
    RUN_OPTIONS,
  );
});

it('changes no figure for a blank visit with the same designation', () => {
  const figureNames = listFieldNames<PropertyFieldName>(
    ({ kind, merge }) => kind !== 'note' && ['fill', 'union', 'loss'].includes(merge),
  );
  const getFigures = (property: Property) => ({
    ...Object.fromEntries(figureNames.map(name => [name, property[name]])),
    contactCount: property.contacts.length,
    isCounted: property.isCounted,
  });

  fc.assert(
    fc.property(
      createVisitsArbitrary(fc.record({ status: statusArbitrary })),
      dayArbitrary,
      statusArbitrary,
      (visits, day, status) => {
        const property = mergeVisits(visits);
        // The first approval of a property also ends the use of its returned visits' amounts.
        fc.pre(
          status !== 'approved' ||
            property.status === 'approved' ||
            visits.every(visit => visit.status !== 'returned'),
        );
        const { structureType, designation } = property;
        const blankVisit = createVisit(day, {
          id: createSequentialId(MAX_VISIT_COUNT + 1),
          status,
          structureType,
          designation,
        });

        expect(getFigures(mergeVisits([...visits, blankVisit]))).toEqual(getFigures(property));
      },
    ),
    RUN_OPTIONS,
  );
});

it('gives the own values of a single visit', () => {
  fc.assert(
    fc.property(visitsArbitrary, ([visit]) => {
      expect(visit).toMatchObject(mergeFields([visit!]).fields);
    }),
    RUN_OPTIONS,
  );
});

it('gives valid, normalized fields, each with a source', () => {
  fc.assert(
    fc.property(visitsArbitrary, choiceArbitrary, (visits, choice) => {
      const property = mergeVisits(visits, choice);
      const fields = { ...EMPTY_FIELDS, ...property };

      expect(propertySchema.parse(property)).toEqual(property);
      expect(fields).toMatchObject(normalizeFields(fields));
      expect(PROPERTY_FIELD_NAMES.filter(name => property.sources[name]?.length)).toEqual(
        PROPERTY_FIELD_NAMES.filter(name => isAnswer(name, property[name])),
      );
    }),
    RUN_OPTIONS,
  );
});
