import * as fc from 'fast-check';

import { parseNumber, parseNumberField } from './numbers';

const RULE = { min: 0, max: 30, isInteger: true, rangeText: '0 to 30' };
const NUMBERING_SYSTEMS = ['latn', 'arab', 'arabext', 'deva', 'beng', 'thai', 'mymr', 'fullwide', 'mathmono', 'adlm'];

describe('parseNumber', () => {
  it.each([
    [' 1958\u00A0', 1958],
    ['\u3000１９５８', 1958],
    ['\u200F١٩٥٨', 1958],
    ['1,75', 1.75],
    ['１．７５', 1.75],
    ['１。７５', 1.75],
    ['۱٫۷۵', 1.75],
    ['12.', 12],
    [',5', 0.5],
    ['007', 7],
    ['-0', 0],
  ])('reads %j as %d', (text, expectedValue) => {
    expect(parseNumber(text)).toBe(expectedValue);
  });

  it.each(['', '.', 'ten', '19 58', '1e3', '0x10', 'Infinity', '1,000.5', '1²', '7½', '70kg'])('rejects %j', (text) => {
    expect(parseNumber(text)).toBeNull();
  });

  it('reads what Intl writes in any numbering system', () => {
    const property = fc.property(fc.nat(99_999), fc.constantFrom(...NUMBERING_SYSTEMS), (hundredths, system) => {
      const format = new Intl.NumberFormat(`de-u-nu-${system}`, { useGrouping: false });

      expect(parseNumber(format.format(hundredths / 100))).toBe(hundredths / 100);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('parseNumberField', () => {
  it.each([
    ['0', { value: 0 }],
    ['30', { value: 30 }],
    ['-1', { error: 'Enter 0 to 30.' }],
    ['31', { error: 'Enter 0 to 30.' }],
    [' ', { error: 'Enter 0 to 30.' }],
    ['12,5', { error: 'Use a whole number. Enter 0 to 30.' }],
    ['twelve', { error: 'Use digits only. Enter 0 to 30.' }],
  ])('maps %j to %j', (text, expectedResult) => {
    expect(parseNumberField(text, RULE)).toEqual(expectedResult);
  });

  it('returns blankValue for a blank optional field', () => {
    expect(parseNumberField(' ', { ...RULE, blankValue: 0 })).toEqual({ value: 0 });
  });
});
