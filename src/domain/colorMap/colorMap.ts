import type { Collection } from '../collection/collection';
import { groupBy } from '../common/groupBy';
import { memoizeByReference } from '../common/memoize';
import type { Catalog } from '../entities/catalog';
import { hasColor, type Marker } from '../entities/marker';
import { preferOwnedSeries, sortByOwnedBrand } from '../shopping/ownedBrands';
import {
  getHueBand,
  getLightnessBand,
  HUE_BANDS,
  type HueBand,
  LIGHTNESS_BANDS,
  type LightnessBand,
} from './colorBands';

export interface CellPosition {
  hueBand: HueBand;
  lightnessBand: LightnessBand;
}

/** A cell without markers is a gap. */
export interface ColorMapCell extends CellPosition {
  markers: readonly Marker[];
}

export interface ColorMapRow {
  hueBand: HueBand;
  /** In the order of LIGHTNESS_BANDS. */
  cells: readonly ColorMapCell[];
}

/** Returns one row for each of HUE_BANDS. Blenders are left out. */
export function createColorMap(markers: readonly Marker[]): ColorMapRow[] {
  const markersByHueBand = groupBy(markers.filter(hasColor), getHueBand);
  return HUE_BANDS.map(hueBand => {
    const markersByLightnessBand = groupBy(markersByHueBand.get(hueBand) ?? [], ({ lab }) =>
      getLightnessBand(lab.l),
    );
    const cells = LIGHTNESS_BANDS.map(lightnessBand => ({
      hueBand,
      lightnessBand,
      markers: markersByLightnessBand.get(lightnessBand) ?? [],
    }));
    return { hueBand, cells };
  });
}

/** Like createColorMap, cached per array. */
export const getColorMap = memoizeByReference(createColorMap);

/** Returns those of `markers` that lie in the cell at `position`. */
export function listCellMarkers(
  markers: readonly Marker[],
  position: CellPosition,
): readonly Marker[] {
  const { cells } = getColorMap(markers)[HUE_BANDS.indexOf(position.hueBand)];
  return cells[LIGHTNESS_BANDS.indexOf(position.lightnessBand)].markers;
}

export function hasGaps(rows: readonly ColorMapRow[]): boolean {
  return rows.some(({ cells }) => cells.some(({ markers }) => markers.length === 0));
}

/** Puts the clearest example of the cell first: the most saturated hue, or the most neutral grey. */
export function sortCellMarkers({ hueBand, markers }: ColorMapCell): Marker[] {
  const direction = hueBand === 'grey' ? 1 : -1;
  return [...markers].sort((first, second) => direction * (first.lch.c - second.lch.c));
}

/** Returns the unowned inks that lie in the cell at `position`, the user's own brands first. */
export function listUnownedCellMarkers(
  catalog: Catalog,
  collection: Collection,
  position: CellPosition,
): Marker[] {
  const markers = listCellMarkers(catalog.inks, position)
    .filter(ink => !collection.ownedInksById.has(ink.inkId))
    .map(ink => preferOwnedSeries(catalog, collection, ink));
  return sortByOwnedBrand(sortCellMarkers({ ...position, markers }), collection);
}
