import type { ideas as english } from '../en/ideas';

export const ideas: typeof english = {
  viewLabel: 'Ansicht',
  views: {
    ideas: 'Ideen',
    diary: 'Tagebuch',
  },
};
