import type { Marker } from '../entities/marker';

/** In display order. */
export const HUE_BANDS = [
  'red',
  'orange',
  'yellow',
  'lime',
  'green',
  'teal',
  'cyan',
  'sky',
  'blue',
  'violet',
  'purple',
  'pink',
  'grey',
] as const;
export type HueBand = (typeof HUE_BANDS)[number];

/** In display order. */
export const LIGHTNESS_BANDS = ['pale', 'light', 'mid', 'dark'] as const;
export type LightnessBand = (typeof LIGHTNESS_BANDS)[number];

/** Each band with its exclusive upper CIELAB hue angle. The widths follow the colour names. */
const HUE_BAND_LIMITS: readonly { hueBand: HueBand; maxHue: number }[] = [
  { hueBand: 'pink', maxHue: 12 },
  { hueBand: 'red', maxHue: 45 },
  { hueBand: 'orange', maxHue: 78 },
  { hueBand: 'yellow', maxHue: 106 },
  { hueBand: 'lime', maxHue: 128 },
  { hueBand: 'green', maxHue: 168 },
  { hueBand: 'teal', maxHue: 200 },
  { hueBand: 'cyan', maxHue: 228 },
  { hueBand: 'sky', maxHue: 258 },
  { hueBand: 'blue', maxHue: 284 },
  { hueBand: 'violet', maxHue: 312 },
  { hueBand: 'purple', maxHue: 338 },
];

/** Below this chroma, as in a white marker, the hue angle is not visible. */
const MIN_HUE_CHROMA = 2;

export function getHueBand({ isGrey, lch, family }: Marker): HueBand {
  if (isGrey || lch.c < MIN_HUE_CHROMA) {
    return 'grey';
  }
  // Pink spans 0°, so it also holds the hues above the last limit.
  const hueBand = HUE_BAND_LIMITS.find(({ maxHue }) => lch.h < maxHue)?.hueBand ?? 'pink';
  // Dark blues have the hue angle of light violets. The family tells them apart.
  return hueBand === 'violet' && family === 'blue' ? 'blue' : hueBand;
}

/** `lightness` is L*, 0–100. */
export function getLightnessBand(lightness: number): LightnessBand {
  if (lightness >= 85) {
    return 'pale';
  }
  if (lightness >= 70) {
    return 'light';
  }
  return lightness >= 50 ? 'mid' : 'dark';
}
