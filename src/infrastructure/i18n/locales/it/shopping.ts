import type { shopping as english } from '../en/shopping';

export const shopping: typeof english = {
  wishlist: {
    toggle: '{{code}} nella lista dei desideri',
    added: '{{code}} aggiunto alla lista dei desideri',
    removed: '{{code}} rimosso dalla lista dei desideri',
  },
};
