export const shopping = {
  wishlist: {
    toggle: '{{code}} on wishlist',
    added: '{{code}} added to your wishlist',
    removed: '{{code}} removed from your wishlist',
  },
};
