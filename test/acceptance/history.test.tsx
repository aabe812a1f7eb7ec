import { fireEvent, screen } from '@testing-library/react-native';

import { buildPerson, buildScreening } from '@/test/builders/records';
import { saveCompletedSession, type CompletedSessionOptions } from '@/test/builders/saveCompletedSession';
import { saveOpenSession } from '@/test/builders/saveOpenSession';
import { pressButton, pressControl, waitForInput } from '@/test/support/actions';
import { createOnboardedDevice, renderApp } from '@/test/support/renderApp';

type SessionOptions = Omit<CompletedSessionOptions, 'personId'>;

const FOUR_SESSIONS: SessionOptions[] = [
  { completedAt: '2026-09-10T09:00:00.000Z', score: 60 },
  { completedAt: '2026-10-10T09:00:00.000Z', score: 70 },
  { completedAt: '2026-11-10T09:00:00.000Z', score: 74 },
  { completedAt: '2026-12-10T09:00:00.000Z', score: 76 },
];

/** The device's date is 10 January 2027. */
async function createDevice(sessions: SessionOptions[]) {
  const device = await createOnboardedDevice();
  const personId = device.person.id;
  for (const session of sessions) await saveCompletedSession(device.repository, { personId, ...session });
  return { ...device, personId };
}

async function openHistory(device: Awaited<ReturnType<typeof createDevice>>) {
  await renderApp(device.services);
  await pressButton(/^History/);
}

function getChartSummary(): string {
  return screen.getByRole('img', { name: / chart\. / }).props['aria-label'];
}

describe('acceptance check 9: with sessions 14 and 2 months old', () => {
  beforeEach(async () => {
    await openHistory(
      await createDevice([
        { completedAt: '2025-11-10T09:00:00.000Z', score: 70 },
        { completedAt: '2026-11-10T09:00:00.000Z', score: 80 },
      ]),
    );
  });

  it('plots only the recent session for 12 months', async () => {
    await pressControl('radio', '12 months');

    expect(getChartSummary()).toBe('Overall score chart. 1 test: 80 on 10 November 2026.');
  });

  it('plots both sessions for All', async () => {
    await pressControl('radio', 'All');

    expect(getChartSummary()).toBe(
      'Overall score chart. 2 tests, from 70 on 10 November 2025 to 80 on 10 November 2026. Lowest 70, highest 80.',
    );
  });
});

describe('charts', () => {
  it('plots the selected domain', async () => {
    await openHistory(await createDevice([{ domainScores: { memory: 50 } }]));

    await pressControl('radio', 'Memory');

    expect(getChartSummary()).toBe('Memory score chart. 1 test: 50 on 10 January 2027.');
  });

  it('opens the results of the point selected with Previous', async () => {
    await openHistory(await createDevice(FOUR_SESSIONS));

    await pressButton('Previous test');
    await pressButton('74 on 10 November 2026, Quick. See results');

    expect(screen.getByLabelText('Overall score 74 out of 100')).toBeOnTheScreen();
  });

  it('lists an abandoned session without plotting it', async () => {
    const device = await createDevice([FOUR_SESSIONS[0]]);
    const sessionId = await saveOpenSession(device.repository, {
      personId: device.personId,
      nextTestKey: 'orientation',
    });
    await device.repository.setSessionState(sessionId, 'abandoned');

    await openHistory(device);

    expect(screen.getByRole('button', { name: /^10 January 2027, Standard · 09:00, Abandoned/ })).toBeOnTheScreen();
    expect(getChartSummary()).toBe('Overall score chart. 1 test: 60 on 10 September 2026.');
  });

  it('shows an exercise in raw units, with the direction that is better', async () => {
    await openHistory(await createDevice([{ score: 100 }]));

    await pressButton(/^Each exercise/);

    expect(getChartSummary()).toBe('Reaction Time chart. 1 test: 250 milliseconds on 10 January 2027.');
    expect(screen.getByText('Lower is better')).toBeOnTheScreen();
  });
});

describe('empty and error states', () => {
  it('shows none of another person’s records', async () => {
    const device = await createDevice(FOUR_SESSIONS);
    await device.repository.saveScreening(buildScreening({ personId: device.personId }));
    await device.repository.createPerson(buildPerson({ name: 'Joseph' }));

    await openHistory(device);

    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
  });

  it('offers all results when the range has none', async () => {
    await openHistory(await createDevice([{ completedAt: '2024-03-01T09:00:00.000Z' }]));

    await pressButton('Show all');

    expect(getChartSummary()).toBe('Overall score chart. 1 test: 80 on 1 March 2024.');
  });

  it('recovers from a failed read on retry', async () => {
    const device = await createDevice([{}]);
    jest.spyOn(device.repository, 'listCompletedSessions').mockRejectedValueOnce(new Error('read failed'));
    await openHistory(device);

    await pressButton('Try again');

    expect(getChartSummary()).toBe('Overall score chart. 1 test: 80 on 10 January 2027.');
  });
});

describe('deletion', () => {
  it('recomputes the baseline and the statuses when a baseline session is deleted', async () => {
    await openHistory(await createDevice(FOUR_SESSIONS));
    await pressButton('Edit');

    await pressButton(/^Delete 10 September 2026/);
    expect(screen.getByText(/overall it goes from 70 to 74/)).toBeOnTheScreen();
    await pressButton('Delete');

    expect(screen.getByText('Baseline 74')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^10 November 2026.*No baseline/ })).toBeOnTheScreen();
  });

  it('keeps the session when the confirmation is dismissed', async () => {
    const device = await createDevice(FOUR_SESSIONS);
    await openHistory(device);
    await pressButton('Edit');

    await pressButton(/^Delete 10 September 2026/);
    await pressButton('Keep it');

    expect(await device.repository.listCompletedSessions(device.personId, null)).toHaveLength(4);
  });

  it('deletes a screening through the screen reader action', async () => {
    const device = await createDevice([]);
    await device.repository.saveScreening(buildScreening({ personId: device.personId }));
    await openHistory(device);

    fireEvent(screen.getByRole('button', { name: /Screening · self, 0 flagged/ }), 'accessibilityAction');
    await waitForInput();
    await pressButton('Delete');

    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
  });
});
