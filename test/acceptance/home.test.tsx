import { screen } from '@testing-library/react-native';

import { saveCompletedSession } from '@/test/builders/saveCompletedSession';
import { pressButton } from '@/test/support/actions';
import { createOnboardedDevice, renderApp } from '@/test/support/renderApp';

async function renderHomeWithScores(scores: number[]) {
  const { person, repository, services } = await createOnboardedDevice();
  for (const score of scores) {
    await saveCompletedSession(repository, { personId: person.id, score, completedAt: '2026-12-13T09:00:00.000Z' });
  }
  await renderApp(services);
}

it('invites a person without sessions to set a baseline', async () => {
  await renderHomeWithScores([]);

  expect(screen.getByText('No tests yet — take your first package to set a baseline.')).toBeOnTheScreen();
});

it('counts the first session as 1 of 3 toward the baseline', async () => {
  await renderHomeWithScores([70]);

  expect(screen.getByText(/1 of 3/)).toBeOnTheScreen();
});

it('shows the days since the last session', async () => {
  await renderHomeWithScores([70]);

  expect(screen.getByText('Last test 28 days ago.')).toBeOnTheScreen();
});

it('acceptance check 4: shows Attention for 60 after 70, 72 and 74', async () => {
  await renderHomeWithScores([70, 72, 74, 60]);

  expect(screen.getByRole('button', { name: 'Latest score 60, Attention. See results' })).toBeOnTheScreen();
});

it('acceptance check 5: shows Stable for 71 after 70, 72 and 74', async () => {
  await renderHomeWithScores([70, 72, 74, 71]);

  expect(screen.getByRole('button', { name: 'Latest score 71, Stable. See results' })).toBeOnTheScreen();
});

it('shows Improving for 81 after 70, 72 and 74', async () => {
  await renderHomeWithScores([70, 72, 74, 81]);

  expect(screen.getByRole('button', { name: 'Latest score 81, Improving. See results' })).toBeOnTheScreen();
});

it('says with Attention that sudden confusion needs urgent help', async () => {
  await renderHomeWithScores([70, 72, 74, 60]);

  expect(screen.getByText(/Sudden confusion needs urgent medical help/)).toBeOnTheScreen();
});

it('gives the reason for a dip in one domain in raw units', async () => {
  const { person, repository, services } = await createOnboardedDevice();
  for (const orientation of [100, 100, 100, 80]) {
    await saveCompletedSession(repository, { personId: person.id, domainScores: { orientation } });
  }

  await renderApp(services);

  expect(
    screen.getByText(/Orientation: one answer fewer than your usual\. A single dip is common\./),
  ).toBeOnTheScreen();
});

it('shows a lasting change after three low months', async () => {
  const { person, repository, services } = await createOnboardedDevice();
  for (const [monthIndex, score] of [80, 80, 80, 70, 70, 70].entries()) {
    const completedAt = new Date(Date.UTC(2026, monthIndex, 15)).toISOString();
    await saveCompletedSession(repository, { personId: person.id, score, completedAt });
  }

  await renderApp(services);

  expect(screen.getByText('A lasting change, worth discussing with a doctor')).toBeOnTheScreen();
});

describe('with a lasting change', () => {
  beforeEach(async () => {
    const { person, repository, services } = await createOnboardedDevice();
    for (const [monthIndex, score] of [80, 80, 80, 60, 60, 60].entries()) {
      const completedAt = new Date(Date.UTC(2026, monthIndex, 15)).toISOString();
      await saveCompletedSession(repository, { personId: person.id, score, completedAt });
    }
    await renderApp(services);
  });

  it('omits the next step of the latest status', () => {
    expect(screen.getByText(/Sudden confusion/)).not.toHaveTextContent(/If this continues/);
  });

  it('names the change in the caption of the History chart', async () => {
    await pressButton(/^History/);

    expect(screen.getByText('A lasting change')).toBeOnTheScreen();
  });
});

it('shows an error, not an empty history, when a read fails', async () => {
  const { repository, services } = await createOnboardedDevice();
  jest.spyOn(repository, 'getLatestCompletedSession').mockRejectedValueOnce(new Error('read failed'));

  await renderApp(services);

  expect(screen.getByRole('heading', { name: 'This could not be opened' })).toBeOnTheScreen();
});
