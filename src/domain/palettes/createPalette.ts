import { resolveMarker } from '../catalog/resolveMarker';
import type { Lab } from '../color/lab';
import type { Marker } from '../entities/marker';
import type { Palette, PaletteSource, Scheme } from '../entities/palette';
import { applyTargets, type PaletteTarget } from './applyTargets';
import { createPaletteColor, createPaletteColors } from './paletteColors';
import type { PaletteContext } from './paletteRules';
import { mergeByNearestMarker } from './photoColors';
import { createSchemeTargets } from './schemeTargets';

/** What a new palette is made from. */
export type PaletteInput =
  | { kind: 'scheme'; baseMarkerId: string; scheme: Scheme }
  | { kind: 'scene'; sceneId: string }
  /** `labSets` comes from extractPhotoLabSets. */
  | { kind: 'photo'; labSets: Lab[][] }
  | { kind: 'markers'; markerIds: string[]; source: PaletteSource; name?: string };

const DEFAULT_SCHEME_COLOR_COUNT = 5;

export const EMPTY_PALETTE: Palette = {
  id: '',
  name: '',
  source: 'scheme',
  seed: 0,
  colors: [],
  createdAt: '',
};

export function convertLabsToTargets(labs: readonly Lab[]): PaletteTarget[] {
  return labs.map(lab => ({ lab }));
}

export function getSceneTargets(
  sceneId: string | undefined,
  { scenes }: PaletteContext,
): readonly PaletteTarget[] {
  return scenes.find(({ id }) => id === sceneId)?.targets ?? [];
}

/** Rebuilds `palette` around `base`, with at least the default number of colours. Locked colours stay. */
export function applyScheme(
  palette: Palette,
  base: Marker,
  scheme: Scheme,
  context: PaletteContext,
): Palette {
  const otherColors = palette.colors.filter(
    ({ markerId }) =>
      markerId !== palette.baseMarkerId &&
      resolveMarker(context.catalog, markerId).inkId !== base.inkId,
  );
  const colorCount = Math.max(palette.colors.length, DEFAULT_SCHEME_COLOR_COUNT);
  return applyTargets(
    {
      ...palette,
      scheme,
      baseMarkerId: base.id,
      colors: [createPaletteColor(base), ...otherColors],
    },
    convertLabsToTargets(createSchemeTargets(base, scheme, colorCount)),
    context,
  );
}

/** Rebuilds `palette` from a scene. Locked colours stay. */
export function applyScene(palette: Palette, sceneId: string, context: PaletteContext): Palette {
  return applyTargets({ ...palette, sceneId }, getSceneTargets(sceneId, context), context);
}

export function createPalette(
  input: PaletteInput,
  identity: Pick<Palette, 'id' | 'createdAt'>,
  context: PaletteContext,
): Palette {
  const source = input.kind === 'markers' ? input.source : input.kind;
  const palette = { ...EMPTY_PALETTE, ...identity, source };
  switch (input.kind) {
    case 'scheme':
      return applyScheme(
        palette,
        resolveMarker(context.catalog, input.baseMarkerId),
        input.scheme,
        context,
      );
    case 'scene':
      return applyScene(palette, input.sceneId, context);
    case 'photo': {
      const photoLabSets = mergeByNearestMarker(input.labSets, context.usableMarkers);
      return applyTargets(
        { ...palette, photoLabSets },
        convertLabsToTargets(photoLabSets[0]),
        context,
      );
    }
    case 'markers':
      return {
        ...palette,
        name: input.name ?? '',
        colors: createPaletteColors(context.catalog, input.markerIds),
      };
  }
}
