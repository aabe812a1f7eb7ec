import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { databaseFile } from './databaseFile';
import { files } from './files';
import { printer } from './printer';

// expo-file-system runs its own JavaScript on the in-memory native module that it ships for Jest.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

function createFile(directory: Directory, path: string, contents = ''): File {
  const file = new File(directory, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(contents);
  return file;
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('files', () => {
  it('writes into the export cache, replacing an earlier file', async () => {
    await files.writeCacheFile('export.json', 'first and longer');

    const uri = await files.writeCacheFile('export.json', 'second');

    expect(uri).toBe('file:///mock/cache/exports/export.json');
    expect(await new File(uri).text()).toBe('second');
  });

  it.each([
    ['json', { mimeType: 'application/json', UTI: 'public.json' }],
    ['pdf', { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }],
    ['sqlite', { mimeType: 'application/octet-stream', UTI: 'public.database' }],
  ] as const)('shares a %s file with its MIME type and UTI', async (type, expectedOptions) => {
    jest.mocked(isAvailableAsync).mockResolvedValue(true);

    expect(await files.shareFile('file:///a', type)).toBe(true);
    expect(shareAsync).toHaveBeenCalledWith('file:///a', expectedOptions);
  });

  it('reports that sharing is unavailable', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);

    expect(await files.shareFile('file:///a', 'json')).toBe(false);
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('clears exports, printed and shared files, and leaves the asset cache', async () => {
    const paths = ['exports/a.json', 'Print/b.pdf', 'expo-sharing-tmp/c.pdf', 'ExponentAsset-1.ttf'];
    const cachedFiles = paths.map((path) => createFile(Paths.cache, path));

    await files.clearCache();

    expect(cachedFiles.map(({ exists }) => exists)).toEqual([false, false, false, true]);
  });

  it('clears an empty cache without an error', async () => {
    await files.clearCache();

    await expect(files.clearCache()).resolves.toBeUndefined();
  });
});

describe('printer', () => {
  beforeEach(() => {
    jest.mocked(printToFileAsync).mockImplementation(async (options) => ({
      uri: createFile(Paths.cache, 'Print/random.pdf', options?.html).uri,
      numberOfPages: 1,
    }));
  });

  it.each([
    ['a4', 595, 842],
    ['letter', 612, 792],
  ] as const)('prints %s at %i × %i pt with margins', async (paperSize, width, height) => {
    await printer.renderPdf({ html: '<p>', fileName: 'report.pdf', paperSize });

    const margins = { top: 34, right: 34, bottom: 34, left: 34 };
    expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', width, height, margins });
  });

  it('moves the PDF to the given name, replacing an earlier report', async () => {
    await printer.renderPdf({ html: 'first', fileName: 'report.pdf', paperSize: 'a4' });

    const uri = await printer.renderPdf({ html: 'second', fileName: 'report.pdf', paperSize: 'a4' });

    expect(uri).toBe('file:///mock/cache/exports/report.pdf');
    expect(await new File(uri).text()).toBe('second');
    expect(new File(Paths.cache, 'Print/random.pdf').exists).toBe(false);
  });
});

describe('databaseFile', () => {
  it('opens the file in the default directory, which is excluded from backups', async () => {
    await databaseFile.open();

    expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([['fivefold.db']]);
  });

  it('deletes the same file', async () => {
    await databaseFile.delete();

    expect(jest.mocked(deleteDatabaseAsync).mock.calls).toEqual([['fivefold.db']]);
  });

  it('copies the file over an earlier copy and keeps the original', async () => {
    const original = createFile(Paths.document, 'SQLite/fivefold.db', 'bytes');
    await databaseFile.copyToCache();

    const uri = await databaseFile.copyToCache();

    expect(uri).toBe('file:///mock/cache/exports/fivefold.db');
    expect(await new File(uri).text()).toBe('bytes');
    expect(original.exists).toBe(true);
  });
});
