import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';

import { StorageError } from '@/lib/db/storageError';
import { buildTestResult } from '@/test/builders/records';
import { saveCompletedSession, type CompletedSessionOptions } from '@/test/builders/saveCompletedSession';
import { saveOpenSession } from '@/test/builders/saveOpenSession';
import { pressButton, pressControl, typeText } from '@/test/support/actions';
import { playWordRecallDelayed } from '@/test/support/players/wordRecall';
import { createOnboardedDevice, renderApp } from '@/test/support/renderApp';

type SessionOptions = Omit<CompletedSessionOptions, 'personId'>;

async function launchWithSessions(sessions: SessionOptions[]) {
  const device = await createOnboardedDevice();
  for (const options of sessions)
    await saveCompletedSession(device.repository, { personId: device.person.id, ...options });
  await renderApp(device.services);
  return device;
}

async function openLatestResults(sessions: SessionOptions[]) {
  await launchWithSessions(sessions);
  await pressButton(/^Latest score/);
}

describe('Results', () => {
  it('shows Attention with its reason in raw units and the urgent advice', async () => {
    await openLatestResults([{}, {}, {}, { scaledScores: { orientation: 60 } }]);

    expect(screen.getByText('Orientation: one answer fewer than your usual.')).toBeOnTheScreen();
    expect(screen.getByText('Sudden confusion needs urgent medical help.')).toBeOnTheScreen();
  });

  it('shows a domain score with its change from the baseline', async () => {
    await openLatestResults([{}, {}, {}, { domainScores: { memory: 86 } }]);

    expect(screen.getByLabelText('Memory, 86 out of 100, 6 points above your baseline')).toBeOnTheScreen();
  });

  it('shows the raw value, the recall mode and the scaled score of a test', async () => {
    await openLatestResults([{ recallMode: 'typed', scaledScores: { word_recall_delayed: 75 } }]);

    expect(
      screen.getByRole('button', { name: 'Delayed Word Recall, 6 of 8 words, Typed, score 75' }),
    ).toBeOnTheScreen();
  });

  it('labels an assisted session', async () => {
    await openLatestResults([{ assisted: true }]);

    expect(screen.getByText('Taken with help')).toBeOnTheScreen();
  });

  it('opens the history of a test from its row', async () => {
    await openLatestResults([{}]);
    await pressButton(/^Reaction Time/);

    expect(screen.getByRole('heading', { name: 'Reaction Time' })).toBeOnTheScreen();
  });

  it('opens History', async () => {
    await openLatestResults([{}]);
    await pressButton('See History');

    expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
  });

  it('shows the finished tests of an abandoned session as counting toward nothing', async () => {
    const { person, repository, services } = await createOnboardedDevice();
    const sessionId = await saveOpenSession(repository, { personId: person.id, nextTestKey: 'reaction_time' });
    await repository.saveTestResult(buildTestResult({ sessionId }));
    await repository.setSessionState(sessionId, 'abandoned');
    await renderApp(services);
    await pressButton(/^History/);
    await pressButton(/Abandoned/);

    expect(screen.getByText(/does not count toward your baseline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reaction Time, 360 ms, score 80')).toBeOnTheScreen();
  });
});

describe('"Anything unusual today?"', () => {
  async function completeSession() {
    const device = await createOnboardedDevice();
    const sessionId = await saveOpenSession(device.repository, {
      personId: device.person.id,
      nextTestKey: 'word_recall_delayed',
    });
    await renderApp(device.services);
    await pressButton('Resume test');
    await pressButton('Try a practice round');
    await playWordRecallDelayed('practice');
    await pressButton('Start the test');
    await playWordRecallDelayed('scored');
    return { ...device, readSession: () => device.repository.getSession(sessionId) };
  }

  async function typeNoteWhileStorageIsFull() {
    const device = await completeSession();
    jest
      .spyOn(device.repository, 'saveSessionContext')
      .mockRejectedValueOnce(new StorageError('full', 'injected failure'));
    await typeText('A short note', 'A long night');
    return device;
  }

  it('stores chips and the note at once, and changes nothing else', async () => {
    const { readSession } = await completeSession();
    const sessionBefore = await readSession();
    await pressControl('checkbox', 'No glasses');
    await pressControl('checkbox', 'Unwell');
    await pressControl('checkbox', 'Slept badly');
    await pressControl('checkbox', 'Unwell');
    await typeText('A short note', 'A long night ');

    expect(await readSession()).toEqual({
      ...sessionBefore,
      contextTags: ['slept_badly', 'no_glasses'],
      note: 'A long night',
    });
  });

  it('scrolls the note to the top when the keyboard opens', async () => {
    await completeSession();
    fireEvent(screen.getByLabelText('A short note'), 'layout', { nativeEvent: { layout: { y: 900 } } });
    await act(async () =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 300 } }),
    );

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 900 });
  });

  it('is read-only when Results is opened again', async () => {
    await completeSession();
    await typeText('A short note', 'A long night');
    await pressButton('Back to Home');
    await pressButton(/^Latest score/);

    expect(screen.getByText('A long night')).toBeOnTheScreen();
    expect(screen.queryByLabelText('A short note')).toBeNull();
  });

  it('asks before leaving with an unsaved note, and keeps the text on "Stay here"', async () => {
    await typeNoteWhileStorageIsFull();
    await pressButton('Back');
    await pressButton('Stay here');

    expect(screen.getByLabelText('A short note')).toHaveDisplayValue('A long night');
  });

  it('saves the note and leaves when the retry succeeds', async () => {
    const { readSession } = await typeNoteWhileStorageIsFull();
    await pressButton('Back to Home');
    await pressButton('Save and leave');

    expect((await readSession())?.note).toBe('A long night');
    expect(screen.getByRole('button', { name: /^Latest score/ })).toBeOnTheScreen();
  });

  it('can be left without saving, so that full storage does not trap the person', async () => {
    await typeNoteWhileStorageIsFull();
    await pressButton('Back');
    await pressButton('Leave without saving');

    expect(screen.getByRole('button', { name: /^Latest score/ })).toBeOnTheScreen();
  });
});

