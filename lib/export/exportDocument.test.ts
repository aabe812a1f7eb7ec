import { buildPerson, buildRiskProfile, buildScreening } from '@/test/builders/records';
import { saveCompletedSession } from '@/test/builders/saveCompletedSession';
import { createInMemoryRepository } from '@/test/fakes/inMemoryRepository';

import { createExportFile, type ExportOptions } from './exportDocument';

async function buildExportOptions(overrides: Partial<ExportOptions> = {}, name = 'Margaret'): Promise<ExportOptions> {
  const repository = createInMemoryRepository();
  const personId = 'person';
  await repository.createPerson(buildPerson({ id: personId, name }));
  await saveCompletedSession(repository, { personId, score: 200 / 3, trialsJson: '[{"responseMs":312}]' });
  await repository.saveScreening(buildScreening({ personId }));
  await repository.saveRiskProfile(buildRiskProfile({ personId }));
  await repository.saveReminderSetting({ personId, kind: 'monthly_test', enabled: true, dayOfMonth: 1, time: '09:00' });
  const snapshot = await repository.readSnapshot();
  return { snapshot, exportedAt: '2027-03-04T10:30:00.000Z', appVersion: '1.2.3', isComplete: true, ...overrides };
}

describe('createExportFile', () => {
  it('writes the versioned header and every record, unrounded', async () => {
    const options = await buildExportOptions();

    expect(JSON.parse(createExportFile(options).contents)).toEqual({
      format: 'fivefold-export',
      formatVersion: 1,
      appVersion: '1.2.3',
      exportedAt: '2027-03-04T10:30:00.000Z',
      isComplete: true,
      ...options.snapshot,
    });
  });

  it('names the file after the export date', async () => {
    expect(createExportFile(await buildExportOptions()).fileName).toBe('fivefold-export-2027-03-04.json');
  });

  it('marks an incomplete export in its name and contents', async () => {
    const { fileName, contents } = createExportFile(await buildExportOptions({ isComplete: false }));

    expect(fileName).toBe('fivefold-export-2027-03-04-partial.json');
    expect(JSON.parse(contents).isComplete).toBe(false);
  });

  it('preserves a name with quotes, markup and other scripts', async () => {
    const { contents } = createExportFile(await buildExportOptions({}, '"}\\ <b>é & 李</b> 👵'));

    expect(JSON.parse(contents).persons[0].name).toBe('"}\\ <b>é & 李</b> 👵');
  });
});
