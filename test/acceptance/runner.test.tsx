import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { StorageError } from '@/lib/db/storageError';
import { saveOpenSession } from '@/test/builders/saveOpenSession';
import { advanceTime, pressButton, waitForInput } from '@/test/support/actions';
import { chooseAnswer } from '@/test/support/players/choices';
import { measureTrailBoard, tapTrailNodes } from '@/test/support/players/trailMaking';
import { enterScoredRound, playTest } from '@/test/support/playTest';
import { backgroundApp, createOnboardedDevice, renderApp } from '@/test/support/renderApp';
import type { TestKey } from '@/types/records';

const MINUTE_MS = 60_000;
const COUNTDOWN_MS = 2100;
const TRAIL_LABELS = Array.from({ length: 15 }, (_label, index) => String(index + 1));

/** Opens a Standard session at the instruction card of `nextTestKey`, as after a killed process. */
async function resumeAt(nextTestKey: TestKey, { awayMs = 0 } = {}) {
  const device = await createOnboardedDevice();
  const sessionId = await saveOpenSession(device.repository, { personId: device.person.id, nextTestKey });
  jest.setSystemTime(Date.now() + awayMs);
  await renderApp(device.services);
  await pressButton('Resume test');

  async function readTrailSeconds() {
    await advanceTime(1000);
    const results = await device.repository.listTestResults(sessionId);
    return results.find(({ testKey }) => testKey === 'trail_making_a')?.rawValue;
  }

  return { ...device, sessionId, readTrailSeconds };
}

async function startTrail(tapCount: number) {
  await enterScoredRound('trail_making_a');
  measureTrailBoard();
  await tapTrailNodes(TRAIL_LABELS.slice(0, tapCount), 1000);
}

afterEach(() => jest.restoreAllMocks());

describe('quit', () => {
  it('acceptance check 10: stores the session as abandoned and leaves it out of the trend', async () => {
    const { repository, person, sessionId } = await resumeAt('trail_making_b');

    await pressButton('Quit');
    await pressButton('Quit package');

    expect(await repository.getSession(sessionId)).toMatchObject({ state: 'abandoned' });
    expect(await repository.listCompletedSessions(person.id, null)).toEqual([]);
    expect(screen.getByText(/^No tests yet/)).toBeOnTheScreen();
  });

  it('returns to the test when cancelled', async () => {
    await resumeAt('trail_making_b');

    await pressButton('Quit');
    await pressButton('Keep going');

    expect(screen.getByRole('heading', { name: 'Trail Making B' })).toBeOnTheScreen();
  });

  it("asks for confirmation on the system's back action", async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await resumeAt('trail_making_b');

    await act(async () => addBackListener.mock.calls[0][1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.getByRole('heading', { name: 'Quit this package?' })).toBeOnTheScreen();
  });
});

describe('pause', () => {
  it('hides the stimuli', async () => {
    await resumeAt('trail_making_a');
    await startTrail(2);

    await pressButton('Pause');

    expect(screen.queryByLabelText('Trail board')).toBeNull();
  });

  it('keeps progress and excludes the paused time from the score', async () => {
    const { readTrailSeconds } = await resumeAt('trail_making_a');
    await startTrail(5);

    await pressButton('Pause');
    await advanceTime(20_000);
    fireEvent.press(screen.getByRole('button', { name: 'Resume' }));
    await advanceTime(COUNTDOWN_MS);
    await tapTrailNodes(TRAIL_LABELS.slice(5), 1000);

    expect(await readTrailSeconds()).toBeCloseTo(15, 0);
  });

  it('offers the session on Home after "Finish later"', async () => {
    await resumeAt('trail_making_a');

    await pressButton('Pause');
    await pressButton('Finish later');

    expect(screen.getByRole('button', { name: 'Resume test' })).toBeOnTheScreen();
  });
});

