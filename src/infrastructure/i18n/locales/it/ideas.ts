import type { ideas as english } from '../en/ideas';

export const ideas: typeof english = {
  viewLabel: 'Vista',
  views: {
    ideas: 'Idee',
    diary: 'Diario',
  },
};
