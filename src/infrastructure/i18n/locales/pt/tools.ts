import type { tools as english } from '../en/tools';

export const tools: typeof english = {
  groups: {
    draw: 'Desenhar',
    shop: 'Comprar',
    collection: 'Coleção',
  },
  items: {
    ColorMap: {
      title: 'Mapa de cores',
      hint: 'Veja o que falta na sua coleção',
    },
    Translator: {
      title: 'Tradutor de receitas',
      hint: 'Siga qualquer tutorial com seus marcadores',
    },
    Blends: {
      title: 'Degradês',
      hint: 'Seus trios de claro, médio e escuro',
    },
    Recipes: {
      title: 'Receitas',
      hint: 'Seus degradês salvos, passo a passo',
    },
    BuyCheck: {
      title: 'Antes de comprar',
      hint: 'Já tenho esta cor?',
    },
    ShoppingList: {
      title: 'Lista de compras',
      hint: 'Desejos, recargas e o que comprar depois',
    },
    SwatchChart: {
      title: 'Cartela de cores',
      hint: 'Imprima colorida ou em branco',
    },
    ChartReader: {
      title: 'Ler uma cartela',
      hint: 'Meça sua tinta real com uma foto',
    },
    CustomMarkerEditor: {
      title: 'Adicionar marcador próprio',
      hint: 'Para uma marca que não está no catálogo',
    },
    ImportExport: {
      title: 'Importar e exportar',
      hint: 'CSV ou texto',
    },
  },
};
