import type { app as english } from '../en/app';

export const app: typeof english = {
  tabs: {
    colors: 'Couleurs',
    match: 'Comparer',
    palettes: 'Palettes',
    tools: 'Outils',
    ideas: 'Idées',
  },
  writeFailed: {
    title: 'Vos dernières modifications ne sont pas enregistrées',
    message: 'Libérez de l’espace et réessayez avant de fermer l’application.',
  },
  readFailed: {
    title: 'Impossible d’ouvrir vos données',
    message: 'Rien n’a été modifié ni supprimé. Réessayez ou redémarrez votre appareil.',
  },
  newerVersion: {
    title: 'Mettez Nibwise à jour',
    message:
      'Vos données viennent d’une version plus récente de l’application. Elles sont intactes et s’ouvriront après la mise à jour.',
  },
  crashed: {
    title: 'Un problème est survenu',
    message: 'Cet écran n’a pas pu s’afficher. Tout ce que vous avez enregistré est intact.',
  },
};
