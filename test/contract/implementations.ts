import { createStorageService } from '@/lib/db/storageService';
import { buildPerson } from '@/test/builders/records';
import { createInMemoryRepository } from '@/test/fakes/inMemoryRepository';
import { createSqlJsDatabaseFile } from '@/test/fakes/sqlJsDatabaseFile';
import type { Repository } from '@/types/repository';

export const PERSON = buildPerson({ id: 'margaret', name: 'Margaret' });
export const OTHER_PERSON = buildPerson({ id: 'alan', name: 'Alan' });

/** Every test in this directory runs once for each entry. */
export const IMPLEMENTATIONS: [name: string, createRepository: () => Promise<Repository>][] = [
  ['in-memory', async () => createInMemoryRepository()],
  ['SQLite', () => createStorageService(createSqlJsDatabaseFile()).openRepository()],
];

/** Creates `PERSON`, then `OTHER_PERSON`, who is therefore the active person. */
export async function seedPersons(repository: Repository): Promise<Repository> {
  await repository.createPerson(PERSON);
  await repository.createPerson(OTHER_PERSON);
  return repository;
}
