import { convertHexToLab } from '../../domain/color/lab';
import { memoizeLastCall } from '../../domain/common/memoize';
import type { Scene, SceneCategory, SceneShape } from '../../domain/entities/scene';
import sceneDefinitions from './sceneDefinitions.json';
import sceneMotifs from './sceneMotifs.json';

/** A motif is a named group of shapes. Several scenes can share one, such as `face`. */
const SHAPES_BY_MOTIF: Record<string, SceneShape[]> = sceneMotifs;

function loadScenes(): Scene[] {
  return sceneDefinitions.map(({ id, category, motifs, targets }) => ({
    id,
    category: category as SceneCategory,
    targets: targets.map(({ role, hex }) => ({ role, hex, lab: convertHexToLab(hex) })),
    shapes: motifs.flatMap(motif => SHAPES_BY_MOTIF[motif]),
  }));
}

/** Returns the bundled scenes in display order, built once per process. */
export const getScenes: () => readonly Scene[] = memoizeLastCall(loadScenes);
