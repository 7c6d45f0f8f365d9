import type { shopping as english } from '../en/shopping';

export const shopping: typeof english = {
  wishlist: {
    toggle: '{{code}} en la lista de deseos',
    added: '{{code}} añadido a tu lista de deseos',
    removed: '{{code}} quitado de tu lista de deseos',
  },
};
