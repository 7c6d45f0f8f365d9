import type { recipes as english } from '../en/recipes';

export const recipes: typeof english = {
  markerList: {
    hint: 'Touchez un marqueur pour le déplacer ou le retirer',
    moveEarlier: 'Avancer {{code}}',
    moveLater: 'Reculer {{code}}',
    remove: 'Retirer {{code}}',
  },
};
