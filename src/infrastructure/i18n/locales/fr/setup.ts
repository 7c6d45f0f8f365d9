import type { setup as english } from '../en/setup';

export const setup: typeof english = {
  tagline: 'Comparez, mélangez et planifiez avec vos propres marqueurs. Hors ligne, sans compte.',
  start: 'Choisir mes marqueurs',
  skip: 'Passer',
  progress: 'Étape {{step}} sur {{total, number}}',
  brandsTitle: 'Quelles marques avez-vous ?',
  searchBrands: 'Rechercher une marque',
  noBrand: 'Aucune marque ni gamme du catalogue ne porte ce nom.',
  ownedCount_one: 'Vous en avez {{count, number}}',
  ownedCount_other: 'Vous en avez {{count, number}}',
  ownedOfTotal: 'Vous en avez {{owned}} sur {{total, number}}',
  finishWith_one: 'Terminer avec {{count, number}} marqueur',
  finishWith_other: 'Terminer avec {{count, number}} marqueurs',
  finishEmpty: 'Continuer sans marqueurs',
  modes: {
    sets: 'Coffrets',
    singles: 'À l’unité',
  },
  ownAll: 'Toute la gamme {{series}}',
  setMissing: 'Votre coffret n’est pas dans la liste ?',
  tickSingles: 'Cocher les marqueurs un à un',
};
