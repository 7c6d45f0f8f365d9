export const ideas = {
  viewLabel: 'View',
  views: {
    ideas: 'Ideas',
    diary: 'Diary',
  },
};
