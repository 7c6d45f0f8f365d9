import type { colors as english } from '../en/colors';

export const colors: typeof english = {
  ownedFilter: 'Meus · {{total, number}}',
  editCollection: 'Adicionar ou remover marcadores',
  smallSwatches: 'Mostrar amostras pequenas',
  largeSwatches: 'Mostrar amostras grandes',
  sort: 'Ordenar',
  sortOrders: {
    hue: 'Por matiz',
    code: 'Por código',
    lightness: 'Por luminosidade',
  },
  showCount_one: 'Mostrar {{count, number}}',
  showCount_other: 'Mostrar {{count, number}}',
  empty: {
    title: 'Nenhum marcador ainda – adicione alguns',
    message: 'Escolha um kit inteiro com poucos toques ou marque um por um.',
  },
  browseCatalog: 'Explorar o catálogo',
  searchCatalog: 'Buscar em todo o catálogo',
  noFilterResults: 'Nenhum marcador atende a todos esses filtros.',
  resetFilters: 'Redefinir filtros',
  hexHint: 'Um valor hex tem seis caracteres de 0–9 e A–F após o #, como #3A7BD5.',
  closestTo: 'Mais parecidos com {{hex}}',
  unknownMarkers: 'Fora do catálogo',
  noSelection: {
    title: 'Escolha um marcador',
    message: 'Veja seus tons, misturas e equivalentes em cada marca.',
  },
  catalogFallback: 'Nenhum resultado com seus filtros. Estes são do catálogo inteiro.',
};
