export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs one statement with positional parameters and returns its rows, if it has any. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  hasDatabase(fileName: string): Promise<boolean>;
  /** Creates the file when it does not exist. `encryptionKey` is 32 bytes in hexadecimal. */
  openDatabase(fileName: string, encryptionKey: string): Promise<SqlConnection>;
}
