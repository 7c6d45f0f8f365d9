import type { colors as english } from '../en/colors';

export const colors: typeof english = {
  ownedFilter: 'Les miens · {{total, number}}',
  editCollection: 'Ajouter ou retirer des marqueurs',
  smallSwatches: 'Afficher de petits échantillons',
  largeSwatches: 'Afficher de grands échantillons',
  sort: 'Trier',
  sortOrders: {
    hue: 'Par teinte',
    code: 'Par code',
    lightness: 'Par clarté',
  },
  showCount_one: 'Afficher ({{count, number}})',
  showCount_other: 'Afficher ({{count, number}})',
  empty: {
    title: 'Aucun marqueur pour l’instant – ajoutez-en',
    message: 'Choisissez un coffret entier en quelques gestes, ou cochez les marqueurs un à un.',
  },
  browseCatalog: 'Parcourir le catalogue',
  searchCatalog: 'Chercher dans tout le catalogue',
  noFilterResults: 'Aucun marqueur ne correspond à tous ces filtres.',
  resetFilters: 'Réinitialiser les filtres',
  hexHint: 'Une valeur hex compte six caractères de 0–9 et A–F après le #, comme #3A7BD5.',
  closestTo: 'Les plus proches de {{hex}}',
  unknownMarkers: 'Hors catalogue',
  noSelection: {
    title: 'Choisissez un marqueur',
    message: 'Découvrez ses nuances, ses mélanges et ses équivalents dans chaque marque.',
  },
  catalogFallback: 'Aucun résultat avec vos filtres. Voici ceux de tout le catalogue.',
};
