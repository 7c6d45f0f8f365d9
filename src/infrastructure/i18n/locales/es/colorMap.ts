import type { colorMap as english } from '../en/colorMap';

export const colorMap: typeof english = {
  title: 'Mapa de color',
  hint: 'Cada franja es uno de tus rotuladores. Toca un hueco para llenarlo.',
  noGaps: 'Tu colección no tiene huecos. Toca un color para ver sus rotuladores.',
  noMarkers: 'Añade tus rotuladores para ver qué colores te faltan.',
  gap: 'hueco',
  gapHint: 'Cualquiera de estos rotuladores llenaría este hueco.',
  toBuy: 'Opciones de compra de {{brand}}',
  hues: {
    red: 'Rojo',
    orange: 'Naranja',
    yellow: 'Amarillo',
    lime: 'Lima',
    green: 'Verde',
    teal: 'Turquesa',
    cyan: 'Cian',
    sky: 'Celeste',
    blue: 'Azul',
    violet: 'Violeta',
    purple: 'Púrpura',
    pink: 'Rosa',
    grey: 'Gris',
  },
  lightness: {
    pale: 'Pálido',
    light: 'Claro',
    mid: 'Medio',
    dark: 'Oscuro',
  },
};
