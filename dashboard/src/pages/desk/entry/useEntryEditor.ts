// The dashboard's counterpart of the phone's form controller. An entry is sent only with no open
// question and an answered duplicate warning; both are checked on a fresh lookup at each attempt.
import {
  createSiteFacts,
  findAddressQuestion,
  getSiteQuery,
  reduceForm,
  toDraftContent,
  toSiteQuery,
  type AddressQuestion,
  type Assessment,
  type AssessmentFields,
  type FieldErrors,
  type FormAction,
  type FormMatch,
  type Municipality,
  type SiteLookup,
  type SiteQuery,
} from '@aftermark/domain';
import { useDebouncedValue } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useApiClient } from '../../../api/ApiContext';
import { useApiQuery } from '../../../api/useApiQuery';
import type { DraftStore } from '../../../hooks/useStoredDraft';
import { isFinalRefusal, sendEntryRequest, type EntryDraft, type EntryRequest } from './entryDraft';
import { findEntryWarning, type EntryWarning } from './entryWarning';

const LOOKUP_DELAY_MS = 250;
const EMPTY_LOOKUP: SiteLookup = { linkedPointId: null, points: [], records: [] };

export type EntryPrompt = { question: AddressQuestion } | { matches: FormMatch<Assessment>[] };

interface EditorOptions<Draft extends EntryDraft> {
  store: DraftStore<Draft>;
  municipalities: Municipality[];
  /** The record that the entry corrects. */
  original?: Assessment;
  /** `root` is for an error of the whole form. */
  findErrors(draft: Draft, lookup: SiteLookup | undefined): FieldErrors;
  createRequest(draft: Draft, lookup: SiteLookup): EntryRequest;
  /** Must replace or discard the draft. */
  onSaved(request: EntryRequest): void | Promise<void>;
}

export interface EntryEditor {
  draft: EntryDraft;
  /** The values of the form, as they would be stored. */
  fields: AssessmentFields;
  municipalities: Municipality[];
  lookup: SiteLookup | undefined;
  warning: EntryWarning;
  /** Empty until the first attempt. */
  errors: FieldErrors;
  /** The number of attempts that `errors` have stopped. */
  invalidAttemptCount: number;
  prompt: EntryPrompt | null;
  isSaving: boolean;
  saveError: Error | null;
  applyAction(action: FormAction): void;
  saveEntry(): void;
  /** Closes the prompt and hides the errors. */
  resetAttempts(): void;
}

function applyStoreAction(store: DraftStore<EntryDraft>, action: FormAction): void {
  store.updateDraft({ form: reduceForm(store.getDraft().form, action) });
}

function receiveSite(store: DraftStore<EntryDraft>, query: SiteQuery, lookup: SiteLookup): void {
  if (store.getDraft().pendingRequest) return;
  const site = createSiteFacts(query, lookup.points, lookup.records);
  applyStoreAction(store, { type: 'receiveSite', site });
}

/** `queryKey` is a `SiteQuery` as JSON. Undefined while the user types, and until the response. */
function useSiteLookup(queryKey: string): SiteLookup | undefined {
  const body = JSON.parse(queryKey) as SiteQuery;
  const [settledKey] = useDebouncedValue(queryKey, LOOKUP_DELAY_MS);
  const enabled = body.street !== null && settledKey === queryKey;
  const { data } = useApiQuery('lookUpSite', { body }, { enabled, gcTime: 0 });
  return body.street === null ? EMPTY_LOOKUP : data;
}

export function useEntryEditor<Draft extends EntryDraft>(
  draft: Draft,
  { store, municipalities, original, findErrors, createRequest, onSaved }: EditorOptions<Draft>,
): EntryEditor {
  const client = useApiClient();
  const entryStore: DraftStore<EntryDraft> = store;
  const isSavingRef = useRef(false);
  const [invalidAttemptCount, setInvalidAttemptCount] = useState(0);
  const [prompt, setPrompt] = useState<EntryPrompt | null>(null);
  // The first lookup can move the pin to the county's point, where the second finds the neighbors.
  const siteKey = JSON.stringify(getSiteQuery(draft.form));
  const siteLookup = useSiteLookup(siteKey);
  const lookup = useSiteLookup(JSON.stringify(toSiteQuery(draft.form.values)));

  useEffect(() => {
    if (siteLookup) receiveSite(entryStore, JSON.parse(siteKey), siteLookup);
  }, [entryStore, siteKey, siteLookup]);

  function findWarning({ form, outcome }: EntryDraft, entryLookup = EMPTY_LOOKUP): EntryWarning {
    const { fields } = toDraftContent(form.values);
    return findEntryWarning(fields, outcome ? EMPTY_LOOKUP : entryLookup, original);
  }

  async function fetchLookup(): Promise<SiteLookup> {
    const query = getSiteQuery(store.getDraft().form);
    if (query.street === null) return EMPTY_LOOKUP;
    const firstLookup = await client.lookUpSite({ body: query });
    receiveSite(entryStore, query, firstLookup);
    const body = toSiteQuery(store.getDraft().form.values);
    const hasMoved = JSON.stringify(body) !== JSON.stringify(query);
    return hasMoved ? client.lookUpSite({ body }) : firstLookup;
  }

  /** Resolves to `null` after it has shown what stops the entry. */
  async function prepareRequest(): Promise<EntryRequest | null> {
    const currentLookup = await fetchLookup();
    const currentDraft = store.getDraft();
    const question = findAddressQuestion(currentDraft.form, municipalities);
    const hasErrors = Object.keys(findErrors(currentDraft, currentLookup)).length > 0;
    const { blockingMatches } = findWarning(currentDraft, currentLookup);
    const matches = blockingMatches.filter(({ level }) => level === blockingMatches[0]!.level);
    // The county's address may supply the values that are missing.
    if (question && (!hasErrors || question.kind === 'intended_address')) setPrompt({ question });
    else if (hasErrors) setInvalidAttemptCount(count => count + 1);
    else if (matches.length > 0) setPrompt({ matches });
    else return createRequest(currentDraft, currentLookup);
    return null;
  }

  async function checkAndSend(): Promise<void> {
    const { pendingRequest } = store.getDraft();
    const request = pendingRequest ?? (await prepareRequest());
    if (!request) return;
    entryStore.updateDraft({ pendingRequest: request });
    try {
      await sendEntryRequest(client, request);
    } catch (error) {
      if (isFinalRefusal(error, pendingRequest !== null))
        entryStore.updateDraft({ pendingRequest: null });
      throw error;
    }
    setInvalidAttemptCount(0);
    await onSaved(request);
  }

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: () => checkAndSend().finally(() => (isSavingRef.current = false)),
  });

  return {
    draft,
    fields: toDraftContent(draft.form.values).fields,
    municipalities,
    lookup,
    warning: findWarning(draft, draft.pendingRequest ? undefined : lookup),
    errors: invalidAttemptCount > 0 && !draft.pendingRequest ? findErrors(draft, lookup) : {},
    invalidAttemptCount,
    prompt,
    isSaving: isPending,
    saveError: error,
    applyAction(action) {
      // A keystroke that is meant for the next entry must not change this one.
      if (!isSavingRef.current) applyStoreAction(entryStore, action);
    },
    saveEntry() {
      if (isSavingRef.current) return;
      isSavingRef.current = true;
      setPrompt(null);
      mutate();
    },
    resetAttempts() {
      setPrompt(null);
      setInvalidAttemptCount(0);
      reset();
    },
  };
}
