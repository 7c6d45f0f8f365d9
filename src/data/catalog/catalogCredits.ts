export interface CatalogCredit {
  brandNames: string;
  /** GitHub repositories, with their licence and copyright where they state one. */
  sources: string;
}

export const CATALOG_CREDITS: readonly CatalogCredit[] = [
  {
    brandNames: 'Copic',
    sources:
      'scottgfhong310/copic-color (MIT © 2026 Scott G.F. Hong), meodai/copic-colors (MIT © 2023 David Aerne)',
  },
  {
    brandNames: 'Ohuhu',
    sources:
      'Recapi/ohuhu-colors-kits, MysticSparkleWings (dferrandizmont/ink-lab), tatianallorente/Ohuhu-Color-Generator',
  },
  {
    brandNames: "Winsor & Newton, Blick, Artist's Loft, OLO, Master's Touch",
    sources:
      'camchromatic/swatch-page-maker (MIT © 2026 Cam Garcia), eugenieDSP/promarker-db-public',
  },
  {
    brandNames: 'ShinHan Touch',
    sources: 'AgustinTrejopy/mis-touch (MIT © 2026 Mis Touch contributors)',
  },
  {
    brandNames: 'Finecolour',
    sources: 'scottgfhong310/finecolour-color (MIT © 2026 Scott G.F. Hong)',
  },
  { brandNames: 'Stylefile', sources: 'felixfischer/plot-by-numbers (MIT © 2026 Felix Fischer)' },
  { brandNames: 'Sketchmarker', sources: 'ipetropolsky/marker-colors' },
  { brandNames: 'Letraset, Copic Wide', sources: 'GrumpyCockatiel/MarkerMatchDB (Apache-2.0)' },
  {
    brandNames: "Spectrum Noir, Arrtx, Graph'it, Kuretake ZIG, Marvy Uchida",
    sources: 'dferrandizmont/ink-lab (Daniel Mont Ferrandiz)',
  },
];
