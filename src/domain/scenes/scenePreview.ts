import type { Marker } from '../entities/marker';
import type { Scene } from '../entities/scene';
import { ROUGH_MAX_DELTA_E } from '../matching/matchQuality';
import { snapTargets } from '../palettes/snapTargets';

export interface ScenePreview {
  /** The marker colour of each target; undefined where there are fewer markers than targets. */
  hexes: (string | undefined)[];
  /** The number of targets whose marker is within ROUGH_MAX_DELTA_E. */
  coveredCount: number;
}

export function createScenePreview(scene: Scene, usableMarkers: readonly Marker[]): ScenePreview {
  const targetLabs = scene.targets.map(({ lab }) => lab);
  const matches = snapTargets(targetLabs, usableMarkers);
  return {
    hexes: matches.map(match => match?.marker.hex),
    coveredCount: matches.filter(match => match && match.deltaE <= ROUGH_MAX_DELTA_E).length,
  };
}
