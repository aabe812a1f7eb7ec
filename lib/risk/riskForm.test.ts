import * as fc from 'fast-check';

import { buildPerson, buildRiskProfile } from '@/test/builders/records';
import { openTestDatabase } from '@/test/database/testDatabase';

import { ACTIVITY_DAYS_RANGE, getRiskFormValues, parseRiskForm, SLEEP_HOURS_RANGE } from './riskForm';
import { createRiskProfile } from './riskProfile';

const NOW_EPOCH_MS = Date.UTC(2027, 0, 10);
const VALID_VALUES = getRiskFormValues(buildRiskProfile());

describe('parseRiskForm', () => {
  it('requires education and family history in a first profile', () => {
    expect(parseRiskForm(getRiskFormValues())).toEqual({
      errors: {
        educationYears: 'Enter a number of years from 0 to 30.',
        familyHistory: 'Choose None, One, or Two or more.',
      },
    });
  });

  it.each([0, 30])('accepts %i years of education', (years) => {
    const result = parseRiskForm({ ...VALID_VALUES, educationYears: String(years) });

    expect(result).toMatchObject({ values: { educationYears: years } });
  });

  it.each(['-1', '31', '12,5'])('rejects %s years of education', (educationYears) => {
    expect(parseRiskForm({ ...VALID_VALUES, educationYears })).toEqual({
      errors: { educationYears: expect.stringContaining('from 0 to 30') },
    });
  });

  it('rejects a half-filled BMI calculator', () => {
    expect(parseRiskForm({ ...VALID_VALUES, height: '175' })).toEqual({
      errors: { kilograms: 'Enter a weight from 25 to 350 kg.' },
    });
  });

  it("accepts only answers that the database's constraints accept and return unchanged", async () => {
    const { repository } = await openTestDatabase();
    const person = buildPerson();
    await repository.createPerson(person);
    const valuesArbitrary = fc.record({
      educationYears: fc.integer({ min: -4, max: 64 }).map((halfYears) => String(halfYears / 2)),
      activityDays: fc.integer(ACTIVITY_DAYS_RANGE),
      sleepHours: fc.nat(SLEEP_HOURS_RANGE.max / SLEEP_HOURS_RANGE.step).map((steps) => steps * SLEEP_HOURS_RANGE.step),
    });
    let profileCount = 0;

    const property = fc.asyncProperty(valuesArbitrary, async (values) => {
      const result = parseRiskForm({ ...VALID_VALUES, ...values, height: '175', kilograms: '80' });
      fc.pre('values' in result);
      const profile = createRiskProfile(`profile-${profileCount++}`, person, result.values, NOW_EPOCH_MS);

      await repository.saveRiskProfile(profile);

      expect(await repository.listLatestRiskProfiles(person.id, 1)).toEqual([profile]);
    });
    await fc.assert(property, { seed: 1 });
  });
});
