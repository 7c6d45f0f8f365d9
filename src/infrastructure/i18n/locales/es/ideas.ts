import type { ideas as english } from '../en/ideas';

export const ideas: typeof english = {
  viewLabel: 'Vista',
  views: {
    ideas: 'Ideas',
    diary: 'Diario',
  },
  categories: {
    all: 'Todo',
    technique: 'Técnicas',
    challenge: 'Retos',
    palettes: 'Paletas',
    favorites: 'Favoritas',
  },
  kinds: {
    technique: 'Técnica',
    challenge: 'Reto',
  },
  levels: {
    easy: 'Fácil',
    medium: 'Medio',
    hard: 'Avanzado',
  },
  duration: '{{minutes}} min',
  dailyIdea: 'Idea del día',
  collectionPalettes: {
    title: 'Paletas de tu colección',
    hint: 'Nuevas cada día',
  },
  favorite: 'Favorita',
  noFavorites: {
    title: 'Aún no hay favoritas',
    message: 'Abre una idea y toca el corazón para guardarla aquí.',
    browse: 'Explorar ideas',
  },
  setup: {
    title: 'Estos son colores de ejemplo',
    message: 'Añade tus rotuladores para ver cada idea con tus propios colores.',
  },
  steps: 'Pasos',
  yourMarkers: 'Tus rotuladores',
  missingMarkers_one:
    'Te falta {{count, number}} rotulador para esta idea. Superpón capas en seco para oscurecer.',
  missingMarkers_other:
    'Te faltan {{count, number}} rotuladores para esta idea. Superpón capas en seco para oscurecer.',
  extraTools: {
    blender: 'También necesitas un mezclador incoloro.',
    whitePen: 'También necesitas un bolígrafo de gel blanco.',
    fineliner: 'También necesitas un rotulador calibrado resistente al alcohol.',
  },
  savePalette: 'Guardar paleta',
  openSavedPalette: 'Abrir la paleta guardada',
  openEasel: 'Abrir en el caballete',
  startDiaryEntry: 'Crear una entrada del diario',
  notFound: {
    title: 'No se encuentra la idea',
    message: 'Este enlace lleva a una idea que no está en esta versión de la app.',
    openDailyIdea: 'Ver la idea de hoy',
  },
  widget: {
    openApp: 'Abrir Nibwise',
    readFailed: 'No se pudieron cargar tus rotuladores.',
  },
};
