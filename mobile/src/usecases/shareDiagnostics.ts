import { getDiagnostics } from './getDiagnostics';
import type { UserContext } from './UserContext';

export async function shareDiagnostics(context: UserContext): Promise<void> {
  const { files, sharing } = context.services;
  const lines = (await getDiagnostics(context)).map(({ label, value }) => `${label}: ${value}\n`);
  const uri = files.getCacheUri('aftermark-diagnostics.txt');
  await files.writeBytes(uri, new TextEncoder().encode(lines.join('')));
  await sharing.shareFile({ uri, mimeType: 'text/plain', title: 'Aftermark diagnostics' });
}
