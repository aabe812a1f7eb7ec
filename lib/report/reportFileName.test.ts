import { buildReportFileName } from './reportFileName';

const NOW_EPOCH_MS = new Date(2027, 0, 10, 23, 30).getTime();

it.each([
  ['Margaret', 'Fivefold-report-Margaret-2027-01-10.pdf'],
  ['Zoë O’Neill', 'Fivefold-report-Zoe-O-Neill-2027-01-10.pdf'],
  ['../Mum/Dad?', 'Fivefold-report-Mum-Dad-2027-01-10.pdf'],
  ['李', 'Fivefold-report-2027-01-10.pdf'],
])('names the report of "%s" %s', (personName, expected) => {
  expect(buildReportFileName(personName, NOW_EPOCH_MS)).toBe(expected);
});