describe('background', () => {
  it('pauses for a call', async () => {
    const { services } = await resumeAt('trail_making_a');
    await startTrail(2);

    await backgroundApp(services, 10_000);

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  it('scores a restarted timed test without its earlier taps and time', async () => {
    const { services, readTrailSeconds } = await resumeAt('trail_making_a');
    await startTrail(5);
    await tapTrailNodes(['9']);

    await backgroundApp(services, 3 * MINUTE_MS);
    await pressButton('Resume');
    await startTrail(15);

    expect(await readTrailSeconds()).toBeCloseTo(15, 0);
  });

  it('keeps the answers of an untimed test', async () => {
    const { services } = await resumeAt('emotion_recognition');
    await enterScoredRound('emotion_recognition');
    await chooseAnswer('Happy');

    await backgroundApp(services, 3 * MINUTE_MS);
    await pressButton('Resume');

    expect(screen.getByLabelText('Face 2')).toBeOnTheScreen();
  });
});

it('shows the words again and labels the session after a late resume', async () => {
  const { repository, sessionId } = await resumeAt('word_recall_delayed', { awayMs: 31 * MINUTE_MS });

  await pressButton('Show the words');

  expect(screen.getByText('Here are the words again')).toBeOnTheScreen();
  expect(await repository.getSession(sessionId)).toMatchObject({ interrupted: true });
});

it('keeps a result whose write failed and saves it once on retry', async () => {
  const { repository, sessionId } = await resumeAt('go_no_go');
  jest.spyOn(repository, 'saveTestResult').mockRejectedValueOnce(new StorageError('full', 'disk is full'));
  await playTest('go_no_go');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await repository.listTestResults(sessionId)).toMatchObject([
    { testKey: 'reaction_time' },
    { testKey: 'go_no_go', scaled: 100 },
  ]);
});

it('does not let a double tap on the last trial dismiss the next card', async () => {
  await resumeAt('emotion_recognition');
  await enterScoredRound('emotion_recognition');
  for (let faceIndex = 0; faceIndex < 11; faceIndex++) await chooseAnswer('Happy');
  fireEvent.press(screen.getByRole('radio', { name: 'Happy' }));

  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
  await advanceTime(100);
  fireEvent.press(screen.getByRole('button', { name: 'Try a practice round' }));
  await waitForInput();

  expect(screen.getByRole('heading', { name: 'Delayed Word Recall' })).toBeOnTheScreen();
});

it('does not let a double tap on the last test dismiss Results', async () => {
  await resumeAt('word_recall_delayed');
  await enterScoredRound('word_recall_delayed');
  await pressButton('Done');

  fireEvent.press(screen.getByRole('button', { name: 'Finish' }));
  await advanceTime(100);
  fireEvent.press(screen.getByRole('button', { name: 'Back to Home' }));
  await waitForInput();

  expect(screen.getByRole('heading', { name: 'Results' })).toBeOnTheScreen();
});

it('shows only the controls of the test', async () => {
  await resumeAt('trail_making_b');

  expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
    'Quit',
    'Pause',
    'Read aloud',
    'Try a practice round',
  ]);
});

it('keeps the screen awake until the runner closes', async () => {
  const { services } = await resumeAt('trail_making_b');
  const releaseScreen = services.keepScreenAwake.mock.results[0].value;
  expect(releaseScreen).not.toHaveBeenCalled();

  await pressButton('Quit');
  await pressButton('Quit package');

  expect(releaseScreen).toHaveBeenCalledTimes(1);
});

describe('read aloud', () => {
  it('speaks the title and the steps', async () => {
    const { services } = await resumeAt('trail_making_a');

    await pressButton('Read aloud');

    expect(services.speech.speak).toHaveBeenCalledWith(expect.stringMatching(/^Trail Making A\. Start at 1\./));
  });

  it.each(['Try a practice round', 'Pause'])('stops on "%s"', async (buttonName) => {
    const { services } = await resumeAt('trail_making_a');
    await pressButton('Read aloud');

    await pressButton(buttonName);

    expect(services.speech.stop).toHaveBeenCalledTimes(1);
  });

  it('says so when the phone has no offline voice', async () => {
    const { services } = await resumeAt('trail_making_a');
    services.speech.speak.mockResolvedValue(false);

    await pressButton('Read aloud');

    expect(screen.getByText(/no offline English voice/)).toBeOnTheScreen();
  });
});
