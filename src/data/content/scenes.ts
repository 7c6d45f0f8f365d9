import { convertHexToLab } from '../../domain/color/lab';
import { memoizeLastCall } from '../../domain/common/memoize';
import type { Scene, SceneCategory } from '../../domain/entities/scene';
import sceneDefinitions from './sceneDefinitions.json';

function loadScenes(): Scene[] {
  return sceneDefinitions.map(({ id, category, targets }) => ({
    id,
    category: category as SceneCategory,
    targets: targets.map(({ role, hex }) => ({ role, hex, lab: convertHexToLab(hex) })),
  }));
}

/** Returns the bundled scenes in display order, built once per process. */
export const getScenes: () => readonly Scene[] = memoizeLastCall(loadScenes);
