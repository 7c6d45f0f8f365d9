import { catalog } from '../../../test/support/markers';
import { calculateDeltaE } from '../../domain/color/deltaE';
import { SCENE_CATEGORIES } from '../../domain/entities/scene';
import { findNearestMarkers, getColorIndex } from '../../domain/matching/colorIndex';
import { CLOSE_MAX_DELTA_E } from '../../domain/matching/matchQuality';
import { RESOURCES } from '../../infrastructure/i18n/createI18n';
import sceneDefinitions from './sceneDefinitions.json';
import sceneMotifs from './sceneMotifs.json';
import { getScenes } from './scenes';

const scenes = getScenes();
const allTargets = scenes.flatMap(({ targets }) => targets);

function listSceneIds(predicate) {
  return scenes.filter(predicate).map(({ id }) => id);
}

function listPairs(items) {
  return items.flatMap((first, index) => items.slice(index + 1).map(second => [first, second]));
}

/** Returns the mean deltaE from each target of `scene` to the nearest target of `otherScene`. */
function calculateSceneDistance(scene, otherScene) {
  const deltaEs = scene.targets.map(target =>
    Math.min(...otherScene.targets.map(({ lab }) => calculateDeltaE(target.lab, lab))),
  );
  return deltaEs.reduce((sum, deltaE) => sum + deltaE) / deltaEs.length;
}

test('bundles 67 scenes', () => {
  expect(scenes).toHaveLength(67);
});

test('gives each scene a unique id', () => {
  expect(new Set(scenes.map(({ id }) => id)).size).toBe(scenes.length);
});

test('uses exactly the declared categories', () => {
  expect(new Set(scenes.map(({ category }) => category))).toEqual(new Set(SCENE_CATEGORIES));
});

test('gives each scene 5 to 8 targets', () => {
  expect(listSceneIds(({ targets }) => targets.length < 5 || targets.length > 8)).toEqual([]);
});

test('spans at least 45 L* in each scene', () => {
  const lowContrastIds = listSceneIds(({ targets }) => {
    const lightnesses = targets.map(({ lab }) => lab.l);
    return Math.max(...lightnesses) - Math.min(...lightnesses) < 45;
  });

  expect(lowContrastIds).toEqual([]);
});

test('has no two close targets within a scene', () => {
  const redundantIds = listSceneIds(({ targets }) =>
    listPairs(targets).some(
      ([first, second]) => calculateDeltaE(first.lab, second.lab) <= CLOSE_MAX_DELTA_E,
    ),
  );

  expect(redundantIds).toEqual([]);
});

test('has a close catalog ink for every target', () => {
  const colorIndex = getColorIndex(catalog.inks);

  const unreachableTargets = allTargets.filter(
    ({ lab }) => findNearestMarkers(colorIndex, lab, 1)[0].deltaE > CLOSE_MAX_DELTA_E,
  );

  expect(unreachableTargets).toEqual([]);
});

test('keeps any two scenes a mean deltaE of 8 apart', () => {
  const similarPairs = listPairs(scenes).filter(
    ([first, second]) =>
      calculateSceneDistance(first, second) < 8 && calculateSceneDistance(second, first) < 8,
  );

  expect(similarPairs.map(([first, second]) => [first.id, second.id])).toEqual([]);
});

test('has a skin tone in every band of 15 L* from 15 to 90', () => {
  const skinBands = allTargets
    .filter(({ role }) => role === 'skin')
    .map(({ lab }) => Math.floor(lab.l / 15) * 15);

  expect(skinBands).toEqual(expect.arrayContaining([15, 30, 45, 60, 75]));
});

test('uses exactly the bundled motifs', () => {
  const usedMotifs = sceneDefinitions.flatMap(({ motifs }) => motifs);

  expect(new Set(usedMotifs)).toEqual(new Set(Object.keys(sceneMotifs)));
});

test('refers to an existing target in every shape', () => {
  const invalidIds = listSceneIds(({ shapes, targets }) =>
    shapes.some(({ targetIndex }) => !targets[targetIndex]),
  );

  expect(invalidIds).toEqual([]);
});

test('draws every target in the vignette', () => {
  const incompleteIds = listSceneIds(({ shapes, targets }) => {
    const drawnIndexes = new Set([0, ...shapes.map(({ targetIndex }) => targetIndex)]);
    return drawnIndexes.size < targets.length;
  });

  expect(incompleteIds).toEqual([]);
});

describe.each(Object.keys(RESOURCES))('language %s', language => {
  const { titles, roles } = RESOURCES[language].translation.scenes;

  test('has a title for exactly the bundled scenes', () => {
    expect(new Set(Object.keys(titles))).toEqual(new Set(scenes.map(({ id }) => id)));
  });

  test('has no title twice', () => {
    expect(new Set(Object.values(titles)).size).toBe(scenes.length);
  });

  test('has a label for exactly the roles in use', () => {
    expect(new Set(Object.keys(roles))).toEqual(new Set(allTargets.map(({ role }) => role)));
  });
});
