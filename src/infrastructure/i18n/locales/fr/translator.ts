import type { translator as english } from '../en/translator';

export const translator: typeof english = {
  title: 'Traducteur de recettes',
  source: {
    any: 'Toutes marques',
    brand: 'Depuis {{brand}}',
    detect: 'Détecter dans le texte',
  },
  target: {
    title: 'Traduire vers',
    any: 'Vers mes marqueurs',
    brand: 'Vers mes {{brand}}',
    all: 'Tous mes marqueurs',
  },
  input: {
    label: 'Texte de la recette',
    placeholder: 'Collez un tutoriel ou saisissez des codes comme E11, E13, E15',
    edit: 'Modifier le texte de la recette',
    clear: 'Effacer le texte',
    cleared: 'Texte effacé',
    nothingToPaste: 'Rien à coller. Copiez d’abord une recette.',
  },
  intro: {
    title: 'Suivez n’importe quel tutoriel',
    message:
      'Collez-le tel quel. Nibwise repère les codes et choisit votre marqueur le plus proche pour chaque étape.',
    tryExample: 'Essayer un exemple',
    example: 'Peau : E11, E13 et E15\nÉcharpe : B02 / B05 / B18',
  },
  noMarkers: {
    title: 'Aucun marqueur vers lequel traduire',
    message: 'Ajoutez vos marqueurs pour suivre n’importe quel tutoriel avec vos propres couleurs.',
  },
  noCodes: {
    title: 'Aucun marqueur trouvé',
    message:
      'Saisissez des codes ou des noms de couleurs, ou choisissez une autre marque ci-dessus.',
  },
  reading: 'Lecture de la recette…',
  tooLong: 'Ce texte dépasse {{limit}} caractères. Ne collez que la recette.',
  tooManyMarkers:
    'Cette recette compte plus de {{limit}} marqueurs. Traduisez-la en plusieurs fois.',
  ambiguous: {
    title: 'Pour quelle marque est cette recette ?',
    message: 'Elle correspond à plusieurs marques aux couleurs différentes.',
  },
  numbering: {
    title: 'Codes Ohuhu anciens ou actuels ?',
    message: 'La nouvelle numérotation d’Ohuhu a changé la couleur de {{codes}}.',
    current: 'Codes actuels',
    old: 'Anciens codes',
  },
  unknown: {
    title_one: '{{count, number}} code non reconnu',
    title_other: '{{count, number}} codes non reconnus',
    message: 'Touchez un code pour indiquer son marqueur.',
    question: 'À quel marqueur correspond {{code}} ?',
    search: 'Chercher dans le catalogue',
  },
  missing: {
    title: 'Manquant',
    noMatch: 'Plus aucun marqueur proche pour cette étape',
    noBlender: 'Vous n’avez pas de blender utilisable',
    suggestion: 'Conviendrait',
  },
  warnings: {
    lighter:
      '{{code}} est plus clair que {{otherCode}}, alors que cette étape devrait être plus foncée.',
    darker:
      '{{code}} est plus foncé que {{otherCode}}, alors que cette étape devrait être plus claire.',
    duplicate: '{{code}} sert déjà pour {{otherSourceCode}}.',
  },
  replaceHint: 'Touchez une étape pour changer de marqueur.',
  replaceTitle: 'Votre marqueur pour {{brand}} {{code}}',
  saveAsRecipe: 'Enregistrer',
  saved: {
    matched: '{{marker}} pour {{source}}',
    missing: 'Pas encore de marqueur pour {{source}}',
    original: 'Recette d’origine',
  },
  resetReplacements: 'Revenir aux meilleurs choix',
};
