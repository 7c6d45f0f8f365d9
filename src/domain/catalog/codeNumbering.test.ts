import { catalog, getMarker } from '../../../test/support/markers';
import { detectCodeNumbering, isCollidingCode, resolveCode } from './codeNumbering';

const OHUHU = { catalog, brandId: 'ohuhu' };
const HONOLULU = { ...OHUHU, seriesId: 'ohuhu-honolulu' };
const CURRENT_R22 = getMarker('ohuhu-honolulu:R22');
const OLD_R22 = getMarker('ohuhu-honolulu:RV17');

describe('detectCodeNumbering', () => {
  test('returns old when one code exists in the old numbering only', () => {
    expect(detectCodeNumbering(OHUHU, ['R22', 'PB3'])).toBe('old');
  });

  test('returns current for colliding and unknown codes', () => {
    expect(detectCodeNumbering(OHUHU, ['R22', 'ZZ99'])).toBe('current');
  });

  test('ignores the current codes of other series when seriesId is set', () => {
    expect(detectCodeNumbering(HONOLULU, ['R19'])).toBe('old');
  });
});

describe('resolveCode', () => {
  test.each([
    ['current', CURRENT_R22],
    ['old', OLD_R22],
  ])('reads a colliding code in the %s numbering', (numbering, expected) => {
    expect(resolveCode(HONOLULU, 'R22', numbering)).toEqual([expected]);
  });

  test('reads a code that exists in one numbering in that numbering', () => {
    expect(resolveCode(HONOLULU, 'RV17', 'old')).toEqual([OLD_R22]);
  });

  test('reads a colliding code as current beside the current name', () => {
    const name = CURRENT_R22.name.toUpperCase();

    expect(resolveCode(HONOLULU, 'R22', 'old', name)).toEqual([CURRENT_R22]);
  });

  test('reads a colliding code as old beside any other name', () => {
    expect(resolveCode(HONOLULU, 'R22', 'current', 'Another Name')).toEqual([OLD_R22]);
  });

  test('ignores a blank name', () => {
    expect(resolveCode(HONOLULU, 'R22', 'current', ' ')).toEqual([CURRENT_R22]);
  });

  test('returns no marker for a code of another brand', () => {
    expect(resolveCode(OHUHU, 'E0000', 'current')).toEqual([]);
  });
});

test.each([
  ['R22', true],
  ['RV17', false],
  ['PB3', false],
])('isCollidingCode of %s is %s', (code, expected) => {
  expect(isCollidingCode(OHUHU, code)).toBe(expected);
});
