/** A drawing is a group of SVG elements within VIEW_BOX. */
export interface DrawingProps {
  /** In the order of the idea's `exampleHexes`. */
  hexes: readonly string[];
}

export const VIEW_BOX = '0 0 160 100';

/** Drawings lie on white paper in both themes. */
export const PAPER_HEX = '#FFFFFF';
export const OUTLINE_HEX = '#3A3A3A';
