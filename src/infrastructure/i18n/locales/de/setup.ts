import type { setup as english } from '../en/setup';

export const setup: typeof english = {
  tagline: 'Abgleichen, verblenden und planen mit deinen eigenen Markern. Offline und ohne Konto.',
  start: 'Meine Marker auswählen',
  skip: 'Überspringen',
  progress: 'Schritt {{step}} von {{total, number}}',
  brandsTitle: 'Welche Marken hast du?',
  searchBrands: 'Marken suchen',
  noBrand: 'Keine Marke oder Serie im Katalog heißt so.',
  ownedCount_one: '{{count, number}} im Besitz',
  ownedCount_other: '{{count, number}} im Besitz',
  ownedOfTotal: '{{owned}} von {{total, number}} im Besitz',
  finishWith_one: 'Mit {{count, number}} Marker abschließen',
  finishWith_other: 'Mit {{count, number}} Markern abschließen',
  finishEmpty: 'Ohne Marker fortfahren',
  modes: {
    sets: 'Sets',
    singles: 'Einzelne Marker',
  },
  ownAll: 'Ganze Serie {{series}}',
  setMissing: 'Dein Set ist nicht dabei?',
  tickSingles: 'Marker einzeln abhaken',
};
