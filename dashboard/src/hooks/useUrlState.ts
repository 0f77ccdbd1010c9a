import { useSearchParams, type NavigateOptions } from 'react-router';
import type { z } from 'zod';

type UrlStateUpdater<State> = (changes: Partial<State>, options?: NavigateOptions) => void;

/**
 * State in the URL's search parameters, for a `schema` whose keys are all optional. An invalid
 * parameter reads as absent. An update returns to the first page unless it includes `cursor`.
 */
export function useUrlState<Schema extends z.ZodObject>(
  schema: Schema,
): [z.output<Schema>, UrlStateUpdater<z.output<Schema>>] {
  const [searchParams, setSearchParams] = useSearchParams();
  const validEntries = [...searchParams].filter(
    ([name, value]) =>
      Object.hasOwn(schema.shape, name) && schema.shape[name].safeParse(value).success,
  );

  const updateState: UrlStateUpdater<z.output<Schema>> = (changes, options) => {
    // `searchParams` is stale until the previous update has rendered.
    const nextParams = new URLSearchParams(window.location.search);
    for (const [name, value] of Object.entries({ cursor: undefined, ...changes })) {
      if (value === undefined) nextParams.delete(name);
      else nextParams.set(name, String(value));
    }
    setSearchParams(nextParams, { preventScrollReset: true, ...options });
  };

  return [schema.parse(Object.fromEntries(validEntries)), updateState];
}
