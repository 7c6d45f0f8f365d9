import type { match as english } from '../en/match';

export const match: typeof english = {
  intro: {
    title: 'Retrouvez une couleur dans vos marqueurs',
    message:
      'Ouvrez une photo de référence et touchez-la pour voir vos marqueurs les plus proches.',
    privacy: 'Les photos restent sur votre appareil et ne sont pas enregistrées',
  },
  tryExample: 'Essayer avec un exemple',
  hint: {
    title: 'Touchez la photo pour prélever une couleur',
    message: 'Faites glisser pour affiner, pincez pour zoomer.',
  },
  closestMarkers: 'Vos marqueurs les plus proches',
  bestInCatalog: 'Le meilleur du catalogue',
  noMarkers: 'Ajoutez vos marqueurs pour voir les plus proches.',
  keep: 'Garder',
  isKept: 'Gardée',
  kept: 'Couleurs gardées',
  keptLimit: 'Vous pouvez garder {{limit}} couleurs au plus. Retirez-en une d’abord.',
  removePick: 'Retirer {{hex}}',
};
