import type { Catalog } from '../../src/domain/entities/catalog';

export interface SampleContext {
  catalog: Catalog;
  currentDate: Date;
  /** Stores an SVG document with a width and a height as a photo, and resolves to its photoName. */
  saveSvgPhoto(svg: string): Promise<string>;
}
