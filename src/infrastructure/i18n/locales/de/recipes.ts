import type { recipes as english } from '../en/recipes';

export const recipes: typeof english = {
  markerList: {
    hint: 'Zum Verschieben oder Entfernen antippen',
    moveEarlier: '{{code}} nach vorn schieben',
    moveLater: '{{code}} nach hinten schieben',
    remove: '{{code}} entfernen',
  },
};
