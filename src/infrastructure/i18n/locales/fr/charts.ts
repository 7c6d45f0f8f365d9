import type { charts as english } from '../en/charts';

export const charts: typeof english = {
  title: 'Nuancier',
  chartNumber: 'Nuancier {{number}}',
  pageNumber: 'Page {{number}} sur {{total, number}}',
  pageCount_one: '{{count, number}} page',
  pageCount_other: '{{count, number}} pages',
  preview: 'Aperçu de la page',
  previousPage: 'Page précédente',
  nextPage: 'Page suivante',
  style: 'Type de nuancier',
  styles: {
    filled: 'En couleur',
    blank: 'Vierge',
  },
  styleHints: {
    filled:
      'Votre collection en un coup d’œil. Les couleurs imprimées ne font qu’approcher l’encre réelle.',
    blank:
      'Imprimez en recto seul sur votre papier à dessin. Coloriez, puis photographiez pour mesurer vos encres.',
  },
  scope: 'Marqueurs à inclure',
  paperSize: 'Format du papier',
  paperSizes: {
    a4: 'A4',
    letter: 'Lettre US',
  },
  print: 'Imprimer',
  printFailed: 'Impossible d’imprimer le nuancier. Réessayez.',
  openReader: 'Scanner',
  empty: {
    title: 'Pas encore de couleurs à imprimer',
    message:
      'Ajoutez vos marqueurs pour imprimer leur nuancier, en couleur ou vierge à remplir à la main.',
  },
  sheet: {
    footer: 'Nibwise · {{page}}',
    instruction:
      'Remplissez chaque case sans déborder. Une fois l’encre sèche, photographiez la page dans Nibwise avec ses quatre points.',
  },
  reader: {
    title: 'Scanner un nuancier',
    printBlank: 'Imprimer un nuancier vierge',
    printedCharts: 'Vos nuanciers vierges',
    progress: 'Mesures : {{measured}} sur {{total, number}}',
    noCharts: {
      title: 'Commencez par un nuancier vierge',
      message:
        'Imprimez-le, coloriez les cases et photographiez chaque page. Nibwise utilisera votre encre réelle plutôt que les nuanciers des fabricants.',
    },
    intro: {
      title: 'Photographiez une page coloriée',
      message:
        'Posez-la à plat à la lumière du jour, sans flash. Remplissez le cadre en gardant les quatre points noirs visibles.',
    },
  },
  align: {
    photoLabel: 'Photo de la page avec quatre anneaux aux coins',
    confirm: 'Lire les couleurs',
    titles: {
      offMarks: 'Glissez chaque anneau sur un point noir',
      unknownPage: 'Cette page n’est pas reconnue',
    },
    messages: {
      aligned:
        'Page reconnue. Vérifiez que la grille suit les cases, et déplacez un anneau pour la corriger.',
      offMarks:
        'L’anneau s’accroche si vous le lâchez près d’un point. Sinon, prenez une photo plus proche et plus nette.',
      unknownPage:
        'Vérifiez que les anneaux sont sur les points des coins, ou photographiez la page à plat de plus près. Pour un nuancier créé sur un autre appareil, restaurez d’abord sa sauvegarde.',
    },
  },
  review: {
    legend: 'À gauche la couleur actuelle, à droite votre encre.',
    nothingRead: 'Aucune couleur n’a pu être lue',
    skipped_one: '{{count, number}} case ignorée : {{codes}}',
    skipped_other: '{{count, number}} cases ignorées : {{codes}}',
    skipReasons: {
      empty: 'Pas d’encre, ou une encre trop pâle pour la distinguer du papier.',
      clipped:
        'Le papier y est surexposé. Prenez une photo plus sombre, sans flash ni filtre de scanner.',
      tooDark: 'Le papier y est trop sombre. Prenez une photo avec plus de lumière.',
      uneven:
        'Une ombre ou une bavure y couvre le papier. Prenez une photo sous une lumière uniforme.',
    },
    largeChanges_one: '{{count, number}} écart important',
    largeChanges_other: '{{count, number}} écarts importants',
    largeChangeHint:
      'Était-ce le bon marqueur ? Un écart important n’est enregistré que si vous le cochez.',
    adjust: 'Photo',
    save_one: 'Valider {{count, number}} couleur',
    save_other: 'Valider {{count, number}} couleurs',
    reading: 'Lecture des couleurs…',
  },
};
