import * as fc from 'fast-check';

import { computeBmi, EMPTY_BMI_FORM, getBmiCategory, parseBmiForm, type BmiFormValues } from './bmi';

function parseFields(values: Partial<BmiFormValues>) {
  return parseBmiForm({ ...EMPTY_BMI_FORM, ...values });
}

describe('parseBmiForm', () => {
  it.each(['175', '1.75', '1,75', ' １７５ '])('reads the height %j as 1.75 m', (height) => {
    expect(parseFields({ height, kilograms: '80' })).toEqual({ values: 26.1 });
  });

  it.each(['0,99', '2.51', '17,5', '99', '251', ''])('rejects the height %j', (height) => {
    expect(parseFields({ height, kilograms: '80' })).toEqual({
      errors: { height: 'Enter a height from 100 to 250 cm, or from 1 to 2.5 m.' },
    });
  });

  it.each(['24.9', '351'])('rejects %s kg', (kilograms) => {
    expect(parseFields({ height: '175', kilograms })).toEqual({
      errors: { kilograms: 'Enter a weight from 25 to 350 kg.' },
    });
  });

  it.each([
    { stones: '12', pounds: '8' },
    { stones: '', pounds: '176' },
  ])('reads 5 ft 9 in and %j', (weight) => {
    expect(parseFields({ units: 'imperial', feet: '5', inches: '9', ...weight })).toEqual({ values: 26 });
  });

  it('reads blank inches and pounds as 0', () => {
    expect(parseFields({ units: 'imperial', feet: '6', stones: '14' })).toEqual({ values: 26.6 });
  });

  it('rejects 5.10 feet, which usually means 5 ft 10 in', () => {
    expect(parseFields({ units: 'imperial', feet: '5.10', pounds: '176' })).toEqual({
      errors: { feet: 'Use a whole number. Enter 3 to 8 feet.' },
    });
  });

  it('rejects 12.10 stones, which usually means 12 st 10 lb', () => {
    expect(parseFields({ units: 'imperial', feet: '6', stones: '12.10' })).toEqual({
      errors: { stones: 'Use a whole number. Enter 4 to 55 stones.' },
    });
  });

  it('rejects a whole weight in pounds beside stones', () => {
    expect(parseFields({ units: 'imperial', feet: '6', stones: '12', pounds: '176' })).toEqual({
      errors: { pounds: 'Enter 0 to 13.9 pounds.' },
    });
  });

  it('ignores the fields of the other units', () => {
    expect(parseFields({ units: 'imperial', height: 'tall' })).toEqual({ values: null });
  });

  it('gives one BMI for a height in metres and in centimetres', () => {
    const property = fc.property(fc.integer({ min: 100, max: 250 }), (centimetres) => {
      const inMetres = parseFields({ height: (centimetres / 100).toFixed(2), kilograms: '80' });

      expect(inMetres).toEqual(parseFields({ height: String(centimetres), kilograms: '80' }));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('getBmiCategory', () => {
  it.each([
    [18.4, 'under'],
    [18.5, 'normal'],
    [24.9, 'normal'],
    [25, 'over'],
    [29.9, 'over'],
    [30, 'obese'],
  ])('maps %d to %s', (bmi, expectedCategory) => {
    expect(getBmiCategory(bmi)).toBe(expectedCategory);
  });

  it('agrees with a BMI of 29.96 that is shown as 30.0', () => {
    expect(getBmiCategory(computeBmi(119.84, 2))).toBe('obese');
  });
});
