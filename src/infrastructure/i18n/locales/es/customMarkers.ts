import type { customMarkers as english } from '../en/customMarkers';

export const customMarkers: typeof english = {
  newTitle: 'Nuevo rotulador propio',
  editTitle: 'Editar rotulador propio',
  preview: 'Vista previa: {{color}}',
  noColor: 'Aún sin color',
  brandHint: 'Cualquier marca, esté o no en el catálogo',
  code: 'Código',
  codeHint: 'Tal como figura en el capuchón',
  name: 'Nombre',
  nameHint: 'Opcional',
  hex: 'Color (hex)',
  hexHint: 'Escríbelo o tómalo de una foto de tu muestra',
  saveAndNext: 'Guardar y seguir',
  saved: '{{code}} guardado',
  deleted: '{{code}} eliminado',
  removedButInUse: '{{code}} quitado. Tus paletas, recetas y diario conservan su color.',
  inUse: 'Para eliminar {{code}}, quítalo antes de tus paletas, recetas y diario.',
  photo: {
    pick: 'Tomar de una foto',
    hint: 'Toca tu muestra en la foto. Para un color más fiel, corrige antes la luz.',
    use: 'Usar color',
  },
  errors: {
    missingBrand: 'Escribe la marca',
    missingCode: 'Escribe el código',
    invalidHex: 'Escribe un valor hex como #3A7BD5 o tómalo de una foto',
    duplicateCustom: 'Ya has añadido {{brand}} {{code}}. Usa otro código.',
    duplicateBundled: '{{brand}} {{code}} ya está en el catálogo. Búscalo en Colores.',
  },
};
