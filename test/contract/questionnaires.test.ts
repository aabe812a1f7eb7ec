import { StorageError } from '@/lib/db/storageError';
import { buildRiskProfile, buildScreening } from '@/test/builders/records';
import type { Repository } from '@/types/repository';

import { IMPLEMENTATIONS, OTHER_PERSON, PERSON, seedPersons } from './implementations';

const personId = PERSON.id;

describe.each(IMPLEMENTATIONS)('%s repository: screenings', (_name, createRepository) => {
  const observerScreening = buildScreening({
    personId,
    respondent: 'observer',
    takenAt: '2026-06-01T00:00:00.000Z',
    answers: ['yes', 'sometimes', 'no', 'no', 'no', 'no', 'no', 'no', 'no', 'no', 'yes'],
  });
  const backdatedScreening = buildScreening({ personId, respondent: 'self', takenAt: '2026-01-01T00:00:00.000Z' });
  let repository: Repository;

  beforeEach(async () => {
    repository = await seedPersons(await createRepository());
    await repository.saveScreening(observerScreening);
    await repository.saveScreening(backdatedScreening);
    await repository.saveScreening(buildScreening({ personId: OTHER_PERSON.id, respondent: 'observer' }));
  });

  it('returns a screening by id', async () => {
    expect(await repository.getScreening(observerScreening.id)).toEqual(observerScreening);
  });

  it('returns null for an unknown screening', async () => {
    expect(await repository.getScreening('unknown')).toBeNull();
  });

  it('returns the last inserted screening as latest', async () => {
    expect(await repository.getLatestScreening(personId)).toEqual(backdatedScreening);
  });

  it('returns the latest screening of one respondent', async () => {
    expect(await repository.getLatestScreening(personId, 'observer')).toEqual(observerScreening);
  });

  it('returns null for a respondent without a screening', async () => {
    expect(await repository.getLatestScreening(OTHER_PERSON.id, 'self')).toBeNull();
  });

  it("lists one person's screenings in order of insertion", async () => {
    expect(await repository.listScreenings(personId, null)).toEqual([observerScreening, backdatedScreening]);
  });

  it('lists screenings since an inclusive bound', async () => {
    expect(await repository.listScreenings(personId, '2026-06-01T00:00:00.000Z')).toEqual([observerScreening]);
  });

  it('deletes one screening', async () => {
    await repository.deleteScreening(observerScreening.id);

    expect(await repository.listScreenings(personId, null)).toEqual([backdatedScreening]);
  });

  it('rejects a screening of an unknown person', async () => {
    await expect(repository.saveScreening(buildScreening({ personId: 'unknown' }))).rejects.toThrow(StorageError);
  });
});

describe.each(IMPLEMENTATIONS)('%s repository: risk profiles', (_name, createRepository) => {
  let repository: Repository;

  beforeEach(async () => {
    repository = await seedPersons(await createRepository());
  });

  it.each(['hypertension', 'diabetes', 'cholesterol', 'hearingLoss', 'smoker', 'depression'])(
    'round-trips a profile with %s',
    async (field) => {
      const profile = buildRiskProfile({ personId, [field]: true, points: 1, factorsJson: '[{"points":1}]' });

      await repository.saveRiskProfile(profile);

      expect(await repository.listLatestRiskProfiles(personId, 1)).toEqual([profile]);
    },
  );

  it("lists one person's latest profiles, last inserted first", async () => {
    for (const year of ['2025', '2026', '2024']) {
      await repository.saveRiskProfile(
        buildRiskProfile({ id: year, personId, savedAt: `${year}-01-01T00:00:00.000Z` }),
      );
    }
    await repository.saveRiskProfile(buildRiskProfile({ personId: OTHER_PERSON.id }));

    expect((await repository.listLatestRiskProfiles(personId, 2)).map(({ id }) => id)).toEqual(['2024', '2026']);
  });

  it('rejects a profile of an unknown person', async () => {
    await expect(repository.saveRiskProfile(buildRiskProfile({ personId: 'unknown' }))).rejects.toThrow(StorageError);
  });
});
