import { formatByteCount, formatDateTime, formatInteger } from '@aftermark/domain';
import { getSchemaVersion } from '../database/migrateDatabase';
import { countUnsentItems } from '../repositories/assessmentCountRepository';
import { getDatabaseSizeBytes } from '../repositories/stateRepository';
import { getTimestamp } from '../services/Clock';
import type { ConnectionState } from '../services/DeviceNetwork';
import type { UserContext } from './UserContext';

export interface DiagnosticEntry {
  label: string;
  value: string;
}

function describeConnection({ isConnected, isWifi, isMetered }: ConnectionState): string {
  if (!isConnected) return 'None';
  if (!isWifi) return 'Cellular';
  return isMetered ? 'Hotspot' : 'Wi-Fi';
}

/** "check_overdue" is "Check overdue". */
function formatCode(code: string): string {
  return code.charAt(0).toUpperCase() + code.slice(1).replaceAll('_', ' ');
}

/** Versions, states and counts only: no name, id, address, position or token. */
export async function getDiagnostics(context: UserContext): Promise<DiagnosticEntry[]> {
  const { database, services } = context;
  const { appVersion, buildNumber, model, systemName, systemVersion } = services.deviceInfo;
  const { lastSyncAt, failure, licenseState } = context.sync.getStatus();
  const counts = await countUnsentItems(database);
  const valuesByLabel = {
    'App version': `${appVersion} (${buildNumber})`,
    Device: model,
    System: `${systemName} ${systemVersion}`,
    'Phone clock': formatDateTime(getTimestamp(services.clock)),
    Role: formatCode(context.getSession().user.role),
    License: formatCode(licenseState),
    Connection: describeConnection(await services.network.getConnectionState()),
    'Last sync': lastSyncAt ? formatDateTime(lastSyncAt) : 'Never',
    'Last sync problem': formatCode(failure ?? 'none'),
    'Assessments waiting': formatInteger(counts.pendingCount),
    'Photos waiting': formatInteger(counts.unsentPhotoCount),
    'Marked addresses waiting': formatInteger(counts.unsentOutcomeCount),
    Conflicts: formatInteger(counts.conflictCount),
    'Not accepted': formatInteger(counts.refusalCount),
    Drafts: formatInteger(counts.draftCount),
    'Database version': formatInteger(await getSchemaVersion(database)),
    'Database size': formatByteCount(await getDatabaseSizeBytes(database)),
    'Free storage': formatByteCount(await services.files.getFreeSpaceBytes()),
  };
  return Object.entries(valuesByLabel).map(([label, value]) => ({ label, value }));
}
