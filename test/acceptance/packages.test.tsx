import { screen } from '@testing-library/react-native';

import { TEST_LABELS } from '@/constants/text/labels';
import { saveCompletedSession } from '@/test/builders/saveCompletedSession';
import { saveOpenSession } from '@/test/builders/saveOpenSession';
import { pressButton, pressControl } from '@/test/support/actions';
import { playTest } from '@/test/support/playTest';
import { createOnboardedDevice, renderApp } from '@/test/support/renderApp';
import type { TestKey } from '@/types/records';

const TEST_KEYS = Object.keys(TEST_LABELS) as TestKey[];

async function beginPackage(name: RegExp) {
  await pressButton('Start test');
  await pressControl('radio', name);
  await pressButton('Begin');
}

/** Plays whichever test is on screen until the runner closes. Returns the progress text and title of each. */
async function playToEnd(): Promise<string[]> {
  const testKey = TEST_KEYS.find((key) => screen.queryByRole('heading', { name: TEST_LABELS[key] }) !== null);
  if (testKey === undefined) return [];
  const card = `${screen.getByText(/^Test \d+ of \d+$/).props.children}: ${TEST_LABELS[testKey]}`;
  await playTest(testKey);
  return [card, ...(await playToEnd())];
}

afterEach(() => jest.restoreAllMocks());

it('acceptance check 2: runs 7 Quick tests, then shows five domains and "No baseline"', async () => {
  await renderApp((await createOnboardedDevice()).services);
  await beginPackage(/^Quick/);

  expect(await playToEnd()).toEqual([
    'Test 1 of 7: Reaction Time',
    'Test 2 of 7: Trail Making A',
    'Test 3 of 7: Sequential Planning',
    'Test 4 of 7: Immediate Word Recall',
    'Test 5 of 7: Orientation',
    'Test 6 of 7: Emotion Recognition',
    'Test 7 of 7: Delayed Word Recall',
  ]);
  expect(screen.getByText('No baseline')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/Memory 100, Attention \d+, Planning 100, Orientation 100, Emotions \d+/),
  ).toBeOnTheScreen();
});

it('acceptance check 3: runs all 10 Standard tests in order', async () => {
  await renderApp((await createOnboardedDevice()).services);
  await beginPackage(/^Standard/);

  expect(await playToEnd()).toEqual([
    'Test 1 of 10: Reaction Time',
    'Test 2 of 10: Go/No-Go',
    'Test 3 of 10: Trail Making A',
    'Test 4 of 10: Trail Making B',
    'Test 5 of 10: Sequential Planning',
    'Test 6 of 10: Immediate Word Recall',
    'Test 7 of 10: Digit Span',
    'Test 8 of 10: Orientation',
    'Test 9 of 10: Emotion Recognition',
    'Test 10 of 10: Delayed Word Recall',
  ]);
});

it('acceptance check 12: completes a package with no network and no error', async () => {
  const networkRequest = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  const originalApis = { fetch, XMLHttpRequest: globalThis.XMLHttpRequest, WebSocket: globalThis.WebSocket };
  Object.assign(globalThis, { fetch: networkRequest, XMLHttpRequest: networkRequest, WebSocket: networkRequest });
  const consoleError = jest.spyOn(console, 'error');
  await renderApp((await createOnboardedDevice()).services);
  await beginPackage(/^Quick/);

  await playToEnd().finally(() => Object.assign(globalThis, originalApis));

  expect(screen.getByRole('heading', { name: 'Results' })).toBeOnTheScreen();
  expect(networkRequest).not.toHaveBeenCalled();
  expect(consoleError).not.toHaveBeenCalled();
});

describe('package picker', () => {
  it('preselects the last package', async () => {
    const { person, repository, services } = await createOnboardedDevice();
    await saveCompletedSession(repository, { personId: person.id, package: 'standard' });
    await renderApp(services);

    await pressButton('Start test');

    expect(screen.getByRole('radio', { name: /^Standard/ })).toBeChecked();
  });

  it('stores the help toggle on the session', async () => {
    const { person, repository, services } = await createOnboardedDevice();
    await renderApp(services);
    await pressButton('Start test');

    await pressControl('switch', 'Taking with help from someone?');
    await pressButton('Begin');

    expect(await repository.getOpenSession(person.id)).toMatchObject({ assisted: true });
  });

  async function beginWithOpenSession() {
    const { person, repository, services } = await createOnboardedDevice();
    const openSessionId = await saveOpenSession(repository, { personId: person.id, nextTestKey: 'trail_making_b' });
    await renderApp(services);
    await pressButton('Start a new test');
    await pressButton('Begin');
    return { repository, openSessionId };
  }

  it('resumes an open session at its first unfinished test', async () => {
    await beginWithOpenSession();

    await pressButton('Resume it');

    expect(screen.getByText('Test 4 of 10')).toBeOnTheScreen();
  });

  it('abandons an open session to start a new one', async () => {
    const { repository, openSessionId } = await beginWithOpenSession();

    await pressButton('Abandon and start new');

    expect(await repository.getSession(openSessionId)).toMatchObject({ state: 'abandoned' });
    expect(screen.getByText('Test 1 of 7')).toBeOnTheScreen();
  });
});
