// In Chromium, `webkitGetAsEntry`, `FileSystemFileEntry.file` and the first read of a file's `size`
// each block the page on the browser's process. Dropzone libraries call them for all files in one
// task, which takes seconds for a full card.
import { findUnsupportedFormat, splitIntoChunks } from '@aftermark/domain';
import { useWindowEvent } from '@mantine/hooks';
import { useState } from 'react';

const FILES_PER_TASK = 16;

async function listDirectoryFiles(directory: FileSystemDirectoryEntry): Promise<File[]> {
  const reader = directory.createReader();
  const readEntries = (): Promise<FileSystemEntry[]> =>
    new Promise(reader.readEntries.bind(reader));
  const files: File[] = [];
  for (let entries = await readEntries(); entries.length > 0; entries = await readEntries()) {
    const fileEntries = entries.filter(entry => entry.isFile) as FileSystemFileEntry[];
    for (const chunk of splitIntoChunks(fileEntries, FILES_PER_TASK))
      files.push(
        ...(await Promise.all(chunk.map(entry => new Promise<File>(entry.file.bind(entry))))),
      );
    for (const entry of entries.filter(isDirectory))
      files.push(...(await listDirectoryFiles(entry)));
  }
  return files;
}

function isDirectory(entry: FileSystemEntry | null): entry is FileSystemDirectoryEntry {
  return entry?.isDirectory ?? false;
}

/** Reads `item` before its first `await`, because it is valid only during the event. */
async function listItemFiles(item: DataTransferItem): Promise<File[]> {
  const file = item.getAsFile();
  if (!file) return [];
  const entry = file.type || findUnsupportedFormat(file.name) ? null : item.webkitGetAsEntry();
  return isDirectory(entry) ? listDirectoryFiles(entry) : [file];
}

/** Takes files and directories dropped anywhere in the window. Returns whether some are over it. */
export function useFileDrop(isEnabled: boolean, onDrop: (files: Promise<File[]>) => void): boolean {
  // `dragenter` on an element precedes `dragleave` on the previous one.
  const [dragDepth, setDragDepth] = useState(0);
  const hasFiles = (event: DragEvent): boolean =>
    event.dataTransfer?.types.includes('Files') ?? false;

  useWindowEvent('dragenter', event => hasFiles(event) && setDragDepth(depth => depth + 1));
  useWindowEvent('dragleave', () => setDragDepth(depth => Math.max(0, depth - 1)));
  useWindowEvent('dragover', event => {
    if (!hasFiles(event)) return;
    event.preventDefault();
    event.dataTransfer!.dropEffect = isEnabled ? 'copy' : 'none';
  });
  useWindowEvent('drop', event => {
    setDragDepth(0);
    if (!hasFiles(event)) return;
    event.preventDefault();
    if (isEnabled)
      onDrop(
        Promise.all(Array.from(event.dataTransfer!.items, listItemFiles)).then(lists =>
          lists.flat(),
        ),
      );
  });
  return isEnabled && dragDepth > 0;
}
