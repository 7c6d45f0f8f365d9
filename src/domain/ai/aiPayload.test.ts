import {
  catalog,
  createOwnedMarker,
  createOwnedMarkers,
  getMarker,
  indexOwnedMarkers,
} from '../../../test/support/markers';
import { createSavedPalette } from '../../../test/support/palettes';
import { getScenes } from '../../data/content/scenes';
import { createEffectiveCatalog } from '../catalog/effectiveCatalog';
import { createCollection } from '../collection/collection';
import { EMPTY_PALETTE } from '../palettes/createPalette';
import { createAiPayload } from './aiPayload';

const B24 = getMarker('copic-sketch:B24');
const B24_ENTRY = { code: 'B24', hex: B24.hex };
const FREE_PAYLOAD = {
  brands: ['Copic'],
  paletteMode: 'free',
  scene: null,
  baseMarker: null,
  ownedMarkers: [B24_ENTRY],
};
const TRIAD = { ...EMPTY_PALETTE, scheme: 'triad', baseMarkerId: B24.id };
const TRIAD_PAYLOAD = { ...FREE_PAYLOAD, paletteMode: 'triad', baseMarker: B24_ENTRY };

/** Returns the context of a user who owns B24 and `ownedMarkers`. */
function createContext({ ownedMarkers = [], customMarkers = [], measuredColors = [] } = {}) {
  const effectiveCatalog = createEffectiveCatalog(catalog, customMarkers, measuredColors);
  const { usableMarkers } = createCollection(
    effectiveCatalog,
    indexOwnedMarkers([createOwnedMarker(B24.id), ...ownedMarkers]),
  );
  return { catalog: effectiveCatalog, usableMarkers, scenes: getScenes() };
}

test('describes a scheme and its base marker', () => {
  expect(createAiPayload(TRIAD, createContext())).toEqual(TRIAD_PAYLOAD);
});

test('describes a scene', () => {
  const sceneId = getScenes()[3].id;

  expect(createAiPayload({ ...EMPTY_PALETTE, sceneId }, createContext())).toEqual({
    ...FREE_PAYLOAD,
    paletteMode: 'scene',
    scene: sceneId,
  });
});

test('omits a sceneId that is not bundled', () => {
  const palette = { ...EMPTY_PALETTE, sceneId: 'text from an edited backup' };

  expect(createAiPayload(palette, createContext())).toEqual(FREE_PAYLOAD);
});

test('holds nothing of a named photo palette', () => {
  const palette = createSavedPalette(['B24', 'R29'], { photoLabSets: [[{ l: 50, a: 1, b: 2 }]] });

  expect(createAiPayload(palette, createContext())).toEqual(FREE_PAYLOAD);
});

test('holds the catalog colour of a measured marker', () => {
  const context = createContext({ measuredColors: [{ inkId: B24.inkId, hex: '#123456' }] });

  expect(createAiPayload(TRIAD, context)).toEqual(TRIAD_PAYLOAD);
});

test('omits a custom marker as brand, base marker and owned marker', () => {
  const marker = { id: 'custom:1', brandName: 'Ana', code: 'A1', name: 'Gift', hex: '#123456' };
  const context = createContext({
    customMarkers: [marker],
    ownedMarkers: createOwnedMarkers([marker.id]),
  });

  expect(createAiPayload({ ...TRIAD, baseMarkerId: marker.id }, context)).toEqual({
    ...TRIAD_PAYLOAD,
    baseMarker: null,
  });
});

test('omits a dried-out marker', () => {
  const ownedMarkers = [createOwnedMarker('copic-sketch:R29', { inkLevel: 'dry' })];

  expect(createAiPayload(EMPTY_PALETTE, createContext({ ownedMarkers }))).toEqual(FREE_PAYLOAD);
});
