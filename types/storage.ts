import type { RecordSnapshot, Repository } from './repository';

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the repository uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFile {
  open(): Promise<SqlConnection>;
  /** Copies the closed file into the export cache and returns the copy's URI. */
  copyToCache(): Promise<string>;
  /** Deletes the closed file. */
  delete(): Promise<void>;
}

export interface SalvagedRecords {
  snapshot: RecordSnapshot;
  /** False if at least one row could not be read. */
  isComplete: boolean;
}

export interface StorageService {
  /** Opens, checks and migrates the database. Rejects with a `StorageError` and leaves the file unchanged. */
  openRepository(): Promise<Repository>;
  /** Reads every row that a corrupt database still returns. */
  salvageRecords(): Promise<SalvagedRecords>;
  /** Closes the database, copies its file into the export cache and returns the copy's URI. */
  copyDatabaseFile(): Promise<string>;
  /** Closes the database and deletes its file. */
  deleteDatabaseFile(): Promise<void>;
}
