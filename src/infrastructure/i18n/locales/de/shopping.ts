import type { shopping as english } from '../en/shopping';

export const shopping: typeof english = {
  wishlist: {
    toggle: '{{code}} auf der Wunschliste',
    added: '{{code}} auf die Wunschliste gesetzt',
    removed: '{{code}} von der Wunschliste entfernt',
  },
};
