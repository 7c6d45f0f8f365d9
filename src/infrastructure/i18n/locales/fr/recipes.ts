import type { recipes as english } from '../en/recipes';

export const recipes: typeof english = {
  markerList: {
    hint: 'Touchez un marqueur pour le déplacer ou le retirer',
    moveEarlier: 'Avancer {{code}}',
    moveLater: 'Reculer {{code}}',
    remove: 'Retirer {{code}}',
  },
  title: 'Recettes',
  newRecipe: 'Nouvelle recette',
  search: 'Titre, étape ou marqueur',
  noResults: 'Essayez un mot du titre ou des étapes, ou un code de marqueur.',
  markers: 'Marqueurs',
  steps: 'Étapes',
  noSteps: 'Pas encore d’étapes. Modifiez la recette pour noter votre méthode.',
  photo: 'Photo',
  sourceBrand: 'Marque d’origine',
  writtenFor: 'Écrite pour {{brand}}',
  delete: 'Supprimer la recette',
  deleted: 'Recette supprimée',
  saved: 'Enregistrée dans Recettes',
  empty: {
    title: 'Gardez vos dégradés réussis',
    message: 'Notez les marqueurs, les étapes et une photo pour retrouver le même résultat.',
    create: 'Écrire une recette',
    translate: 'Traduire un tutoriel',
  },
  noSelection: {
    title: 'Choisissez une recette',
    message: 'Ses marqueurs, ses étapes et sa photo s’affichent ici.',
  },
  editor: {
    editTitle: 'Modifier la recette',
    titleLabel: 'Titre',
    titleHint: 'Par exemple « Peau dorée »',
    titleRequired: 'Donnez un titre à la recette',
    stepsHint: 'Quoi poser en premier, et où',
    addPhoto: 'Ajouter une photo',
    changePhoto: 'Changer la photo',
    noBrand: 'Aucune',
  },
};
