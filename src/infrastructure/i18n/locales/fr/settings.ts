import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Réglages',
  appearance: 'Apparence',
  language: 'Langue',
  systemLanguage: 'Langue de l’appareil',
  theme: 'Thème',
  themes: {
    system: 'Système',
    light: 'Clair',
    dark: 'Sombre',
  },
  about: {
    title: 'À propos',
    row: 'À propos de Nibwise',
    rowHint: 'Gratuit, open source et indépendant des marques',
    version: 'Version {{version}}',
    independence: {
      title: 'Indépendant',
      body: 'Nibwise n’est ni affilié à une marque de marqueurs ni soutenu par l’une d’elles. Les noms de marques et de produits appartiennent à leurs propriétaires.',
    },
    accuracy: {
      title: 'Les couleurs sont approximatives',
      body: 'La plupart des couleurs viennent des nuanciers des fabricants, pas de l’encre réelle. Le papier, les couches et l’écran changent le rendu : faites un essai d’abord.',
    },
    privacy: {
      title: 'Vie privée',
      body: 'Votre collection, vos photos et vos palettes restent sur cet appareil. Ni compte, ni publicité, ni pistage.',
    },
    license: {
      title: 'Licence',
      body: 'Nibwise est gratuit et open source, sous licence MIT. La police Inter est utilisée sous SIL Open Font License.',
    },
    credits: {
      title: 'Sources du catalogue',
      body: 'Les codes, noms, couleurs et coffrets proviennent de ces projets publics sur GitHub.',
    },
  },
};
