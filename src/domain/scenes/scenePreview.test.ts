import { createTestMarker } from '../../../test/support/markers';
import { convertHexToLab } from '../color/lab';
import { createScenePreview } from './scenePreview';

const scene = {
  targets: ['#E03030', '#30A040', '#3050D0'].map(hex => ({ hex, lab: convertHexToLab(hex) })),
};

function createMarkers(hexes) {
  return hexes.map(hex => createTestMarker(hex));
}

test('lists the marker colours in target order', () => {
  const markers = createMarkers(['#3355CC', '#DD3333', '#33A344']);

  expect(createScenePreview(scene, markers).hexes).toEqual(['#DD3333', '#33A344', '#3355CC']);
});

test('does not count a target whose marker is no good match', () => {
  const markers = createMarkers(['#DD3333', '#33A344', '#C0D0FF']);

  expect(createScenePreview(scene, markers).coveredCount).toBe(2);
});

test('leaves a target without a colour when there are too few markers', () => {
  const markers = createMarkers(['#DD3333', '#3355CC']);

  expect(createScenePreview(scene, markers)).toEqual({
    hexes: ['#DD3333', undefined, '#3355CC'],
    coveredCount: 2,
  });
});
