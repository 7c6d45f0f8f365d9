import { catalog } from '../../../test/support/markers';
import { parseSeriesLabel } from './seriesLabel';

test.each([
  ['Promarker', 'winsornewton-promarker'],
  ['Winsor and Newton Promarker Brush', 'winsornewton-brush'],
  ['Copic Copic Sketch markers', 'copic-sketch'],
  ['Ohuhu Honolulu 120', 'ohuhu-honolulu'],
  ['Spectrum Noir Illustrator', 'spectrumnoir-classique'],
  ['Artist’s Loft Dual-Tip', 'artistsloft-dualtip'],
])('reads %j as the series %s', (label, expectedSeriesId) => {
  expect(parseSeriesLabel(catalog, label).seriesId).toBe(expectedSeriesId);
});

test.each(['', 'Sketch', 'Touch Five', 'Copic or Ohuhu'])('finds no brand in %j', label => {
  expect(parseSeriesLabel(catalog, label)).toBeUndefined();
});

test.each(['Copics', 'My Copic collection'])('reads %j as a brand without a series', label => {
  expect(parseSeriesLabel(catalog, label)).toMatchObject({
    brand: { id: 'copic' },
    hasUnknownSeries: false,
  });
});

test('reads every brand id as its brand', () => {
  const brands = catalog.brands.map(({ id }) => parseSeriesLabel(catalog, id).brand);

  expect(brands).toEqual(catalog.brands);
});
