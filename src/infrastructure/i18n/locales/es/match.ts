import type { match as english } from '../en/match';

export const match: typeof english = {
  intro: {
    title: 'Encuentra cualquier color en tus rotuladores',
    message:
      'Abre una foto de referencia y tócala para ver cuáles de tus rotuladores se parecen más.',
    privacy: 'Las fotos se quedan en tu dispositivo y no se guardan',
  },
  tryExample: 'Probar con una imagen de ejemplo',
  hint: {
    title: 'Toca la foto para elegir un color',
    message: 'Arrastra para afinar y pellizca para ampliar.',
  },
  closestMarkers: 'Tus rotuladores más parecidos',
  bestInCatalog: 'El mejor del catálogo',
  noMarkers: 'Añade tus rotuladores para ver cuáles se parecen más.',
  keep: 'Fijar',
  isKept: 'Fijado',
  kept: 'Colores fijados',
  keptLimit: 'Puedes fijar hasta {{limit}} colores. Quita uno primero.',
  removePick: 'Quitar {{hex}}',
};
