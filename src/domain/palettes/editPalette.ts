import type { Marker } from '../entities/marker';
import type { Palette, PaletteColor } from '../entities/palette';
import { createPaletteColor } from './paletteColors';

function updateColor(
  palette: Palette,
  colorIndex: number,
  changes: Partial<PaletteColor>,
): Palette {
  const colors = palette.colors.map((color, index) =>
    index === colorIndex ? { ...color, ...changes } : color,
  );
  return { ...palette, colors };
}

export function toggleColorLock(palette: Palette, colorIndex: number): Palette {
  return updateColor(palette, colorIndex, { isLocked: !palette.colors[colorIndex].isLocked });
}

/** `marker` takes over the role and the lock, and becomes the base marker if it replaces that. */
export function replaceColor(palette: Palette, colorIndex: number, marker: Marker): Palette {
  const isBase = palette.colors[colorIndex].markerId === palette.baseMarkerId;
  return {
    ...updateColor(palette, colorIndex, createPaletteColor(marker)),
    baseMarkerId: isBase ? marker.id : palette.baseMarkerId,
  };
}

export function addColor(palette: Palette, marker: Marker): Palette {
  return { ...palette, colors: [...palette.colors, createPaletteColor(marker)] };
}

export function removeColor(palette: Palette, colorIndex: number): Palette {
  return { ...palette, colors: palette.colors.filter((_, index) => index !== colorIndex) };
}

export function moveColor(palette: Palette, sourceIndex: number, targetIndex: number): Palette {
  const { colors } = removeColor(palette, sourceIndex);
  colors.splice(targetIndex, 0, palette.colors[sourceIndex]);
  return { ...palette, colors };
}
