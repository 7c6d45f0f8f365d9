import { resolveMarker } from '../catalog/resolveMarker';
import type { Lab } from '../color/lab';
import type { Marker } from '../entities/marker';
import type { Palette, PaletteSource, Scheme } from '../entities/palette';
import { applyTargets, type PaletteTarget } from './applyTargets';
import { createPaletteColor, createPaletteColors, getTargetLab } from './paletteColors';
import type { PaletteContext } from './paletteRules';
import { mergeByNearestMarker } from './photoColors';
import { createSchemeTargets, SCHEME_HUE_OFFSETS } from './schemeTargets';
import { createHuePredicate } from './snapTargets';

/** What a new palette is made from. */
export type PaletteInput =
  | { kind: 'scheme'; baseMarkerId: string; scheme: Scheme }
  | { kind: 'scene'; sceneId: string }
  /** `labSets` comes from extractPhotoLabSets. */
  | { kind: 'photo'; labSets: Lab[][] }
  | { kind: 'markers'; markerIds: string[]; source: PaletteSource; name?: string };

/** The default size of a scheme, then the sizes that it can fall back to. */
const SCHEME_COLOR_COUNTS = [5, 4, 3, 2];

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

function countWrongHueColors({ colors }: Palette, { catalog }: PaletteContext): number {
  return colors.filter(color => {
    const hasTargetHue = createHuePredicate(getTargetLab(catalog, color));
    return !hasTargetHue(resolveMarker(catalog, color.markerId));
  }).length;
}

/**
 * Rebuilds `palette` around `base`. Locked colours stay, and so does a size above the default.
 * Otherwise lightness steps are added up to the default size, as long as markers of their hue are left.
 */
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
  const colors = [createPaletteColor(base), ...otherColors];

  function buildScheme(colorCount: number): Palette {
    const targets = convertLabsToTargets(createSchemeTargets(base, scheme, colorCount));
    return applyTargets(
      { ...palette, source: 'scheme', scheme, baseMarkerId: base.id, colors },
      targets,
      context,
    );
  }

  if (palette.colors.length > SCHEME_COLOR_COUNTS[0]) {
    return buildScheme(palette.colors.length);
  }
  return SCHEME_COLOR_COUNTS.filter(count => count >= SCHEME_HUE_OFFSETS[scheme].length)
    .map(buildScheme)
    .sort(
      (first, second) => countWrongHueColors(first, context) - countWrongHueColors(second, context),
    )[0];
}

/** Rebuilds `palette` from a scene. Locked colours stay. */
export function applyScene(palette: Palette, sceneId: string, context: PaletteContext): Palette {
  return applyTargets(
    { ...palette, source: 'scene', sceneId },
    getSceneTargets(sceneId, context),
    context,
  );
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
