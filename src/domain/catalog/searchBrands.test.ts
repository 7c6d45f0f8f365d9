import { catalog } from '../../../test/support/markers';
import { searchBrands } from './searchBrands';

test('finds a brand by a series name', () => {
  expect(searchBrands(catalog, 'oahu')).toMatchObject([
    { brand: { id: 'ohuhu' }, series: { id: 'ohuhu-oahu' } },
  ]);
});

test('ignores punctuation in a brand name', () => {
  expect(searchBrands(catalog, 'graphit')).toMatchObject([{ brand: { id: 'graphit' } }]);
});

test.each([
  ['Winsor and Newton', 'winsornewton'],
  ['copics', 'copic'],
  ['ohuhu markers', 'ohuhu'],
  ['spectrumnoir', 'spectrumnoir'],
])('finds the brand written as %j', (query, expectedBrandId) => {
  expect(searchBrands(catalog, query)).toMatchObject([{ brand: { id: expectedBrandId } }]);
});
