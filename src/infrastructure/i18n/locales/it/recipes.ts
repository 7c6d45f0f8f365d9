import type { recipes as english } from '../en/recipes';

export const recipes: typeof english = {
  markerList: {
    hint: 'Tocca un pennarello per spostarlo o rimuoverlo',
    moveEarlier: 'Sposta {{code}} prima',
    moveLater: 'Sposta {{code}} dopo',
    remove: 'Rimuovi {{code}}',
  },
};
