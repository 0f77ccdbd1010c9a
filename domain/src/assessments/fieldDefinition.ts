import type { AssessmentFieldName, AssessmentFields } from './assessmentFields';

export const FORM_SECTION_IDS = [
  'location',
  'structure',
  'damage',
  'values',
  'insurance',
  'contact',
  'specialNeeds',
  'photos',
] as const;
export type FormSectionId = (typeof FORM_SECTION_IDS)[number];

export type DisplayableFields = Omit<
  AssessmentFields,
  'confirmedSameId' | 'confirmedSeparateIds'
> & {
  municipalityName: string | null;
};

/** The fields on which the applicability of others depends. */
export type ApplicabilityFields = Pick<
  AssessmentFields,
  'structureType' | 'dwellingType' | 'specialNeeds' | 'occupantsDisplaced'
>;

/** The kinds whose form value is typed text. `money` is in cents. */
export type NumericKind = 'count' | 'percent' | 'inches' | 'money';

/**
 * The kinds that fit `Value`. A `note` is long text, and an `internal` value is never shown. A
 * `phone` needs a second field, with the suffix `Extension`.
 */
type KindOf<Value> =
  | { kind: 'internal' }
  | ([Value] extends [boolean]
      ? { kind: 'boolean' }
      : [Value] extends [number]
        ? { kind: NumericKind | 'decimal' }
        : [Value] extends [(infer Option extends string)[]]
          ? { kind: 'choices'; options: Record<Option, string> }
          : string extends Value
            ? { kind: 'text' | 'note' | 'phone' | 'email' }
            : { kind: 'choice'; options: Record<Value & string, string> });

/** An export holds a `personal` or `specialNeeds` field only when its `Disclosure` says so. */
export type PrivacyClass = 'general' | 'personal' | 'specialNeeds';

/** What a property takes from its visits. */
export type MergeRule =
  /** The primary visit's value. */
  | 'primary'
  /** The first answer, in the order of the visits. */
  | 'fill'
  /** The answers of all visits. */
  | 'union'
  /** Merged together with the other fields that have the same rule. */
  | ('position' | 'policy' | 'contact' | 'loss')
  /** The field describes the visit, and a property does not have it. */
  | 'none';

interface FieldFacts<Value> {
  label: string;
  /** The header of the export column, without its unit, where it differs from `label`. */
  header?: string;
  /** `null` for a field that no screen lists. */
  section: FormSectionId | null;
  privacy: PrivacyClass;
  /** The release that added the field, if not 1.0.0. A write that omits it keeps the stored value. */
  since?: string;
  merge: MergeRule;
  /** For `fill`: a visit that disagrees with the property on this field supplies no answer. */
  fillsWithSame?: AssessmentFieldName;
  /** A field that does not apply is hidden in the form and stored empty. By default it applies. */
  appliesTo?(fields: ApplicabilityFields): boolean;
  /** Where false, the form shows the field only while it has a value, which stays stored. */
  isAskedFor?(fields: ApplicabilityFields & Pick<AssessmentFields, 'environmentalIssues'>): boolean;
  /** A record's page lists the field only when it has a value, and not as "Not recorded". */
  isSupplementary?: true;
  /** Replaces the display text that the kind gives. */
  formatValue?(value: Value, record: DisplayableFields): string | null;
  /** The field's part of the summary of its closed section, from its display text. */
  summarize?(text: string, value: Value, record: DisplayableFields): string | null;
  /** Precedes the other fields in that summary. */
  leadsSummary?: true;
}

/** One entry for each field, whose kind, options and callbacks fit the type of its value. */
export type FieldTable = {
  [Name in AssessmentFieldName]: KindOf<NonNullable<AssessmentFields[Name]>> &
    FieldFacts<NonNullable<AssessmentFields[Name]>>;
};

export type FieldKind = FieldTable[AssessmentFieldName]['kind'];
export type FieldValue = AssessmentFields[AssessmentFieldName];

/** An entry of the table, for code that handles every field alike. */
export interface FieldDefinition extends FieldFacts<NonNullable<FieldValue>> {
  kind: FieldKind;
  options?: Record<string, string>;
}
