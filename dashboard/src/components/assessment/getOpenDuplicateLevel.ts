import type { Assessment, DuplicateLevel } from '@aftermark/domain';

export function getOpenDuplicateLevel(a: Assessment): DuplicateLevel | null {
  return a.duplicateReason !== 'neighbor' && a.duplicateResolution === 'unresolved'
    ? a.duplicateLevel
    : null;
}
