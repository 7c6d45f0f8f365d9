import type { palettes as english } from '../en/palettes';

export const palettes: typeof english = {
  saved: '« {{name}} » enregistrée dans Palettes',
  deleted: '« {{name}} » supprimée',
  save: 'Enregistrer la palette',
  rename: 'Renommer',
  duplicate: 'Dupliquer',
  shareAsText: 'Partager au format texte',
  copyAsText: 'Copier au format texte',
  minMarkerCount:
    'Les palettes sont composées avec vos propres marqueurs. Il vous faut au moins {{limit}} couleurs qui ont encore de l’encre.',
  sources: {
    scheme: 'Harmonie',
    scene: 'Scène',
    photo: 'Photo',
    import: 'Importée',
    ai: 'Suggestion de l’IA',
    idea: 'Idée',
  },
  schemes: {
    complementary: {
      name: 'Complémentaire',
      description: 'Teintes opposées, pour un contraste maximal',
    },
    analogous: {
      name: 'Analogue',
      description: 'Teintes voisines, faciles à fondre',
    },
    triad: {
      name: 'Triade',
      description: 'Trois teintes équidistantes, vives et équilibrées',
    },
    split: {
      name: 'Complémentaire adjacente',
      description: 'Les voisines de la teinte opposée, un contraste plus doux',
    },
    tetrad: {
      name: 'Tétrade',
      description: 'Deux paires d’opposées, riches et colorées',
    },
    monochrome: {
      name: 'Monochrome',
      description: 'Une seule teinte, du clair au foncé',
    },
  },
  name: {
    label: 'Nom',
    hint: 'Visible dans votre liste et lors du partage',
    required: 'Saisissez un nom',
    untitled: 'Nouvelle palette',
    photo: 'Palette photo',
    copySuffix: '(copie)',
  },
  list: {
    title: 'Vos palettes',
    searchPlaceholder: 'Nom ou code de marqueur',
    noResults: 'Aucune palette n’a ce nom ou ce code de marqueur.',
    unavailableCount_one: '{{count, number}} manquant ou sec',
    unavailableCount_other: '{{count, number}} manquants ou secs',
    empty: {
      title: 'Pas encore de palette',
      message:
        'Partez d’une harmonie, d’une scène ou d’une photo. Chaque couleur sera l’un de vos marqueurs.',
      action: 'Parcourir les scènes',
    },
    noSelection: {
      title: 'Choisissez une palette',
      message: 'Modifiez-la ici, vérifiez-la en gris ou posez-la sur le chevalet.',
    },
  },
  draft: {
    status: 'Brouillon non enregistré',
    title: 'Reprendre le brouillon ?',
    message: '« {{name}} » contient des modifications non enregistrées.',
    continue: 'Reprendre',
  },
  picker: {
    title: 'Harmonie de couleurs',
    base: 'Marqueur de base',
    change: 'Changer',
    changeBase: 'Changer le marqueur de base',
    schemes: 'Avec vos marqueurs',
  },
  photo: {
    title: 'Palette à partir d’une photo',
    transparent: 'Cette image est transparente et n’a aucune couleur. Essayez-en une autre.',
  },
  editor: {
    regenerate: 'Régénérer',
    undo: 'Annuler la dernière modification',
    shareOrRename: 'Partager ou renommer',
    base: 'Base',
    lock: 'Verrouiller {{code}}',
    add: 'Ajouter une couleur',
    full: 'Une palette contient au plus {{limit}} couleurs',
    replace: 'Remplacer',
    replaceMarker: 'Remplacer {{code}}',
    useMarker: 'Utiliser {{code}}',
    moveUp: 'Monter',
    moveDown: 'Descendre',
    markerDetails: 'Détails du marqueur',
    remove: 'Retirer de la palette',
    colorCount: 'Nombre de couleurs',
    relatedScenes: 'Scènes similaires',
    greyView: 'Gris',
    similarTo: 'Se confond avec {{codes}}',
  },
  notes: {
    tooFewMarkers: 'Ajoutez des marqueurs pour créer des palettes',
    allLocked: 'Toutes les couleurs sont verrouillées. Déverrouillez-en une pour régénérer.',
    noAlternative: 'Aucun autre de vos marqueurs ne convient : il n’y a rien à régénérer.',
    greyBase:
      'Un gris n’a pas de teinte : chaque harmonie donne des gris plus clairs et plus foncés.',
  },
  vision: {
    chip: 'Vision',
    title: 'Vision des couleurs',
    normal: {
      name: 'Vision normale',
      description: 'Aucune simulation',
    },
    protanopia: {
      name: 'Protanopie',
      description: 'Insensibilité au rouge',
    },
    deuteranopia: {
      name: 'Deutéranopie',
      description: 'Insensibilité au vert',
    },
    tritanopia: {
      name: 'Tritanopie',
      description: 'Insensibilité au bleu',
    },
    achromatopsia: {
      name: 'Achromatopsie',
      description: 'Aucune vision des couleurs',
    },
  },
  import: {
    title: 'Importer une palette',
    action: 'Importer',
    label: 'Texte de la palette',
    hint: 'Vous pouvez coller le message entier',
    emptyClipboard: 'Le presse-papiers ne contient pas de texte',
    fallback: 'Remplace {{code}} (inconnu)',
    empty: {
      title: 'Vous avez reçu une palette ?',
      message:
        'Collez son texte pour voir ses marqueurs, et ceux que vous avez, avant de l’enregistrer.',
    },
    errors: {
      textTooLong: 'Ce texte est trop long. Utilisez au plus {{textLimit}} caractères.',
      missingHeader: 'Aucune palette trouvée. Incluez la ligne qui commence par « PALETTE v1| ».',
      multipleHeaders: 'Ce texte contient plusieurs palettes. Collez-les une par une.',
      newerVersion:
        'Cette palette vient d’une version plus récente de Nibwise. Mettez l’application à jour pour l’importer.',
      nameTooLong: 'Le nom de la palette est trop long. Limitez-le à {{nameLimit}} caractères.',
      noColors:
        'Aucune couleur trouvée. Il faut une ligne par couleur : marque-gamme:CODE|#RRGGBB.',
    },
    skipped: {
      malformed_one: '{{count, number}} ligne illisible ignorée.',
      malformed_other: '{{count, number}} lignes illisibles ignorées.',
      duplicate_one: '{{count, number}} couleur en double ignorée.',
      duplicate_other: '{{count, number}} couleurs en double ignorées.',
      overLimit_one: '{{count, number}} couleur au-delà de la limite de {{limit}} ignorée.',
      overLimit_other: '{{count, number}} couleurs au-delà de la limite de {{limit}} ignorées.',
      unmatched_one:
        '{{count, number}} code inconnu ignoré : il ne vous reste aucun marqueur pour le remplacer.',
      unmatched_other:
        '{{count, number}} codes inconnus ignorés : il ne vous reste aucun marqueur pour les remplacer.',
    },
  },
  missing: {
    title: 'Cette palette a été supprimée',
    message: 'Elle ne figure plus parmi vos palettes enregistrées.',
  },
};
