import type { colorMap as english } from '../en/colorMap';

export const colorMap: typeof english = {
  title: 'Mappa dei colori',
  hint: 'Ogni striscia è un tuo pennarello. Tocca una lacuna per colmarla.',
  noGaps: 'La tua collezione non ha lacune. Tocca un colore per vederne i pennarelli.',
  noMarkers: 'Aggiungi i tuoi pennarelli per vedere quali colori mancano.',
  gap: 'lacuna',
  gapHint: 'Uno qualsiasi di questi pennarelli colmerebbe la lacuna.',
  toBuy: 'Da comprare: {{brand}}',
  hues: {
    red: 'Rosso',
    orange: 'Arancio',
    yellow: 'Giallo',
    lime: 'Lime',
    green: 'Verde',
    teal: 'Turchese',
    cyan: 'Ciano',
    sky: 'Azzurro',
    blue: 'Blu',
    violet: 'Viola',
    purple: 'Porpora',
    pink: 'Rosa',
    grey: 'Grigio',
  },
  lightness: {
    pale: 'Pallido',
    light: 'Chiaro',
    mid: 'Medio',
    dark: 'Scuro',
  },
};
