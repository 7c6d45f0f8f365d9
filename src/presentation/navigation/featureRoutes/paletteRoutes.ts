import type { PaletteSource } from '../../../domain/entities/palette';

/** What the palette editor opens. */
export type PaletteStart =
  | { kind: 'saved'; paletteId: string }
  | { kind: 'scene'; sceneId: string }
  | { kind: 'markers'; markerIds: string[]; source: PaletteSource; name?: string };

export type PaletteRoutes = {
  PaletteEditor: { start?: PaletteStart } | undefined;
  SchemePicker: { baseMarkerId?: string } | undefined;
  Easel: { markerIds: string[] };
};
