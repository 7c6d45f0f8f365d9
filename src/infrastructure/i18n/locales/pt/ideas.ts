import type { ideas as english } from '../en/ideas';

export const ideas: typeof english = {
  viewLabel: 'Visualização',
  views: {
    ideas: 'Ideias',
    diary: 'Diário',
  },
};
