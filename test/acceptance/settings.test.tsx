import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/constants/settings';
import { DARK_COLORS } from '@/constants/theme';
import { StorageError } from '@/lib/db/storageError';
import { saveAllRecordTypes } from '@/test/builders/saveAllRecordTypes';
import { pressButton, pressControl, typeText, waitForInput } from '@/test/support/actions';
import { createOnboardedDevice, renderApp } from '@/test/support/renderApp';

const EXPORT_URI = 'file:///cache/fivefold-export-2027-01-10.json';

let device: Awaited<ReturnType<typeof createOnboardedDevice>>;

beforeEach(async () => {
  device = await createOnboardedDevice();
  await saveAllRecordTypes(device.repository, device.person.id);
  device.services.notifications.permission = 'granted';
  device.services.clock.getTimeZone.mockReturnValue('Australia/Sydney');
  await renderApp(device.services);
  await pressButton('Settings');
});

describe('preferences', () => {
  it('enlarges the text', async () => {
    await pressControl('radio', 'Large');

    expect(screen.getByText('Text size')).toHaveStyle({ fontSize: 21.25 });
  });

  it('switches to the dark theme', async () => {
    await pressControl('radio', 'Dark');

    expect(screen.getByText('Appearance')).toHaveStyle({ color: DARK_COLORS.text });
  });

  it('starts from the seasons of the time zone and stores another choice', async () => {
    await pressButton('Seasons where you live, Southern');

    await pressControl('radio', /^No four seasons/);

    expect((await device.repository.getSettings()).seasons).toBe('none');
  });
});

describe('export', () => {
  it('shares one JSON file with every record', async () => {
    const snapshot = await device.repository.readSnapshot();

    await pressButton(/^Export all data/);

    expect(device.services.files.shareFile.mock.calls).toEqual([[EXPORT_URI, 'json']]);
    expect(JSON.parse(device.services.cachedFiles.get(EXPORT_URI)!)).toMatchObject({ formatVersion: 1, ...snapshot });
  });

  it('shows when the last export was made', async () => {
    await pressButton('Export all data, No export made yet');

    expect(screen.getByText('Last made 10 January 2027')).toBeOnTheScreen();
  });

  it('opens one share sheet for a double tap', async () => {
    const row = screen.getByRole('button', { name: /^Export all data/ });

    fireEvent.press(row);
    fireEvent.press(row);
    await waitForInput();

    expect(device.services.files.shareFile).toHaveBeenCalledTimes(1);
  });

  it('keeps the file and says so when sharing is unavailable', async () => {
    device.services.files.shareFile.mockResolvedValue(false);

    await pressButton(/^Export all data/);

    expect(screen.getByRole('heading', { name: 'Sharing is not available' })).toBeOnTheScreen();
    expect(device.services.cachedFiles.has(EXPORT_URI)).toBe(true);
    expect((await device.repository.getSettings()).lastExportAt).toBeNull();
  });

  it('reports a file that cannot be written', async () => {
    jest.spyOn(device.services.files, 'writeCacheFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton(/^Export all data/);

    expect(screen.getByRole('heading', { name: 'The export did not finish' })).toBeOnTheScreen();
  });

  it('opens the recovery screen when it reads a damaged page', async () => {
    jest.spyOn(device.repository, 'readSnapshot').mockRejectedValue(new StorageError('corrupt', 'malformed'));

    await pressButton(/^Export all data/);

    expect(screen.getByRole('heading', { name: 'The saved data is damaged' })).toBeOnTheScreen();
  });
});

describe('delete all data', () => {
  async function confirmDeletion(typedText: string) {
    await pressButton(/^Delete all data/);
    await typeText(/to confirm/, typedText);
    await pressButton('Delete everything');
  }

  it('deletes nothing without the typed confirmation', async () => {
    await confirmDeletion('delet');

    expect(await device.repository.listPersons()).toHaveLength(1);
  });

  it('removes records, reminders and cached exports, and returns to first launch', async () => {
    await pressButton(/^Export all data/);

    await confirmDeletion('Delete');

    expect(await device.repository.readSnapshot()).toMatchObject({ settings: DEFAULT_SETTINGS, persons: [] });
    expect(device.services.notifications.scheduled.size).toBe(0);
    expect(device.services.cachedFiles.size).toBe(0);
    expect(screen.getByRole('checkbox', { name: 'I understand' })).not.toBeChecked();
  });

  it('restores the reminders when the deletion fails', async () => {
    jest.spyOn(device.repository, 'deleteAllRecords').mockRejectedValue(new StorageError('full', 'full'));

    await confirmDeletion('delete');
    await pressButton('Cancel');

    expect(device.services.notifications.scheduled.size).toBe(1);
  });
});

describe('About', () => {
  it('shows the version', () => {
    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  });

  it('opens a topic', async () => {
    await pressButton('How scores work');

    expect(screen.getByRole('heading', { name: 'Your baseline' })).toBeOnTheScreen();
  });

  it('shows the text of a licence', async () => {
    await pressButton('Licences');
    await pressButton('Read the licence, MIT License');

    expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });
});
