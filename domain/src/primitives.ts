import { z } from 'zod';
import { LIMITS } from './limits';

// PostgreSQL rejects NUL in text and unpaired surrogates in JSON; XLSX rejects the other controls.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/gu;

/** Removes control characters (except tab and line breaks), unpaired surrogates and outer spaces. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

/** Sanitized text of at most `maxLength` characters, possibly empty. */
export function createTextSchema(maxLength: number, typeMessage?: string): z.ZodString {
  return z
    .string(typeMessage)
    .overwrite(sanitizeText)
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters.`);
}

export function createRequiredTextSchema(maxLength: number, requiredMessage: string): z.ZodString {
  return createTextSchema(maxLength, requiredMessage).min(1, requiredMessage);
}

/** A field that the input may omit and that the output always has. */
export type OptionalInputSchema<Output, Input = Output> = z.ZodPipe<
  z.ZodDefault<z.ZodType<Output | null, Input | null>>,
  z.ZodType<Output>
>;

/** Unlike `schema.nullish`, it always gives the property a value, so parsed objects share one shape. */
export function defaultToNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

/** Unlike `schema.default`, it also replaces `null`. */
export function applyDefault<Output, Input>(
  schema: z.ZodType<Output, Input>,
  createDefault: () => NoInfer<Output>,
): OptionalInputSchema<Output, Input> {
  return defaultToNull(schema).transform(value => value ?? createDefault());
}

/** Text in which an absent, null or blank value becomes `null`. */
export function createOptionalTextSchema(maxLength: number): OptionalInputSchema<string | null> {
  return defaultToNull(createTextSchema(maxLength)).transform(text => text || null);
}

/** The body of a PATCH: `changes`, and in `seenValues` what the user saw in the changed fields. */
export function createEditSchema<Shape extends z.ZodRawShape>(
  changes: z.ZodObject<Shape>,
): z.ZodObject<Shape & { seenValues: z.ZodOptional<z.ZodObject<Shape>> }> {
  return z.object({ ...changes.shape, seenValues: changes.optional() });
}

export const idSchema = z.guid('Expected a UUID.').toLowerCase();
export const idListSchema = applyDefault(z.array(idSchema).max(LIMITS.idsPerList), () => []);
export const idParamsSchema = z.object({ id: idSchema });
/** The id that a client gives a new entity. Unlike `id`, it is absent from a copy of a stored one. */
export const NEW_ID_SHAPE = { newId: idSchema.optional() };
export const optionalNameSchema = createTextSchema(LIMITS.nameLength).optional();
export const cursorSchema = z.string().min(1).max(LIMITS.cursorLength);
export const emptyResponseSchema = z.object({});

const STORABLE_YEAR = /^[12]\d{3}-/;
const YEAR_MESSAGE = 'Enter a year from 1000 to 2999.';

export const timestampSchema = z.iso.datetime({ offset: true }).regex(STORABLE_YEAR, YEAR_MESSAGE);
export const dateSchema = z.iso.date('Enter a valid date.').regex(STORABLE_YEAR, YEAR_MESSAGE);

const LATITUDE_MESSAGE = 'Enter a latitude from -90 to 90.';
const LONGITUDE_MESSAGE = 'Enter a longitude from -180 to 180.';

export const latitudeSchema = z.number(LATITUDE_MESSAGE).min(-90).max(90);
export const longitudeSchema = z.number(LONGITUDE_MESSAGE).min(-180).max(180);

export const countSchema = z.int().min(0);
export const boundsSchema = z.object({
  south: z.number(),
  west: z.number(),
  north: z.number(),
  east: z.number(),
});

export const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';
export const EMAIL_PATTERN =
  /^[^\s@<>()[\]\\,;:"]+@([^\s@<>()[\]\\,;:"./]+\.)+[^\s@<>()[\]\\,;:"./]{2,}$/;

/** An account's e-mail address, in lower case. */
export const accountEmailSchema = createTextSchema(LIMITS.emailLength, EMAIL_MESSAGE)
  .toLowerCase()
  .pipe(z.string().regex(EMAIL_PATTERN, EMAIL_MESSAGE));

/** Applies `schema` to a query parameter, which arrives as decimal text. */
export function createQueryNumberSchema(
  schema: z.ZodType<number, number>,
): z.ZodType<number, number | string> {
  const message = 'Expected a number.';
  return z
    .union([z.number(), z.string().regex(/^-?\d+(\.\d+)?(e-?\d+)?$/, message)], message)
    .transform(Number)
    .pipe(schema);
}

export const queryBooleanSchema = z.union([
  z.boolean(),
  z.stringbool({ truthy: ['true'], falsy: ['false'] }),
]);

/** The first message for each field, keyed by its dotted path, such as `photos.0.sha256`. */
export type FieldErrors = Record<string, string>;

const MAX_FIELD_ERROR_COUNT = 100;

export function getFieldErrors(error: z.ZodError): FieldErrors {
  const messagesByPath = new Map<string, string>();
  for (const issue of error.issues.slice(0, MAX_FIELD_ERROR_COUNT)) {
    const unknownKey = issue.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
    const path = [...issue.path, ...unknownKey].join('.');
    if (!messagesByPath.has(path)) messagesByPath.set(path, issue.message);
  }
  return Object.fromEntries(messagesByPath);
}
