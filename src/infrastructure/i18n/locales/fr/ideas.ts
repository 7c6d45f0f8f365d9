import type { ideas as english } from '../en/ideas';

export const ideas: typeof english = {
  viewLabel: 'Affichage',
  views: {
    ideas: 'Idées',
    diary: 'Journal',
  },
  categories: {
    all: 'Tout',
    technique: 'Techniques',
    challenge: 'Défis',
    palettes: 'Palettes',
    favorites: 'Favoris',
  },
  kinds: {
    technique: 'Technique',
    challenge: 'Défi',
  },
  levels: {
    easy: 'Facile',
    medium: 'Moyen',
    hard: 'Avancé',
  },
  duration: '{{minutes}} min',
  dailyIdea: 'Idée du jour',
  collectionPalettes: {
    title: 'Palettes de votre collection',
    hint: 'Renouvelées chaque jour',
  },
  favorite: 'Favori',
  noFavorites: {
    title: 'Pas encore de favoris',
    message: 'Ouvrez une idée et touchez le cœur pour la garder ici.',
    browse: 'Parcourir les idées',
  },
  setup: {
    title: 'Ces couleurs sont des exemples',
    message: 'Ajoutez vos marqueurs pour voir chaque idée dans vos couleurs.',
  },
  steps: 'Étapes',
  yourMarkers: 'Vos marqueurs',
  missingMarkers_one:
    'Il vous manque {{count, number}} marqueur pour cette idée. Superposez les couches à sec pour foncer.',
  missingMarkers_other:
    'Il vous manque {{count, number}} marqueurs pour cette idée. Superposez les couches à sec pour foncer.',
  extraTools: {
    blender: 'Il vous faut aussi un blender incolore.',
    whitePen: 'Il vous faut aussi un stylo gel blanc.',
    fineliner: 'Il vous faut aussi un fineliner résistant à l’alcool.',
  },
  savePalette: 'Enregistrer la palette',
  openSavedPalette: 'Ouvrir la palette enregistrée',
  openEasel: 'Ouvrir sur le chevalet',
  startDiaryEntry: 'Commencer une entrée de journal',
  notFound: {
    title: 'Idée introuvable',
    message: 'Ce lien mène à une idée absente de cette version de l’application.',
    openDailyIdea: 'Voir l’idée du jour',
  },
  widget: {
    openApp: 'Ouvrir Nibwise',
    readFailed: 'Vos marqueurs n’ont pas pu être chargés.',
  },
};
