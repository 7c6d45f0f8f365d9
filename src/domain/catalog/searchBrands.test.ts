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
