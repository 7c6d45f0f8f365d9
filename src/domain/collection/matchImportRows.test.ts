import { catalog } from '../../../test/support/markers';
import { createEffectiveCatalog } from '../catalog/effectiveCatalog';
import { matchImportRows } from './matchImportRows';

const EMPTY_ROW = { brand: '', series: '', code: '', name: '', hex: '', isOwned: true };

function matchRows(partialRows, options = {}, effectiveCatalog = catalog) {
  const rows = partialRows.map((row, rowIndex) => ({
    ...EMPTY_ROW,
    lineNumber: rowIndex + 1,
    ...row,
  }));
  return matchImportRows(effectiveCatalog, rows, options);
}

function getFirstMarkerId({ entries }) {
  return entries[0].markerId;
}

describe('a row without a series', () => {
  const ROW = { brand: 'Copic', code: 'E00' };

  test('takes the first series and reports that choice', () => {
    expect(matchRows([ROW]).assumedSeriesIds).toEqual(['copic-sketch']);
  });

  test('takes the most preferred series that has its code', () => {
    const result = matchRows([ROW], { preferredSeriesIds: ['copic-wide', 'copic-ciao'] });

    expect(getFirstMarkerId(result)).toBe('copic-ciao:E00');
  });
});

describe('a row without a brand', () => {
  test('is rejected even when only one brand has its code', () => {
    expect(matchRows([{ code: 'E0000' }]).rejectedRows).toMatchObject([{ cause: 'missingBrand' }]);
  });

  test('takes the chosen brand', () => {
    const result = matchRows([{ series: 'Classic', code: 'E00' }], { brandId: 'copic' });

    expect(getFirstMarkerId(result)).toBe('copic-classic:E00');
  });
});

test('restores leading zeros', () => {
  expect(getFirstMarkerId(matchRows([{ brand: 'Blick', code: '7' }]))).toBe('blick-brush:007');
});

describe('an Ohuhu code that exists in both numberings', () => {
  const R22 = { brand: 'Ohuhu', series: 'Honolulu', code: 'R22' };
  const OLD_ONLY_ROW = { ...R22, code: 'R1' };

  test.each([
    ['is current by default', [R22], {}, 'R22'],
    ['is old beside an old-only code', [R22, OLD_ONLY_ROW], {}, 'RV17'],
    ['follows the numbering option', [R22, OLD_ONLY_ROW], { numbering: 'current' }, 'R22'],
    ['follows its name', [{ ...R22, name: 'Ballet Pink' }, OLD_ONLY_ROW], {}, 'R22'],
    ['ignores an alias of another brand', [R22, { brand: 'Copic', code: 'FV2' }], {}, 'R22'],
  ])('%s', (_, rows, options, expectedCode) => {
    expect(getFirstMarkerId(matchRows(rows, options))).toBe(`ohuhu-honolulu:${expectedCode}`);
  });
});

describe('two rows for one marker', () => {
  const ROW = { brand: 'Copic Ciao', code: 'E00', inkLevel: 'low' };

  test('are merged when they complement each other', () => {
    expect(matchRows([ROW, { ...ROW, refillNote: 'Soon' }]).entries).toEqual([
      { markerId: 'copic-ciao:E00', inkLevel: 'low', refillNote: 'Soon' },
    ]);
  });

  test('report the later row when they conflict', () => {
    expect(matchRows([ROW, { ...ROW, inkLevel: 'dry' }])).toMatchObject({
      entries: [{ inkLevel: 'low' }],
      rejectedRows: [{ lineNumber: 2, cause: 'conflictingDuplicate' }],
    });
  });
});

describe('custom markers', () => {
  const ROW = { brand: 'Acme', code: 'A1', hex: '#112233' };
  const OPTIONS = { customLineNumbers: new Set([1]) };

  test('are created only for the chosen lines', () => {
    expect(matchRows([ROW, { ...ROW, code: 'A2' }], OPTIONS).newCustomMarkers).toMatchObject([
      { code: 'A1' },
    ]);
  });

  test('match by brand and code without the custom series', () => {
    const customMarker = {
      id: 'custom:a',
      brandName: 'ACME',
      code: 'a-1',
      name: '',
      hex: '#000000',
    };
    const result = matchRows([ROW], {}, createEffectiveCatalog(catalog, [customMarker], []));

    expect(getFirstMarkerId(result)).toBe('custom:a');
  });

  test('take the series into the brand name when a bundled marker has their code', () => {
    const row = { ...ROW, brand: 'Copic', series: 'Multiliner', code: 'E00' };

    expect(matchRows([row], OPTIONS).newCustomMarkers).toMatchObject([
      { brandName: 'Copic Multiliner' },
    ]);
  });
});
