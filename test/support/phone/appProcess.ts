import type { DeviceServices } from '../../../mobile/src/services/DeviceServices';
import type { SqlConnection } from '../../../mobile/src/services/SqlDriver';

export class ProcessDeathError extends Error {
  override readonly name = 'ProcessDeathError';
}

/** Called before each call to storage, with the SQL text or a name such as "files.moveFile". */
export type StorageInterceptor = (operation: string) => void;

export interface AppProcess {
  services: DeviceServices;
  /** Rolls back open transactions, and makes each later call to storage or the network reject. */
  kill(): void;
  isAlive(): boolean;
}

/** One run of the app on `device`. After `kill`, not even its error handlers have an effect. */
export function startAppProcess(
  device: DeviceServices,
  interceptStorage: StorageInterceptor,
): AppProcess {
  const connections: SqlConnection[] = [];
  let isAlive = true;

  async function runOperation<Result>(
    operation: string | null,
    run: () => Promise<Result>,
  ): Promise<Result> {
    if (isAlive && operation !== null) interceptStorage(operation);
    if (!isAlive)
      throw new ProcessDeathError(`The process was killed before ${operation ?? 'a request'}`);
    return run();
  }

  function guardMethods<Name extends 'files' | 'keychain' | 'preferences'>(
    serviceName: Name,
    methodNames: (keyof DeviceServices[Name] & string)[],
  ): DeviceServices[Name] {
    const service = device[serviceName];
    const guardedMethods = methodNames.map(name => [
      name,
      (...parameters: unknown[]) =>
        runOperation(`${serviceName}.${name}`, () =>
          Reflect.apply(service[name] as () => Promise<unknown>, service, parameters),
        ),
    ]);
    return Object.assign(Object.create(service), Object.fromEntries(guardedMethods));
  }

  async function openDatabase(fileName: string, encryptionKey: string): Promise<SqlConnection> {
    const connection = await runOperation('sql.openDatabase', () =>
      device.sql.openDatabase(fileName, encryptionKey),
    );
    connections.push(connection);
    return {
      execute: (sql, parameters) => runOperation(sql, () => connection.execute(sql, parameters)),
      close: connection.close,
    };
  }

  return {
    services: {
      ...device,
      sql: { hasDatabase: device.sql.hasDatabase, openDatabase },
      files: guardMethods('files', ['writeBytes', 'moveFile', 'deleteFile']),
      keychain: guardMethods('keychain', ['getItem', 'setItem', 'removeItem']),
      preferences: guardMethods('preferences', ['getItem', 'setItem', 'removeItem']),
      network: {
        ...device.network,
        httpAdapter: config => runOperation(null, () => device.network.httpAdapter!(config)),
      },
    },
    kill() {
      isAlive = false;
      for (const connection of connections) void connection.close();
    },
    isAlive: () => isAlive,
  };
}
