import type { TFunction } from 'i18next';
import type { Catalog } from '../../../domain/entities/catalog';
import type { Palette } from '../../../domain/entities/palette';
import { getBaseMarker } from '../../../domain/palettes/paletteRules';
import { joinDetails } from '../markers/markerText';
import { getSceneTitle } from '../scenes/sceneText';

/** "Triad", "Scene" or "Photo". */
export function getSourceLabel(t: TFunction, { scheme, source }: Palette): string {
  return scheme ? t(`palettes.schemes.${scheme}.name`) : t(`palettes.sources.${source}`);
}

/** Returns the name of `palette`, or one made from its source when it has none. */
export function getPaletteName(t: TFunction, palette: Palette, catalog: Catalog): string {
  if (palette.name) {
    return palette.name;
  }
  if (palette.sceneId) {
    return getSceneTitle(t, palette.sceneId);
  }
  const base = getBaseMarker(palette, catalog);
  if (base) {
    return joinDetails(getSourceLabel(t, palette), base.code);
  }
  return t(palette.source === 'photo' ? 'palettes.name.photo' : 'palettes.name.untitled');
}
