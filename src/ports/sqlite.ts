export type SqlValue = string | number | Uint8Array | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeSql(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  serializeDatabase(): Promise<Uint8Array>;
  /** Atomically replaces the whole database with the serialized database `bytes`. */
  restoreDatabase(bytes: Uint8Array): Promise<void>;
  closeDatabase(): Promise<void>;
}

export interface Sqlite {
  /** Opens the file that holds the user's records, creating it on the first run. */
  openAppDatabase(): Promise<SqlConnection>;
  /** Opens a temporary copy of the serialized database `bytes`. */
  openMemoryDatabase(bytes: Uint8Array): Promise<SqlConnection>;
}
