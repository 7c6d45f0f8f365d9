import type { recipes as english } from '../en/recipes';

export const recipes: typeof english = {
  markerList: {
    hint: 'Toque em um marcador para mover ou remover',
    moveEarlier: 'Mover {{code}} para antes',
    moveLater: 'Mover {{code}} para depois',
    remove: 'Remover {{code}}',
  },
};
