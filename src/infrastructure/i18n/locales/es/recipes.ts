import type { recipes as english } from '../en/recipes';

export const recipes: typeof english = {
  markerList: {
    hint: 'Toca un rotulador para moverlo o quitarlo',
    moveEarlier: 'Adelantar {{code}}',
    moveLater: 'Atrasar {{code}}',
    remove: 'Quitar {{code}}',
  },
  title: 'Recetas',
  newRecipe: 'Nueva receta',
  search: 'Título, paso o rotulador',
  noResults: 'Prueba con una palabra del título o de los pasos, o con un código.',
  markers: 'Rotuladores',
  steps: 'Pasos',
  noSteps: 'Aún no hay pasos. Edita la receta para anotar cómo haces la mezcla.',
  photo: 'Foto',
  sourceBrand: 'Marca original',
  writtenFor: 'Escrita para {{brand}}',
  delete: 'Eliminar receta',
  deleted: 'Receta eliminada',
  saved: 'Guardada en Recetas',
  empty: {
    title: 'Guarda tus mejores degradados',
    message: 'Anota los rotuladores, los pasos y una foto para poder repetir el resultado.',
    create: 'Escribir una receta',
    translate: 'Traducir un tutorial',
  },
  noSelection: {
    title: 'Elige una receta',
    message: 'Aquí verás sus rotuladores, sus pasos y su foto.',
  },
  editor: {
    editTitle: 'Editar receta',
    titleLabel: 'Título',
    titleHint: 'Por ejemplo, «Piel cálida»',
    titleRequired: 'Ponle un título a la receta',
    stepsHint: 'Qué va primero y dónde',
    addPhoto: 'Añadir una foto',
    changePhoto: 'Cambiar foto',
    noBrand: 'Ninguna',
  },
};
