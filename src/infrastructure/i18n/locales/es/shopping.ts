import type { shopping as english } from '../en/shopping';

export const shopping: typeof english = {
  wishlist: {
    toggle: '{{code}} en la lista de deseos',
    added: '{{code}} añadido a tu lista de deseos',
    removed: '{{code}} quitado de tu lista de deseos',
    title: 'Lista de deseos',
    add: 'Añadir a la lista de deseos',
    remove: 'Quitar {{code}} de la lista de deseos',
    tick: 'He comprado {{code}}',
  },
  title: 'Lista de la compra',
  views: {
    items: 'Mi lista',
    buyNext: 'Sugerencias',
    sets: 'Sets',
  },
  tickHint: 'Marca un rotulador cuando lo hayas comprado o recargado.',
  empty: {
    title: 'Aún no hay nada que comprar',
    message:
      'Toca el corazón de los rotuladores que quieras. Los que se están acabando o están secos aparecen aquí solos.',
    action: 'Ver sugerencias',
  },
  refills: {
    title: 'Recargas',
    tick: 'He recargado {{code}}',
    refilled: '{{code}} vuelve a estar lleno',
  },
  buyNext: {
    hint: 'Lo que más aporta a tu colección, de más a menos.',
    loading: 'Comparando {{brand}} con tus rotuladores…',
    nearest: {
      noGoodMatch: 'No tienes nada parecido.',
      rough: 'Tu {{marker}} solo se le aproxima.',
      close: 'Tu {{marker}} se parece, pero no es igual.',
      nearIdentical: 'Apenas se diferencia de tu {{marker}}.',
    },
    improves_one: 'Te acerca a {{count, number}} color más.',
    improves_other: 'Te acerca a {{count, number}} colores más.',
    noMarkers: {
      title: 'Añade rotuladores para ver sugerencias',
      message: 'Nibwise mira lo que tienes y busca los colores que más aportarían.',
    },
    complete: {
      title: 'Tienes todos los colores de {{brand}}',
      message: 'Elige arriba otra marca para ver qué aportaría.',
    },
    rank: 'Opción {{rank}}',
  },
  sets: {
    verdicts: {
      new: 'Nuevos',
      duplicate: 'Casi repetidos',
      owned: 'Ya los tienes',
    },
    like: 'Como tu {{marker}}',
    bought: 'He comprado este set',
    none: 'El catálogo no incluye sets de {{brand}}. Puedes comprobar sus rotuladores uno a uno.',
  },
};
