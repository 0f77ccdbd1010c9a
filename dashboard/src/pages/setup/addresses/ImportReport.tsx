import {
  describeImportChanges,
  listImportWarnings,
  type AddressImportReport,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { IoCheckmarkCircleOutline } from 'react-icons/io5';
import { Notice } from '../../../components/Notice';

export function ImportReport({ report }: { report: AddressImportReport }): ReactNode {
  const warnings = listImportWarnings(report);
  return (
    <>
      <Notice tone="success" icon={IoCheckmarkCircleOutline} title="Import finished.">
        {describeImportChanges(report)}
      </Notice>
      {warnings.length > 0 && <Notice tone="warning">{warnings.join('\n')}</Notice>}
    </>
  );
}
