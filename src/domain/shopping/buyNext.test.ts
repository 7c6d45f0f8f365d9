import fc from 'fast-check';
import { catalog, createTestMarker, getMarker } from '../../../test/support/markers';
import { runSteps } from '../../../test/support/steps';
import { calculateDeltaE } from '../color/deltaE';
import { hasColor } from '../entities/marker';
import { suggestPurchases } from './buyNext';

function listSuggestions(rangeInks, usableMarkers) {
  return runSteps(suggestPurchases(rangeInks, usableMarkers));
}

function sumNearestDeltaEs(rangeInks, markers) {
  return rangeInks
    .map(ink => Math.min(...markers.map(marker => calculateDeltaE(ink.lab, marker.lab))))
    .reduce((sum, deltaE) => sum + deltaE);
}

function createInksArbitrary(minLength, maxLength) {
  return fc.uniqueArray(fc.constantFrom(...catalog.inks.filter(hasColor)), {
    minLength,
    maxLength,
  });
}

const red = createTestMarker('#D02030');
const blues = ['#2050A0', '#3068C0', '#4080E0'].map(hex => createTestMarker(hex));

test('makes each pick reach the lowest sum that an exhaustive search finds', () => {
  fc.assert(
    fc.property(
      createInksArbitrary(15, 25),
      createInksArbitrary(1, 8),
      (rangeInks, usableMarkers) => {
        const markers = [...usableMarkers];
        for (const { marker } of listSuggestions(rangeInks, usableMarkers)) {
          const sums = rangeInks.map(ink => sumNearestDeltaEs(rangeInks, [...markers, ink]));
          markers.push(marker);
          expect(sumNearestDeltaEs(rangeInks, markers)).toBeCloseTo(Math.min(...sums), 6);
        }
      },
    ),
    { numRuns: 20 },
  );
});

test('counts the other inks that a pick brings closer', () => {
  const [firstSuggestion] = listSuggestions([red, ...blues], [red]);

  expect(firstSuggestion).toMatchObject({ marker: blues[1], improvedInkCount: 2 });
});

test('stops when every ink of the range is usable or picked', () => {
  expect(listSuggestions([red, ...blues], [red])).toHaveLength(blues.length);
});

test('never suggests a blender', () => {
  expect(listSuggestions([getMarker('copic-sketch:0')], [red])).toEqual([]);
});

test('suggests nothing without usable markers', () => {
  expect(listSuggestions(blues, [])).toEqual([]);
});
