export const ideas = {
  viewLabel: 'View',
  views: {
    ideas: 'Ideas',
    diary: 'Diary',
  },
  categories: {
    all: 'All',
    technique: 'Techniques',
    challenge: 'Challenges',
    palettes: 'Palettes',
    favorites: 'Favourites',
  },
  kinds: {
    technique: 'Technique',
    challenge: 'Challenge',
  },
  levels: {
    easy: 'Easy',
    medium: 'Medium',
    hard: 'Advanced',
  },
  duration: '{{minutes}} min',
  dailyIdea: 'Idea of the day',
  collectionPalettes: {
    title: 'Palettes from your collection',
    hint: 'New every day',
  },
  favorite: 'Favourite',
  noFavorites: {
    title: 'No favourites yet',
    message: 'Open an idea and tap the heart to keep it here.',
    browse: 'Browse ideas',
  },
  setup: {
    title: 'These are example colours',
    message: 'Add your markers to see every idea in your own colours.',
  },
  steps: 'Steps',
  yourMarkers: 'Your markers',
  missingMarkers_one:
    'This idea uses {{count, number}} more marker than you have. Layer dry coats to get darker shades.',
  missingMarkers_other:
    'This idea uses {{count, number}} more markers than you have. Layer dry coats to get darker shades.',
  extraTools: {
    blender: 'You also need a colourless blender.',
    whitePen: 'You also need a white gel pen.',
    fineliner: 'You also need an alcohol-proof fineliner.',
  },
  savePalette: 'Save palette',
  openSavedPalette: 'Open saved palette',
  openEasel: 'Open on the easel',
  startDiaryEntry: 'Start a diary entry',
  notFound: {
    title: 'Idea not found',
    message: 'This link leads to an idea that is not in this version of the app.',
    openDailyIdea: 'See today’s idea',
  },
  widget: {
    openApp: 'Open Nibwise',
    readFailed: 'Your markers could not be loaded.',
  },
};
