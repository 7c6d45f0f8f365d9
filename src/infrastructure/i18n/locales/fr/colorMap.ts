import type { colorMap as english } from '../en/colorMap';

export const colorMap: typeof english = {
  title: 'Carte des couleurs',
  hint: 'Chaque bande est un de vos marqueurs. Touchez une case vide pour la combler.',
  noGaps: 'Votre collection n’a aucune case vide. Touchez une couleur pour voir ses marqueurs.',
  noMarkers: 'Ajoutez vos marqueurs pour voir quelles couleurs vous manquent.',
  gap: 'case vide',
  gapHint: 'Chacun de ces marqueurs comblerait cette case.',
  toBuy: 'À acheter chez {{brand}}',
  hues: {
    red: 'Rouge',
    orange: 'Orange',
    yellow: 'Jaune',
    lime: 'Anis',
    green: 'Vert',
    teal: 'Turquoise',
    cyan: 'Cyan',
    sky: 'Azur',
    blue: 'Bleu',
    violet: 'Violet',
    purple: 'Pourpre',
    pink: 'Rose',
    grey: 'Gris',
  },
  lightness: {
    pale: 'Pâle',
    light: 'Clair',
    mid: 'Moyen',
    dark: 'Foncé',
  },
};
