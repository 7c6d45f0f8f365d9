import type { markerDetail as english } from '../en/markerDetail';

export const markerDetail: typeof english = {
  inCollection: 'En mi colección',
  copyHex: 'Copiar {{hex}}',
  refillNote: 'Nota de recarga',
  noteLabel: 'Nota',
  noteHint: 'Cuándo lo recargaste o qué recambio necesita.',
  swatchPhoto: 'Foto de muestra',
  swatchPhotoOf: 'Tu muestra de {{code}}',
  shades: {
    title: 'Luz y sombra',
    lighter: 'Más claro',
    darker: 'Más oscuro',
    current: 'Este rotulador',
    none: 'Ninguno',
  },
  blend: {
    title: 'Mezcla',
    change: 'Cambiar rotulador',
    pickerTitle: 'Mezclar {{code}} con',
    result: 'Con {{marker}}: aprox. {{hex}}. Pruébalo en otro papel.',
    empty: 'Añade tus otros rotuladores para ver cómo se mezclan con este.',
  },
  alternatives: 'Alternativas más parecidas',
  onlyMine: 'Solo los míos',
  equivalents: 'En otras marcas',
  notes: {
    blender:
      'Un mezclador no tiene color. Suaviza bordes y aclara la tinta, por eso no entra en las comparaciones.',
    fluorescent: 'La tinta fluorescente brilla más en papel que en cualquier pantalla.',
    metallic: 'La pantalla solo muestra el color base de la tinta metálica, no su brillo.',
    unknown:
      'Este rotulador no está en el catálogo de esta versión. Se conserva todo lo que anotaste.',
  },
  startPalette: 'Crear paleta',
};
