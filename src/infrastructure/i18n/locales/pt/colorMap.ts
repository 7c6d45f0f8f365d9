import type { colorMap as english } from '../en/colorMap';

export const colorMap: typeof english = {
  title: 'Mapa de cores',
  hint: 'Cada faixa é um dos seus marcadores. Toque em uma lacuna para preenchê-la.',
  noGaps: 'Sua coleção não tem lacunas. Toque em uma cor para ver os marcadores.',
  noMarkers: 'Adicione seus marcadores para ver quais cores faltam.',
  gap: 'lacuna',
  gapHint: 'Qualquer um destes marcadores preencheria esta lacuna.',
  toBuy: 'Opções de compra da {{brand}}',
  hues: {
    red: 'Vermelho',
    orange: 'Laranja',
    yellow: 'Amarelo',
    lime: 'Limão',
    green: 'Verde',
    teal: 'Turquesa',
    cyan: 'Ciano',
    sky: 'Celeste',
    blue: 'Azul',
    violet: 'Violeta',
    purple: 'Púrpura',
    pink: 'Rosa',
    grey: 'Cinza',
  },
  lightness: {
    pale: 'Pálido',
    light: 'Claro',
    mid: 'Médio',
    dark: 'Escuro',
  },
};
