import type { AreaChange, AreaCoverage } from '@aftermark/domain';
import { useState } from 'react';
import { hasErrorCode } from '../../api/feedback';
import { useApiMutation } from '../../api/useApiMutation';

/**
 * Returns a function that changes the live `area` at the version that it had on mount. Once a
 * conflict has told the user who acted first, their next save names the present version.
 */
export function useAreaUpdate(
  area: Pick<AreaCoverage, 'id' | 'version'>,
): (change: Omit<AreaChange, 'version'>) => Promise<unknown> {
  const [seenVersion, setSeenVersion] = useState<number | null>(area.version);
  const { mutateAsync } = useApiMutation('updateArea', {
    hasInlineError: true,
    isIdempotent: true,
  });
  return async change => {
    const body = { ...change, version: seenVersion ?? area.version };
    try {
      return await mutateAsync({ params: { id: area.id }, body });
    } catch (error) {
      if (hasErrorCode(error, 'version_conflict')) setSeenVersion(null);
      throw error;
    }
  };
}
