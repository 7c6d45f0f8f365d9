import { catalog } from '../../../test/support/markers';
import { getInksByBrandId } from './brandInks';
import { createEffectiveCatalog } from './effectiveCatalog';
import { searchMarkers } from './searchMarkers';

function searchInkIds(query, brandId) {
  const candidates = brandId ? getInksByBrandId(catalog).get(brandId) : catalog.inks;
  return searchMarkers({ catalog, candidates, familiesByWord: new Map() }, query).map(
    ({ marker }) => marker.inkId,
  );
}

test.each(['C-5', 'c5', ' c 5 ', 'Ｃ５', 'C–5'])('finds a code typed as %j', query => {
  expect(searchInkIds(query, 'copic')[0]).toBe('copic:C-5');
});

test('ranks a current code before the same old code', () => {
  expect(searchInkIds('R22', 'ohuhu').slice(0, 2)).toEqual(['ohuhu:R22', 'ohuhu:RV17']);
});

test('ranks an exact code before longer ones', () => {
  expect(searchInkIds('E00', 'copic')).toEqual(['copic:E00', 'copic:E0000', 'copic:E000']);
});

test('ignores accents in a name', () => {
  expect(searchInkIds('pále thistle')).toContain('copic:BV0000');
});

test('treats grey and gray as the same word', () => {
  expect(searchInkIds('warm grey', 'copic')).toContain('copic:W-3');
});

test('narrows a code by a brand name', () => {
  expect(searchInkIds('copic b24')).toEqual(['copic:B24']);
});

test.each([
  ['a series name', 'copic ciao b24', 'copic:B24'],
  ['a spaced code after a brand', 'copic yr 02', 'copic:YR02'],
  ['a typographic apostrophe', 'robin’s egg', 'copic:B02'],
  ['a grey level without "No."', 'warm gray 5', 'copic:W-5'],
  ['a British spelling', 'colourless', 'copic:0'],
])('finds a marker by a query with %s', (_, query, expectedInkId) => {
  expect(searchInkIds(query, 'copic')).toEqual([expectedInkId]);
});

test.each([
  ['Ö1', 'ö1'],
  ['#12', '12'],
])('finds the custom code %j by the query %j', (code, query) => {
  const customMarker = { id: 'custom:a', brandName: 'Acme', code, name: '', hex: '#336699' };
  const customCatalog = createEffectiveCatalog(catalog, [customMarker], []);
  const scope = {
    catalog: customCatalog,
    candidates: customCatalog.inks.slice(-1),
    familiesByWord: new Map(),
  };

  expect(searchMarkers(scope, query)).toMatchObject([{ marker: { id: 'custom:a' } }]);
});

test('ignores a space in a hex value', () => {
  expect(searchInkIds('# 3A7BD5')).toEqual(searchInkIds('#3A7BD5'));
});

test('returns nothing for an incomplete hex value', () => {
  expect(searchInkIds('#3A7B')).toEqual([]);
});

test('returns nothing for punctuation alone', () => {
  expect(searchInkIds(' - ')).toEqual([]);
});
