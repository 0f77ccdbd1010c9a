import type { AftermarkClient, RequestInput } from '@aftermark/api-client';
import type { SyncPage } from '@aftermark/domain';

/** Pulls until `hasMore` is false, and merges the pages. */
export async function pullAllChanges(
  { client }: { client: AftermarkClient },
  since?: string,
  query?: RequestInput<'pullChanges'>['query'],
): Promise<SyncPage> {
  const page = await client.pullChanges({ query: { ...query, since } });
  if (!page.hasMore) return page;
  const rest = await pullAllChanges({ client }, page.cursor, query);
  const { heldSequences, ...properties } = page;
  const mergedLists = Object.entries(properties).flatMap(([name, value]) =>
    Array.isArray(value) ? [[name, [value, rest[name as keyof SyncPage]].flat()]] : [],
  );
  return { ...rest, ...Object.fromEntries(mergedLists), restartReason: page.restartReason };
}
