export type StorageErrorKind = 'full' | 'corrupt' | 'newer_version' | 'unknown';

export class StorageError extends Error {
  readonly kind: StorageErrorKind;

  constructor(kind: StorageErrorKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'StorageError';
    this.kind = kind;
  }
}

export function getStorageErrorKind(error: unknown): StorageErrorKind {
  return error instanceof StorageError ? error.kind : 'unknown';
}

// expo-sqlite garbles the result code on Android, so errors are classified by SQLite's message.
const FULL_MESSAGE_PATTERN = /database or disk is full/;
const CORRUPT_MESSAGE_PATTERN =
  /database disk image is malformed|file is not a database|malformed database schema|unsupported file format/;

export function toStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  const message = String(error);
  if (FULL_MESSAGE_PATTERN.test(message)) return new StorageError('full', message, { cause: error });
  if (CORRUPT_MESSAGE_PATTERN.test(message)) return new StorageError('corrupt', message, { cause: error });
  return new StorageError('unknown', message, { cause: error });
}
