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
