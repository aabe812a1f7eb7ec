import { getStorageErrorKind, StorageError, toStorageError } from './storageError';

describe('toStorageError', () => {
  it.each([
    ["Calling the 'runAsync' function has failed\n→ Caused by: Error code 13: database or disk is full", 'full'],
    ['Error code \u000b: database disk image is malformed', 'corrupt'],
    ['file is not a database', 'corrupt'],
    ['malformed database schema (sessions)', 'corrupt'],
    ['FOREIGN KEY constraint failed', 'unknown'],
  ])('classifies %j as %s', (message, expectedKind) => {
    expect(toStorageError(new Error(message)).kind).toBe(expectedKind);
  });

  it('keeps the original error as the cause', () => {
    const error = new Error('disk I/O error');

    expect(toStorageError(error).cause).toBe(error);
  });

  it('returns a StorageError unchanged', () => {
    const error = new StorageError('newer_version', 'user_version 2');

    expect(toStorageError(error)).toBe(error);
  });
});

describe('getStorageErrorKind', () => {
  it('returns the kind of a StorageError', () =>
    expect(getStorageErrorKind(new StorageError('full', ''))).toBe('full'));
  it('returns unknown for another error', () => expect(getStorageErrorKind(new TypeError())).toBe('unknown'));
});
