export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs one statement with positional parameters and returns its rows, if it has any. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  hasDatabase(fileName: string): Promise<boolean>;
  /** Opens the encrypted database, creating the file when it does not exist. */
  openDatabase(fileName: string, encryptionKey: string): Promise<SqlConnection>;
}