describe('Report', () => {
  async function openReport(sessions: SessionOptions[] = [{}]) {
    const { services } = await launchWithSessions(sessions);
    await pressButton(/^Report for your doctor/);
    return { services, renderPdf: jest.spyOn(services.printer, 'renderPdf') };
  }

  it('has nothing to share for a person without records', async () => {
    await openReport([]);

    expect(screen.getByText('Nothing to report yet')).toBeOnTheScreen();
  });

  it('opens the PDF in the share sheet', async () => {
    const { services } = await openReport();
    await pressButton('Share the PDF');

    expect(services.files.shareFile.mock.calls).toEqual([
      ['file:///cache/Fivefold-report-Margaret-2027-01-10.pdf', 'pdf'],
    ]);
  });

  it('renders the chosen period on the chosen paper', async () => {
    const { renderPdf } = await openReport([{ completedAt: '2025-01-10T09:00:00.000Z' }, {}]);
    await pressControl('radio', 'All');
    await pressControl('radio', 'US Letter');
    await pressButton('Share the PDF');

    expect(renderPdf).toHaveBeenCalledWith(
      expect.objectContaining({ paperSize: 'letter', html: expect.stringContaining('Whole history: 2 tests') }),
    );
  });

  it('shows progress while the PDF renders', async () => {
    const { renderPdf } = await openReport();
    let finishRendering = (_uri: string) => {};
    renderPdf.mockReturnValueOnce(new Promise((resolve) => (finishRendering = resolve)));
    await pressButton('Share the PDF');

    expect(screen.getByRole('button', { name: 'Making the PDF…' })).toBeBusy();
    await act(async () => finishRendering('file:///cache/report.pdf'));
    expect(screen.getByRole('button', { name: 'Share the PDF' })).not.toBeBusy();
  });

  it('says so when sharing is unavailable', async () => {
    const { services } = await openReport();
    services.files.shareFile.mockResolvedValueOnce(false);
    await pressButton('Share the PDF');

    expect(screen.getByText('Sharing is not available')).toBeOnTheScreen();
  });

  it('offers a retry when rendering fails', async () => {
    const { services, renderPdf } = await openReport();
    renderPdf.mockRejectedValueOnce(new Error('injected failure'));
    await pressButton('Share the PDF');
    await pressButton('Try again');

    expect(services.files.shareFile).toHaveBeenCalledTimes(1);
  });
});
