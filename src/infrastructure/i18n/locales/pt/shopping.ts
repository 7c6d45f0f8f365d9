import type { shopping as english } from '../en/shopping';

export const shopping: typeof english = {
  wishlist: {
    toggle: '{{code}} na lista de desejos',
    added: '{{code}} adicionado à lista de desejos',
    removed: '{{code}} removido da lista de desejos',
  },
};
