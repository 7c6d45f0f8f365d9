import fc from 'fast-check';
import { createTestMarker } from '../../../test/support/markers';
import { paletteContextArbitrary } from '../../../test/support/palettes';
import { getScenes } from '../../data/content/scenes';
import { convertHexToLab } from '../color/lab';
import { solveAssignment } from '../matching/assignment';
import { calculateSnapCost, snapTargets } from './snapTargets';

function snapHexes(targetHexes: string[], markerHexes: string[]) {
  const markers = markerHexes.map(hex => createTestMarker(hex));
  return snapTargets(targetHexes.map(convertHexToLab), markers).map(match => match?.marker.hex);
}

test('gives a contested marker to the target that needs it more', () => {
  expect(snapHexes(['#808080', '#707070'], ['#7A7A7A', '#909090'])).toEqual(['#909090', '#7A7A7A']);
});

test('prefers a marker of the same hue to a nearer grey', () => {
  expect(snapHexes(['#6F8F70'], ['#858885', '#0B4D12'])).toEqual(['#0B4D12']);
});

test('lets a nearly neutral target take a grey', () => {
  expect(snapHexes(['#7A7568'], ['#777777', '#F0D020'])).toEqual(['#777777']);
});

test('falls back to another hue when the hue of the target is not owned', () => {
  expect(snapHexes(['#2040D0'], ['#D02040'])).toEqual(['#D02040']);
});

test('leaves the worst-served target empty when markers run out', () => {
  expect(snapHexes(['#2040D0', '#D02040'], ['#C82848'])).toEqual([undefined, '#C82848']);
});

test('returns an empty entry per target without markers', () => {
  expect(snapHexes(['#2040D0', '#D02040'], [])).toEqual([undefined, undefined]);
});

test('skips markers that fail isAllowed', () => {
  const markers = [createTestMarker('#D02040'), createTestMarker('#902030')];

  const [match] = snapTargets([markers[0].lab], markers, marker => marker !== markers[0]);

  expect(match?.marker).toBe(markers[1]);
});

test('reaches the total cost of an assignment over all markers', () => {
  const sceneArbitrary = fc.constantFrom(...getScenes());
  fc.assert(
    fc.property(paletteContextArbitrary, sceneArbitrary, ({ usableMarkers }, { targets }) => {
      const labs = targets.slice(0, usableMarkers.length).map(({ lab }) => lab);
      const costs = labs.map(lab => usableMarkers.map(marker => calculateSnapCost(lab, marker)));
      const expectedCost = solveAssignment(costs).reduce(
        (sum, column, row) => sum + costs[row][column],
        0,
      );

      const totalCost = snapTargets(labs, usableMarkers).reduce(
        (sum, match, row) => sum + calculateSnapCost(labs[row], match.marker),
        0,
      );

      expect(totalCost).toBeCloseTo(expectedCost);
    }),
  );
});
