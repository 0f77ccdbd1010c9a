import { Button, FileButton, type FileButtonProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCloudUploadOutline } from 'react-icons/io5';

export function ChooseFileButton<Multiple extends boolean = false>({
  children,
  ...fileProps
}: Omit<FileButtonProps<Multiple>, 'children'> & { children: string }): ReactNode {
  return (
    <FileButton {...fileProps}>
      {props => (
        <Button {...props} leftSection={<IoCloudUploadOutline />}>
          {children}
        </Button>
      )}
    </FileButton>
  );
}
