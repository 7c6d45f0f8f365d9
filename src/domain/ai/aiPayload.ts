import { isCustomMarker, type Marker } from '../entities/marker';
import type { Palette, Scheme } from '../entities/palette';
import { getBaseMarker, type PaletteContext } from '../palettes/paletteRules';

export interface AiMarker {
  code: string;
  /** The catalog colour. A measured colour comes from a photo and is never sent. */
  hex: string;
}

/** All the user data that a model receives. The disclosure and the request both read this type. */
export interface AiPayload {
  brands: string[];
  /** 'free' is a palette with neither a scheme nor a scene. */
  paletteMode: Scheme | 'scene' | 'free';
  /** The id of a bundled scene. */
  scene: string | null;
  baseMarker: AiMarker | null;
  ownedMarkers: AiMarker[];
}

function convertToAiMarker({ code, catalogHex }: Marker): AiMarker {
  return { code, hex: catalogHex };
}

/** Every value is taken from bundled data. Custom markers hold the user's own text and are omitted. */
export function createAiPayload(
  palette: Palette,
  { catalog, usableMarkers, scenes }: PaletteContext,
): AiPayload {
  const bundledMarkers = usableMarkers.filter(marker => !isCustomMarker(marker));
  const baseMarker = getBaseMarker(palette, catalog);
  const scene = scenes.find(({ id }) => id === palette.sceneId);
  return {
    brands: [...new Set(bundledMarkers.map(({ brandName }) => brandName))],
    paletteMode: palette.scheme ?? (scene ? 'scene' : 'free'),
    scene: scene?.id ?? null,
    baseMarker: baseMarker && !isCustomMarker(baseMarker) ? convertToAiMarker(baseMarker) : null,
    ownedMarkers: bundledMarkers.map(convertToAiMarker),
  };
}
