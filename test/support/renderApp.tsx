import { act, render } from '@testing-library/react-native';

import { App } from '@/app/App';
import { buildPerson, DEFAULT_TIMESTAMP } from '@/test/builders/records';
import { createFakeServices, createFakeStorage, type FakeServices } from '@/test/fakes/fakeServices';
import { createInMemoryRepository } from '@/test/fakes/inMemoryRepository';
import type { Person } from '@/types/records';
import type { Repository } from '@/types/repository';

import { waitForInput } from './actions';

/** A phone on which the disclaimer is accepted and one person exists. Add records, then call `renderApp(services)`. */
export async function createOnboardedDevice(
  personOverrides: Partial<Person> = {},
  repository: Repository = createInMemoryRepository(),
) {
  const person = buildPerson(personOverrides);
  await repository.updateSettings({ disclaimerAcceptedAt: DEFAULT_TIMESTAMP });
  await repository.createPerson(person);
  return { person, repository, services: createFakeServices(createFakeStorage(repository)) };
}

/** Launches the whole app and waits for its first screen. */
export async function renderApp(services: FakeServices): Promise<void> {
  render(<App services={services} />);
  await waitForInput();
}

/** Sends the app to the background for `durationMs` of wall time, during which its timers do not run. */
export async function backgroundApp(services: FakeServices, durationMs: number): Promise<void> {
  await act(async () => services.setLifecycleState('background'));
  jest.setSystemTime(Date.now() + durationMs);
  await act(async () => services.setLifecycleState('active'));
  await waitForInput();
}
