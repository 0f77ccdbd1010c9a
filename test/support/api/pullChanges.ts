import type { AftermarkClient } from '@aftermark/api-client';
import type { PullQuery, SyncPage } from '@aftermark/domain';

/** Pulls until `hasMore` is false, and merges the pages. */
export async function pullAllChanges(
  { client }: { client: AftermarkClient },
  since?: string,
  query?: PullQuery,
): Promise<SyncPage> {
  const page = await client.pullChanges({ query: { ...query, since } });
  if (!page.hasMore) return page;
  const rest = await pullAllChanges({ client }, page.cursor, query);
  const mergedLists = Object.entries(page).flatMap(([name, value]) =>
    Array.isArray(value) ? [[name, [value, rest[name as keyof SyncPage]].flat()]] : [],
  );
  return { ...rest, ...Object.fromEntries(mergedLists), restartReason: page.restartReason };
}
