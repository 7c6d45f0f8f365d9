import { getInksByBrandId } from '../catalog/brandInks';
import type { Catalog } from '../entities/catalog';
import type { Marker, MarkerMatch } from '../entities/marker';
import { findNearestMarkers, getColorIndex } from './colorIndex';

const ALTERNATIVE_COUNT = 5;

/** Returns the candidates nearest to `base`, leaving out its own ink. */
export function findAlternatives(base: Marker, candidates: readonly Marker[]): MarkerMatch[] {
  return findNearestMarkers(getColorIndex(candidates), base.lab, ALTERNATIVE_COUNT + 1)
    .filter(({ marker }) => marker.inkId !== base.inkId)
    .slice(0, ALTERNATIVE_COUNT);
}

/** Returns the nearest ink of every brand but that of `base`, sorted by ascending deltaE. */
export function findBrandEquivalents(base: Marker, catalog: Catalog): MarkerMatch[] {
  return [...getInksByBrandId(catalog)]
    .filter(([brandId]) => brandId !== base.brandId)
    .flatMap(([, inks]) => findNearestMarkers(getColorIndex(inks), base.lab, 1))
    .sort((first, second) => first.deltaE - second.deltaE);
}
