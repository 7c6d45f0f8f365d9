import type { measuredColor as english } from '../en/measuredColor';

export const measuredColor: typeof english = {
  title: 'Mesurer {{code}}',
  offer: {
    title: 'Mesurer la couleur réelle',
    withPhoto: 'Deux appuis sur la photo de votre échantillon',
    withoutPhoto: 'Photographiez un échantillon pour plus de justesse',
  },
  intro: {
    title: 'Photographiez votre échantillon',
    message:
      'Coloriez une zone sur du papier blanc et laissez sécher. Photographiez-la à la lumière du jour, avec un peu de papier nu à côté.',
    wholeChart: 'Mesurer tout un nuancier',
  },
  newPhoto: 'Nouvelle photo',
  paper: {
    title: 'Étape 1 sur 2 : touchez le papier',
    message: 'Choisissez du papier nu juste à côté de l’échantillon.',
    redo: 'Revenir au papier',
  },
  ink: {
    title: 'Étape 2 sur 2 : touchez l’encre',
    message: 'Choisissez une zone uniforme, loin des bords.',
  },
  empty: {
    title: 'On dirait du papier nu',
    message:
      'Touchez l’encre. Si vous l’aviez touchée en premier, choisissez de nouveau le papier.',
  },
  largeChange: {
    title: 'Écart important',
    message: 'Vérifiez que c’est le bon échantillon et que vous avez d’abord touché du papier nu.',
  },
  entered: 'Saisie',
  difference: 'Écart : {{deltaE}}',
  saveHint: 'Une fois enregistrée, votre couleur mesurée s’applique partout.',
  save: 'Enregistrer la couleur mesurée',
  saved_one: '{{count, number}} couleur mesurée enregistrée',
  saved_other: '{{count, number}} couleurs mesurées enregistrées',
  inUse: 'Votre couleur mesurée s’applique partout',
  measureAgain: 'Remesurer',
  removed: 'Couleur mesurée supprimée',
};
