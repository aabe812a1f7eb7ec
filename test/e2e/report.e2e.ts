import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { MAX_NOTE_LENGTH } from '@/constants/sessionContext';
import { loadReportData } from '@/lib/report/reportData';
import { buildReportHtml } from '@/lib/report/reportHtml';
import { expect, pressButton, test } from '@/test/browser/fixtures';
import { buildPerson, DEFAULT_TIMESTAMP } from '@/test/builders/records';
import { saveLongestReport } from '@/test/builders/saveLongestReport';
import { createInMemoryRepository } from '@/test/fakes/inMemoryRepository';

const PAPER_FORMATS = ['A4', 'Letter'];
const MARKUP_TEXT = '<b>é & 李</b>';
/** The margin of safety for a phone's fonts and print scale. */
const ENLARGED_SCALE = 1.1;

async function countPdfPages(page: Page, format: string, scale: number): Promise<number> {
  const path = test.info().outputPath(`${format}-${scale}.pdf`);
  const pdf = await page.pdf({ format, scale, path });
  return pdf.toString('latin1').match(/\/Type\s*\/Page\b/g)?.length ?? 0;
}

/** The preview's printer delivers the HTML as a download. */
async function openSharedReport(page: Page): Promise<Page> {
  await pressButton(page, /^Report for your doctor, /);
  await page.getByRole('radio', { name: 'All' }).click();
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share the PDF');
  const reportPage = await page.context().newPage();
  await reportPage.setContent(await readFile(await (await download).path(), 'utf8'));
  return reportPage;
}

async function openLongestReport(page: Page, name: string, note: string): Promise<void> {
  const repository = createInMemoryRepository();
  const person = buildPerson({ name });
  await repository.createPerson(person);
  await saveLongestReport(repository, person.id, note);
  await page.setContent(
    buildReportHtml(person, await loadReportData(repository, person.id, Date.parse(DEFAULT_TIMESTAMP))),
  );
}

for (const scenario of ['one-session', 'steady-year', 'slow-decline', '1200-sessions']) {
  test(`the report of ${scenario} has at most 2 pages on A4 and Letter`, async ({ page, openScenario }) => {
    await openScenario(scenario);
    const reportPage = await openSharedReport(page);

    for (const format of PAPER_FORMATS) {
      expect([1, 2], format).toContain(await countPdfPages(reportPage, format, 1));
    }
  });
}

for (const character of ['W', '李']) {
  test(`the longest report, with text of "${character}", has 2 pages even when enlarged`, async ({ page }) => {
    await openLongestReport(page, character.repeat(30), character.repeat(MAX_NOTE_LENGTH));

    for (const format of PAPER_FORMATS) {
      expect(await countPdfPages(page, format, 1), format).toBe(2);
      expect(await countPdfPages(page, format, ENLARGED_SCALE), `enlarged ${format}`).toBe(2);
    }
  });
}

test('a name with markup prints as typed', async ({ page, openScenario }) => {
  await openScenario('one-session', { name: MARKUP_TEXT });
  const reportPage = await openSharedReport(page);

  await expect(reportPage.getByRole('heading', { level: 1 })).toHaveText(MARKUP_TEXT);
});

test('a note with markup prints as typed', async ({ page }) => {
  await openLongestReport(page, 'Margaret', MARKUP_TEXT);

  await expect(page.getByText(`“${MARKUP_TEXT}”`, { exact: true })).toHaveCount(4);
});
