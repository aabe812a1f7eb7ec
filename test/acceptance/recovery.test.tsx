import { screen } from '@testing-library/react-native';

import { createStorageService } from '@/lib/db/storageService';
import { DEFAULT_TIMESTAMP } from '@/test/builders/records';
import { openTestDatabase, seedHistory } from '@/test/database/testDatabase';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { CACHED_DATABASE_URI, createSqlJsDatabaseFile } from '@/test/fakes/sqlJsDatabaseFile';
import { pressButton, typeText } from '@/test/support/actions';
import { createOnboardedDevice, renderApp } from '@/test/support/renderApp';

const PAGE_SIZE = 4096;
const HEADER_SIZE = 100;
/** The offset of the low byte of `user_version` in SQLite's file header. */
const USER_VERSION_OFFSET = 63;
const DAMAGED_TITLE = 'The saved data is damaged';

let intactBytes: Uint8Array;
let sessionsPageOffset: number;

beforeAll(async () => {
  const { repository, file } = await openTestDatabase();
  await seedHistory(repository, { sessionCount: 12, trialsJson: JSON.stringify('trial'.repeat(100)) });
  await repository.updateSettings({ disclaimerAcceptedAt: DEFAULT_TIMESTAMP });
  intactBytes = file.readBytes();
  const [{ rootpage }] = file.selectRows("SELECT rootpage FROM sqlite_schema WHERE name = 'sessions'");
  sessionsPageOffset = (Number(rootpage) - 1) * PAGE_SIZE;
});

const createTruncatedBytes = () => intactBytes.slice(0, -2 * PAGE_SIZE);
const createGarbageBytes = () => new Uint8Array(2 * PAGE_SIZE).fill(0x41);
const createDamagedPageBytes = () => intactBytes.slice().fill(0xff, sessionsPageOffset, sessionsPageOffset + PAGE_SIZE);

async function launchWithFile(bytes: Uint8Array) {
  const file = createSqlJsDatabaseFile(bytes);
  const services = createFakeServices(createStorageService(file));
  await renderApp(services);
  return { file, services };
}

describe.each([
  ['a truncated file', createTruncatedBytes],
  ['a file that is not a database', createGarbageBytes],
  ['a damaged page', createDamagedPageBytes],
])('%s', (_description, createBytes) => {
  it('opens the recovery screen and is left unchanged', async () => {
    const { file } = await launchWithFile(createBytes());

    expect(screen.getByRole('heading', { name: DAMAGED_TITLE })).toBeOnTheScreen();
    expect(Buffer.compare(file.readBytes(), createBytes())).toBe(0);
  });

  it('keeps its contents after both exports', async () => {
    const { file } = await launchWithFile(createBytes());

    await pressButton(/^Export the raw file/);
    await pressButton('Export what can be read');

    // sql.js returns a backup of the file, whose header has a recomputed page count.
    expect(Buffer.compare(file.readBytes().subarray(HEADER_SIZE), createBytes().subarray(HEADER_SIZE))).toBe(0);
  });
});

it('exports the readable records of a truncated file and says that some are missing', async () => {
  const { services } = await launchWithFile(createTruncatedBytes());

  await pressButton('Export what can be read');

  const [uri] = services.files.shareFile.mock.calls[0];
  expect(JSON.parse(services.cachedFiles.get(uri)!)).toMatchObject({
    isComplete: false,
    persons: [{ name: 'Margaret' }],
    sessions: { length: 12 },
  });
  expect(screen.getByText('Some records could not be read')).toBeOnTheScreen();
});

it('shares no empty export when nothing can be read', async () => {
  const { services } = await launchWithFile(createGarbageBytes());

  await pressButton('Export what can be read');

  expect(screen.getByRole('heading', { name: 'No records could be read' })).toBeOnTheScreen();
  expect(services.files.shareFile).not.toHaveBeenCalled();
});

it('shares the raw file', async () => {
  const { services } = await launchWithFile(createGarbageBytes());

  await pressButton(/^Export the raw file/);

  expect(services.files.shareFile).toHaveBeenCalledWith(CACHED_DATABASE_URI, 'sqlite');
});

it('opens Home when a retry succeeds', async () => {
  const { file } = await launchWithFile(createTruncatedBytes());
  file.replaceBytes(intactBytes.slice());

  await pressButton(/^Try again/);

  expect(screen.getByRole('button', { name: 'Start test' })).toBeOnTheScreen();
});

describe('starting afresh', () => {
  async function confirmFreshStart(typedText: string) {
    await pressButton(/^Start afresh/);
    await typeText(/to confirm/, typedText);
    await pressButton('Delete and start afresh');
  }

  it('keeps the file without the typed confirmation', async () => {
    const { file } = await launchWithFile(createTruncatedBytes());

    await confirmFreshStart('yes');

    expect(Buffer.compare(file.readBytes(), createTruncatedBytes())).toBe(0);
  });

  it('cancels reminders, clears the cache and returns to first launch', async () => {
    const { services } = await launchWithFile(createTruncatedBytes());
    const cancelAll = jest.spyOn(services.notifications, 'cancelAll');
    await pressButton('Export what can be read');

    await confirmFreshStart('delete');

    expect(cancelAll).toHaveBeenCalledTimes(1);
    expect(services.cachedFiles.size).toBe(0);
    expect(screen.getByRole('checkbox', { name: 'I understand' })).toBeOnTheScreen();
  });

  it('reports a file that cannot be deleted', async () => {
    const { file } = await launchWithFile(createTruncatedBytes());
    jest.spyOn(file, 'delete').mockRejectedValue(new Error('EACCES'));

    await confirmFreshStart('delete');

    expect(screen.getByRole('heading', { name: 'The data was not deleted' })).toBeOnTheScreen();
  });
});

it('leaves a file from a newer version untouched and offers no deletion', async () => {
  const newerBytes = intactBytes.slice().fill(99, USER_VERSION_OFFSET, USER_VERSION_OFFSET + 1);

  const { file } = await launchWithFile(newerBytes.slice());

  expect(screen.getByRole('heading', { name: 'Please update Fivefold' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Start afresh/ })).toBeNull();
  expect(Buffer.compare(file.readBytes(), newerBytes)).toBe(0);
});

it('explains full storage at launch, and starts once space is freed', async () => {
  const file = createSqlJsDatabaseFile();
  file.setStorageFull(true);
  await renderApp(createFakeServices(createStorageService(file)));
  expect(screen.getByRole('heading', { name: 'This phone’s storage is full' })).toBeOnTheScreen();

  file.setStorageFull(false);
  await pressButton('Try again');

  expect(screen.getByRole('checkbox', { name: 'I understand' })).toBeOnTheScreen();
});

describe('a render error', () => {
  async function renderFailingSettings() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { services } = await createOnboardedDevice();
    await renderApp(services);
    services.clock.getTimeZone.mockImplementation(() => {
      throw new Error('injected render failure');
    });
    await pressButton('Settings');
    services.clock.getTimeZone.mockReturnValue('Europe/London');
    return services;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('shows a recovery screen, and returns to Home on a retry', async () => {
    await renderFailingSettings();
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Start test' })).toBeOnTheScreen();
  });

  it('still allows an export', async () => {
    const services = await renderFailingSettings();

    await pressButton(/^Export what can be read/);

    expect(services.files.shareFile).toHaveBeenCalledTimes(1);
  });
});
