import { calculateDeltaE } from '../color/deltaE';
import type { WeightedLab } from '../color/histogram';
import type { Marker } from '../entities/marker';
import { findNearestMarkers, getColorIndex } from '../matching/colorIndex';

const CANDIDATES_PER_COLOR = 2;

/** Returns the marker whose removal raises the weighted deltaE of `colors` least. */
function findLeastUsefulMarker(
  colors: readonly WeightedLab[],
  deltaEsByMarker: ReadonlyMap<Marker, number[]>,
): Marker {
  const candidates = Array.from(deltaEsByMarker, ([marker, deltaEs]) => ({
    marker,
    deltaEs,
    removalCost: 0,
  }));
  colors.forEach(({ weight }, colorIndex) => {
    candidates.sort((first, second) => first.deltaEs[colorIndex] - second.deltaEs[colorIndex]);
    const [nearest, secondNearest] = candidates;
    nearest.removalCost +=
      weight * (secondNearest.deltaEs[colorIndex] - nearest.deltaEs[colorIndex]);
  });
  return candidates.sort((first, second) => first.removalCost - second.removalCost)[0].marker;
}

/** Starts from the nearest markers of every colour and drops the least useful until `markerCount` remain. */
export function selectPlanMarkers(
  colors: readonly WeightedLab[],
  usableMarkers: readonly Marker[],
  markerCount: number,
): Marker[] {
  const colorIndex = getColorIndex(usableMarkers);
  const deltaEsByMarker = new Map(
    colors
      .flatMap(color => findNearestMarkers(colorIndex, color, CANDIDATES_PER_COLOR))
      .map(({ marker }) => [marker, colors.map(color => calculateDeltaE(color, marker.lab))]),
  );
  while (deltaEsByMarker.size > markerCount) {
    deltaEsByMarker.delete(findLeastUsefulMarker(colors, deltaEsByMarker));
  }
  return [...deltaEsByMarker.keys()];
}
