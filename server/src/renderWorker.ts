// The child process of exports/renderProcess.ts. It has no database connection: a renderer is a
// function of plain data and of rows that it requests from the server's spool.
import { EventEmitter, once } from 'node:events';
import type { FileContent } from './exports/downloadSender';
import { renderAddressWorkbook } from './exports/formats/addressTable';
import { renderEvidencePacket } from './exports/formats/evidencePacket';
import { renderPhotoArchive } from './exports/formats/photoArchive';
import { renderPropertySheet } from './exports/formats/propertySheet';
import { renderRecordList } from './exports/formats/recordList';
import { renderRecordWorkbook } from './exports/formats/recordWorkbook';
import { renderSurveySheets } from './exports/formats/surveySheets';
import type { ServerMessage, WorkerMessage, WorkerRequest } from './exports/renderProcess';
import { toRowSpool, type RowSpool } from './exports/rowSpool';
import { renderReportPdf } from './reports/reportPdf';
import { renderReportWorkbook } from './reports/reportWorkbook';

const RENDERERS = {
  addressWorkbook: renderAddressWorkbook,
  evidencePacket: renderEvidencePacket,
  photoArchive: renderPhotoArchive,
  propertySheet: renderPropertySheet,
  recordList: renderRecordList,
  recordWorkbook: renderRecordWorkbook,
  reportPdf: renderReportPdf,
  reportWorkbook: renderReportWorkbook,
  surveySheets: renderSurveySheets,
} satisfies Record<string, (input: never, rows: RowSpool<never>) => FileContent>;

export type RendererName = keyof typeof RENDERERS;
export type RendererInput<Name extends RendererName> = Parameters<(typeof RENDERERS)[Name]>[0];

/** Emits the chunk of each response under its request's id. */
const responseEvents = new EventEmitter().setMaxListeners(0);
const abortControllersByJobId = new Map<number, AbortController>();
let lastRequestId = 0;

function sendMessage(message: WorkerMessage): void {
  // A send fails only when the channel has closed, which ends this process.
  process.send!(message, () => {});
}

async function runJob({
  jobId,
  name,
  input,
  spool,
}: ServerMessage & { type: 'start' }): Promise<void> {
  const abortController = new AbortController();
  async function sendRequest(request: WorkerRequest): Promise<Buffer> {
    const requestId = ++lastRequestId;
    sendMessage({ ...request, jobId, requestId });
    return (await once(responseEvents, `${requestId}`, { signal: abortController.signal }))[0];
  }

  abortControllersByJobId.set(jobId, abortController);
  try {
    const rows = toRowSpool<never>({
      ...spool,
      readChunk: chunkIndex => sendRequest({ type: 'read', chunkIndex }),
    });
    for await (const chunk of RENDERERS[name](input as never, rows))
      await sendRequest({ type: 'write', chunk });
    sendMessage({ jobId, type: 'end' });
  } catch (cause) {
    sendMessage({ jobId, type: 'end', error: new Error(`Renderer ${name} failed`, { cause }) });
  } finally {
    abortController.abort();
    abortControllersByJobId.delete(jobId);
  }
}

process.on('message', (message: ServerMessage) => {
  if (message.type === 'start') void runJob(message);
  else if (message.type === 'cancel') abortControllersByJobId.get(message.jobId)?.abort();
  else responseEvents.emit(`${message.requestId}`, message.chunk);
});
process.on('disconnect', () => process.exit());
// A signal to the process group must not end the downloads that the server finishes before it stops.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
