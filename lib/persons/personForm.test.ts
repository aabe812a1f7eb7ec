import { buildPerson } from '@/test/builders/records';

import { isBelowIntendedAge, parseBirthYear } from './age';
import { getPersonFormValues, parsePersonForm } from './personForm';

const NOW_EPOCH_MS = Date.UTC(2027, 0, 10);

describe('parseBirthYear', () => {
  it.each([1917, 2009])('accepts %i in 2027', (year) => {
    expect(parseBirthYear(String(year), NOW_EPOCH_MS)).toEqual({ value: year });
  });

  it.each(['1916', '2010', '58', ''])('rejects %j with the allowed years and ages', (text) => {
    expect(parseBirthYear(text, NOW_EPOCH_MS)).toEqual({
      error: 'Enter a four-digit year from 1917 to 2009, for an age of 18 to 110.',
    });
  });
});

describe('isBelowIntendedAge', () => {
  it.each([
    ['1983', true],
    ['1982', false],
    ['2020', false],
  ])('is for %s in 2027 %s', (text, expectedResult) => {
    expect(isBelowIntendedAge(text, NOW_EPOCH_MS)).toBe(expectedResult);
  });
});

describe('parsePersonForm', () => {
  const otherPerson = buildPerson({ name: 'Maria', birthYear: 1958 });
  const values = { ...getPersonFormValues(), name: 'maria' };

  it('accepts a namesake with another birth year', () => {
    expect(parsePersonForm({ ...values, birthYear: '1936' }, [otherPerson], NOW_EPOCH_MS)).toEqual({
      values: { name: 'maria', birthYear: 1936, dominantHand: 'right', recallMode: 'grid' },
    });
  });

  it('rejects a namesake with the same birth year', () => {
    expect(parsePersonForm({ ...values, birthYear: '1958' }, [otherPerson], NOW_EPOCH_MS)).toEqual({
      errors: { name: expect.stringContaining('already here') },
    });
  });
});
