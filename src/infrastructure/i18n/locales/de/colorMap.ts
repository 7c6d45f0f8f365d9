import type { colorMap as english } from '../en/colorMap';

export const colorMap: typeof english = {
  title: 'Farbübersicht',
  hint: 'Jeder Streifen ist einer deiner Marker. Tippe auf eine Lücke, um sie zu füllen.',
  noGaps: 'Deine Sammlung hat keine Lücken. Tippe auf eine Farbe, um ihre Marker zu sehen.',
  noMarkers: 'Füge deine Marker hinzu, um zu sehen, welche Farben fehlen.',
  gap: 'Lücke',
  gapHint: 'Jeder dieser Marker würde die Lücke füllen.',
  toBuy: 'Von {{brand}} erhältlich',
  hues: {
    red: 'Rot',
    orange: 'Orange',
    yellow: 'Gelb',
    lime: 'Limette',
    green: 'Grün',
    teal: 'Türkis',
    cyan: 'Cyan',
    sky: 'Azur',
    blue: 'Blau',
    violet: 'Violett',
    purple: 'Purpur',
    pink: 'Rosa',
    grey: 'Grau',
  },
  lightness: {
    pale: 'Blass',
    light: 'Hell',
    mid: 'Mittel',
    dark: 'Dunkel',
  },
};
