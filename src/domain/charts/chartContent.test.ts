import fc from 'fast-check';
import { catalog, createTestMarker, getMarker } from '../../../test/support/markers';
import {
  CHART_ORDERS,
  createBlankChart,
  getDefaultPaperSize,
  listChartInks,
  listChartScopes,
  paginateInks,
} from './chartContent';

const SKETCH_BLUE = getMarker('copic-sketch:B24');
const SKETCH_RED = getMarker('copic-sketch:R29');
const CIAO_BLUE = getMarker('copic-ciao:B24');

function listScopeNames(markers) {
  return listChartScopes(markers).map(({ name }) => name);
}

test('lists an ink that is owned in two series once', () => {
  expect(listChartInks([SKETCH_BLUE, CIAO_BLUE])).toEqual([SKETCH_BLUE]);
});

test('leaves blenders out', () => {
  expect(listChartInks([getMarker('copic-sketch:0')])).toEqual([]);
});

test('offers only the brand when one of its series is owned', () => {
  expect(listScopeNames([SKETCH_BLUE, SKETCH_RED])).toEqual(['Copic']);
});

test('offers each series when several of a brand are owned', () => {
  expect(listScopeNames([SKETCH_BLUE, CIAO_BLUE])).toEqual(['Copic', 'Copic Sketch', 'Copic Ciao']);
});

test('offers the brand of a custom marker', () => {
  expect(listScopeNames([createTestMarker('#E04F5F')])).toEqual(['Test']);
});

test('puts every ink on exactly one page', () => {
  fc.assert(
    fc.property(fc.nat(250), fc.constantFrom(...CHART_ORDERS), (inkCount, order) => {
      const inks = catalog.inks.slice(0, inkCount);

      const paginatedIds = paginateInks(inks, order).flatMap(page => page.map(({ id }) => id));

      expect(paginatedIds.sort()).toEqual(inks.map(({ id }) => id).sort());
    }),
  );
});

describe('chart numbers', () => {
  const printedChart = { ...createBlankChart([[SKETCH_BLUE]], 'a4', []), chartNumber: 3 };

  test('keeps the number of a reprint', () => {
    expect(createBlankChart([[SKETCH_BLUE]], 'a4', [printedChart]).chartNumber).toBe(3);
  });

  test('gives other markers the next number', () => {
    expect(createBlankChart([[SKETCH_RED]], 'a4', [printedChart]).chartNumber).toBe(4);
  });

  test('gives another paper size the next number', () => {
    expect(createBlankChart([[SKETCH_BLUE]], 'letter', [printedChart]).chartNumber).toBe(4);
  });
});

test.each([
  ['en-US', 'letter'],
  ['fr-CA', 'letter'],
  ['en-GB', 'a4'],
  ['de', 'a4'],
])('defaults %s to %s paper', (languageTag, expected) => {
  expect(getDefaultPaperSize(languageTag)).toBe(expected);
});
