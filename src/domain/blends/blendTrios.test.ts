import fc from 'fast-check';
import { catalog, createTestMarker, getMarker } from '../../../test/support/markers';
import { runSteps } from '../../../test/support/steps';
import { getInksByBrandId } from '../catalog/brandInks';
import { convertLabToHex } from '../color/lab';
import { calculateHueDistance, convertLchToLab } from '../color/lch';
import { hasColor } from '../entities/marker';
import { collectBlendTrios, findBlendTrio } from './blendTrios';

const inksByBrandId = getInksByBrandId(catalog);
const collectionArbitrary = fc.subarray(catalog.inks.filter(hasColor), {
  minLength: 20,
  maxLength: 80,
});

function getCopics(...codes) {
  return codes.map(code => getMarker(`copic-sketch:${code}`));
}

function createRed(lightness) {
  return createTestMarker(convertLabToHex(convertLchToLab({ l: lightness, c: 25, h: 25 })));
}

function listEstimates(markers) {
  return runSteps(collectBlendTrios(markers, markers, inksByBrandId)).filter(
    ({ isEstimate }) => isEstimate,
  );
}

test("prefers Copic's numbering to an estimate", () => {
  const markers = getCopics('R22', 'R24', 'R27', 'R14', 'R35');

  expect(findBlendTrio(markers[1], markers, [])).toEqual({
    markers: markers.slice(0, 3),
    isEstimate: false,
  });
});

test('prefers steps close to 10 L*', () => {
  const markers = [80, 70, 60, 54, 50, 38].map(createRed);

  expect(findBlendTrio(markers[2], markers, []).markers).toEqual([
    markers[1],
    markers[2],
    markers[4],
  ]);
});

test('puts the lightest marker at the light end', () => {
  const markers = [70, 60, 50].map(createRed);

  expect(findBlendTrio(markers[0], markers, []).markers).toEqual(markers);
});

test('names the marker that would complete a pair', () => {
  const markers = getCopics('R22', 'R24');

  expect(findBlendTrio(markers[1], markers, inksByBrandId.get('copic')).missingMarker.code).toBe(
    'R27',
  );
});

test('an estimated trio has steps of 5 to 25 L*', () => {
  fc.assert(
    fc.property(collectionArbitrary, markers => {
      const steps = listEstimates(markers).flatMap(({ markers: [light, mid, dark] }) => [
        light.lab.l - mid.lab.l,
        mid.lab.l - dark.lab.l,
      ]);
      expect(steps.filter(step => step < 5 || step > 25)).toEqual([]);
    }),
  );
});

test('the ends of an estimated trio are within 25 degrees of hue', () => {
  fc.assert(
    fc.property(collectionArbitrary, markers => {
      const wideTrios = listEstimates(markers).filter(
        ({ markers: [light, , dark] }) =>
          !light.isGrey && calculateHueDistance(light.lch.h, dark.lch.h) > 25,
      );
      expect(wideTrios).toEqual([]);
    }),
  );
});
