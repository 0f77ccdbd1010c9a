import { ApiError, type AftermarkClient, type RequestInput } from '@aftermark/api-client';
import {
  assessmentFormSchema,
  getFieldErrors,
  type AssessmentWriteInput,
  type FieldErrors,
  type FormState,
  type OutcomeKind,
} from '@aftermark/domain';
import { v7 } from 'uuid';

/** Entries of one date tie by id. These ids increase with time, so the last one typed wins. */
export const createEntryId = (): string => v7();

export type EntryRequest =
  | { routeName: 'saveAssessment'; input: RequestInput<'saveAssessment'> }
  | { routeName: 'saveAddressOutcomes'; input: RequestInput<'saveAddressOutcomes'> };

export interface EntryDraft {
  form: FormState;
  /** Set when the entry is an address outcome. `form` then supplies only the address. */
  outcome: OutcomeKind | null;
  /**
   * The request that the server may have committed. It is repeated unchanged until a response,
   * and the form is locked meanwhile, so a retry neither adds a record nor drops an edit.
   */
  pendingRequest: EntryRequest | null;
}

export function findFormErrors({ form }: EntryDraft): FieldErrors {
  const { error } = assessmentFormSchema.safeParse(form.values);
  return error ? getFieldErrors(error) : {};
}

export function createSubmissionRequest(
  write: Omit<AssessmentWriteInput, 'mutationId' | 'version' | 'status'>,
): EntryRequest {
  const body = { ...write, mutationId: createEntryId(), version: 0, status: 'submitted' } as const;
  return { routeName: 'saveAssessment', input: { params: { id: createEntryId() }, body } };
}

export async function sendEntryRequest(
  client: AftermarkClient,
  request: EntryRequest,
): Promise<void> {
  if (request.routeName === 'saveAssessment') {
    await client.saveAssessment(request.input);
    return;
  }
  const error = (await client.saveAddressOutcomes(request.input)).results[0]?.error;
  if (error) throw new ApiError(422, { error });
}

/** Whether `error` proves that no attempt was committed. A 401 says nothing about an earlier one. */
export function isFinalRefusal(error: unknown, isRetry: boolean): boolean {
  if (!(error instanceof ApiError)) return false;
  const isClientError = error.statusCode >= 400 && error.statusCode < 500;
  return isRetry ? [404, 409, 422].includes(error.statusCode) : isClientError;
}
