import type { recipes as english } from '../en/recipes';

export const recipes: typeof english = {
  markerList: {
    hint: 'Toca un rotulador para moverlo o quitarlo',
    moveEarlier: 'Mover {{code}} antes',
    moveLater: 'Mover {{code}} después',
    remove: 'Quitar {{code}}',
  },
};
