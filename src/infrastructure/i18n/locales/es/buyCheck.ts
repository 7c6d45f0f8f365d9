import type { buyCheck as english } from '../en/buyCheck';

export const buyCheck: typeof english = {
  title: 'Antes de comprar',
  placeholder: 'Código o nombre del rotulador',
  intro: {
    title: '¿Ya tengo este color?',
    message:
      'Escribe el código del capuchón o fotografía una muestra para compararla con todos tus rotuladores.',
  },
  scan: 'Escanear una muestra',
  typeCode: 'Escribir código',
  tapHint: {
    title: 'Toca la muestra en la foto',
    message:
      'La luz de las tiendas altera los colores. Si hay papel blanco en la foto, corrige antes la luz.',
  },
  whichBrand: '¿De qué marca es?',
  whichMarker: '¿Qué rotulador es?',
  unknownCode:
    'Ningún rotulador del catálogo tiene este código o nombre. Revisa el capuchón o escanea una muestra.',
  inShop: 'En la tienda',
  inPhoto: 'En la foto',
  yours: 'El tuyo',
  verdicts: {
    new: 'Este aún no lo tienes',
    duplicate: 'Ya tienes uno parecido',
    owned: 'Ya tienes este mismo rotulador',
  },
  messages: {
    duplicate: 'Tu {{marker}} es casi del mismo color ({{deltaE}}).',
    new: 'El más parecido que tienes es {{marker}} ({{deltaE}}).',
    blender: 'Tu {{marker}} también es un mezclador.',
    nothingToCompare: 'No tienes nada parecido.',
  },
  ink: {
    full: 'El tuyo está lleno.',
    low: 'Al tuyo le queda poco.',
    dry: 'El tuyo está seco.',
  },
  nearby: 'Otros parecidos',
  noMarkers: 'Añade tus rotuladores y Nibwise te avisará antes de que compres un color dos veces.',
  addToWishlist: 'Lo quiero',
  onWishlist: 'En la lista',
  bought: 'Lo compré',
  refilled: 'Lo recargué',
  checkAnother: 'Comprobar otro',
};
