import type { tools as english } from '../en/tools';

export const tools: typeof english = {
  groups: {
    draw: 'Dibujar',
    shop: 'Comprar',
    collection: 'Colección',
  },
  items: {
    ColorMap: {
      title: 'Mapa de color',
      hint: 'Descubre qué le falta a tu colección',
    },
    Translator: {
      title: 'Traductor de recetas',
      hint: 'Sigue cualquier tutorial con tus rotuladores',
    },
    Blends: {
      title: 'Degradados',
      hint: 'Tus tríos de claro, medio y oscuro',
    },
    Recipes: {
      title: 'Recetas',
      hint: 'Tus degradados, paso a paso',
    },
    BuyCheck: {
      title: 'Antes de comprar',
      hint: '¿Ya tengo este color?',
    },
    ShoppingList: {
      title: 'Lista de la compra',
      hint: 'Deseos, recargas y qué comprar después',
    },
    SwatchChart: {
      title: 'Carta de colores',
      hint: 'Imprímela en color o en blanco',
    },
    ChartReader: {
      title: 'Leer una carta',
      hint: 'Mide tu tinta real con una foto',
    },
    CustomMarkerEditor: {
      title: 'Añadir un rotulador propio',
      hint: 'Para una marca que no está en el catálogo',
    },
    ImportExport: {
      title: 'Importar y exportar',
      hint: 'CSV o texto',
    },
  },
};
