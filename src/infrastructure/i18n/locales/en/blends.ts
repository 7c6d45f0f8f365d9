export const blends = {
  intro: 'Light, mid and dark from your own markers. Tap a blend to open it on the easel.',
  bestTrio: 'Best trio with {{code}}',
  trioTitle: 'Blend {{light}}, {{mid}}, {{dark}}',
  makerNumbering: 'Maker’s numbering',
  saveRecipe: 'Save as recipe',
  completes: 'Would complete this blend',
  recipeSteps:
    '1. Fill the whole shape with {{light}}.\n2. While it is wet, lay {{dark}} into the shadows.\n3. Soften its edge with {{mid}}.\n4. Go over everything again with {{light}}.',
  empty: {
    title: 'No blends here yet',
    message: 'A blend needs lighter and darker markers of a similar hue.',
  },
  loading: 'Finding blends…',
};
