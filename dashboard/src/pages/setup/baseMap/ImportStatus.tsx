import { ApiError } from '@aftermark/api-client';
import { describeBaseMapImport, listBaseMapWarnings } from '@aftermark/domain';
import { Button, Group, Loader, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCheckmarkCircleOutline } from 'react-icons/io5';
import { getErrorMessage, hasErrorCode } from '../../../api/feedback';
import { Notice } from '../../../components/Notice';
import type { FileImport } from './useBaseMapImport';

interface ImportStatusProps {
  fileImport: FileImport;
  onRetry: (files: File[], crs: string) => void;
}

function CrsForm({ onSubmit }: { onSubmit: (crs: string) => void }): ReactNode {
  return (
    <form action={values => onSubmit(values.get('crs') as string)}>
      <Group gap="xs" align="flex-end">
        <TextInput name="crs" label="Coordinate system" placeholder="Like EPSG:2227" required />
        <Button type="submit" variant="default">
          Import again
        </Button>
      </Group>
    </form>
  );
}

export function ImportStatus({ fileImport, onRetry }: ImportStatusProps): ReactNode {
  const { data: report, error, variables, isPaused } = fileImport;
  if (!variables) return null;
  const { file } = variables;
  if (error) {
    const isRefused = hasErrorCode(error, 'validation_failed');
    return (
      <Notice
        tone="error"
        action={
          error instanceof ApiError &&
          error.fieldErrors?.crs && <CrsForm onSubmit={crs => onRetry([file], crs)} />
        }
        title={isRefused ? 'Not imported.' : `${file.name}:`}
      >
        {getErrorMessage(error)}
      </Notice>
    );
  }
  if (!report) {
    return (
      <Group gap="xs" wrap="nowrap" role="status">
        <Loader size="xs" />
        <Text style={{ overflowWrap: 'anywhere' }}>
          {isPaused ? `${file.name} is next.` : `Importing ${file.name}…`}
        </Text>
      </Group>
    );
  }
  const warnings = listBaseMapWarnings(report);
  return (
    <Notice
      tone={warnings.length > 0 ? 'warning' : 'success'}
      icon={warnings.length > 0 ? undefined : IoCheckmarkCircleOutline}
      title={`${report.file.name}:`}
    >
      {[describeBaseMapImport(report), ...warnings].join(' ')}
    </Notice>
  );
}
