import type { HistoryRange } from '@/lib/history/historyRange';
import { buildPerson, buildScreening, DEFAULT_TIMESTAMP } from '@/test/builders/records';
import { saveCompletedSession } from '@/test/builders/saveCompletedSession';
import { saveLongestReport } from '@/test/builders/saveLongestReport';
import { createInMemoryRepository } from '@/test/fakes/inMemoryRepository';
import type { Repository } from '@/types/repository';

import { loadReportData, restrictToRange } from './reportData';
import { buildReportHtml } from './reportHtml';

const person = buildPerson();
const personId = person.id;
let repository: Repository;

beforeEach(async () => {
  repository = createInMemoryRepository();
  await repository.createPerson(person);
});

async function renderHtml(range: HistoryRange = 'all'): Promise<string> {
  const data = await loadReportData(repository, personId, Date.parse(DEFAULT_TIMESTAMP));
  return buildReportHtml(person, restrictToRange(data, range));
}

async function renderText(range?: HistoryRange): Promise<string> {
  return (await renderHtml(range)).replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

it.each([
  ['the person', 'Margaret Born 1958'],
  ['the period', 'Whole history: 13 tests 10 Apr 2026 to 10 Jan 2027'],
  ['a lasting change', 'From April 2026 to December 2026, scores fell steadily: memory by about 12 points a year.'],
  ['raw and scaled scores', 'Reaction Time 3000 ms, 12 early taps 0'],
  ['assistance', '13 of 13 tests taken with help'],
  ['the context', 'Slept badly, Unwell, New medicine, No glasses, Distracted · “A long night”'],
  ['both screenings', 'Self 10 Jan 2027 Observer 10 Jan 2027'],
  ['the risk factors', 'Index High, 18 points 10 Jan 2027 Age 75 or over +4'],
  ['the warning', 'are not clinically validated'],
  ['the origin of the thresholds', 'come from simulation, not from a clinical study'],
])('holds %s', async (_section, expected) => {
  await saveLongestReport(repository, personId, 'A long night');

  expect(await renderText()).toContain(expected);
});

it('leaves out sessions before the period', async () => {
  await saveCompletedSession(repository, { personId, completedAt: '2025-11-10T12:00:00.000Z' });
  await saveCompletedSession(repository, { personId, completedAt: '2026-11-10T12:00:00.000Z' });

  expect(await renderText('twelve_months')).not.toContain('2025');
});

it('keeps the baseline of sessions before the period', async () => {
  for (const score of [70, 72, 74]) {
    await saveCompletedSession(repository, { personId, score, completedAt: '2024-01-10T12:00:00.000Z' });
  }
  await saveCompletedSession(repository, { personId });

  expect(await renderText('six_months')).toContain('Baseline 72');
});

it('reports a screening when there is no session', async () => {
  await repository.saveScreening(buildScreening({ personId }));

  expect(await renderText()).toMatch(/No test was completed in this period\..*Answered “yes” 0 of 11/);
});

it('holds nothing of another person', async () => {
  const otherPerson = buildPerson({ name: 'Joseph' });
  await repository.createPerson(otherPerson);
  await saveLongestReport(repository, otherPerson.id, 'A long night');

  expect(await renderText()).toMatch(/0 tests.*No screening has been taken\..*No risk profile has been saved\./);
});

it('refers to no external resource', async () => {
  await saveLongestReport(repository, personId, '');

  expect(await renderHtml()).not.toMatch(/https?:|url\(|src=|href=/);
});
