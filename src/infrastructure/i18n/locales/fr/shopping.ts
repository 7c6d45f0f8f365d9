import type { shopping as english } from '../en/shopping';

export const shopping: typeof english = {
  wishlist: {
    toggle: '{{code}} dans la liste d’envies',
    added: '{{code}} ajouté à votre liste d’envies',
    removed: '{{code}} retiré de votre liste d’envies',
  },
};
