import type { Lab } from '../color/lab';
import type { Lch } from '../color/lch';

export const MARKER_KINDS = ['color', 'blender', 'fluorescent', 'metallic'] as const;
export type MarkerKind = (typeof MARKER_KINDS)[number];

/** In display order. */
export const COLOR_FAMILIES = [
  'red',
  'orange',
  'yellow',
  'green',
  'teal',
  'blue',
  'violet',
  'pink',
  'brown',
  'grey',
  'colorless',
] as const;
export type ColorFamily = (typeof COLOR_FAMILIES)[number];

/** A marker's effective colour: the user's measurement of its ink, otherwise the catalog value. */
export interface MarkerColor {
  /** `#RRGGBB`. A placeholder for a blender. */
  hex: string;
  lab: Lab;
  lch: Lch;
  family: ColorFamily;
}

export interface Marker extends MarkerColor {
  /** `<seriesId>:<code>`, or `custom:<generatedId>`. Stored in user data, so it never changes. */
  id: string;
  /** `<brandId>:<code>`, shared by every series that sells this ink. Equals `id` for a custom marker. */
  inkId: string;
  brandId: string;
  brandName: string;
  seriesId: string;
  /** Empty for a custom marker. */
  seriesName: string;
  code: string;
  /** Empty for brands that publish codes only. */
  name: string;
  /** Other codes printed on this marker, such as Ohuhu's old numbering. */
  aliases: readonly string[];
  kind: MarkerKind;
  /** True for greys and blacks, which have no stable hue. */
  isGrey: boolean;
  /** The colour before any measurement. */
  catalogHex: string;
  isMeasured: boolean;
}

export interface MarkerMatch {
  marker: Marker;
  /** CIEDE2000 difference from the target colour. */
  deltaE: number;
}

/** The `seriesId` of every custom marker. It has no Series record. */
export const CUSTOM_SERIES_ID = 'custom';

export function isCustomMarker(marker: Marker): boolean {
  return marker.seriesId === CUSTOM_SERIES_ID;
}

/** A blender has no colour and takes part in no colour comparison. */
export function hasColor(marker: Marker): boolean {
  return marker.kind !== 'blender';
}
