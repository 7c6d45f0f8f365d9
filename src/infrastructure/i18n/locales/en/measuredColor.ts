export const measuredColor = {
  title: 'Measure {{code}}',
  offer: {
    title: 'Measure the real colour',
    withPhoto: 'Two taps on your swatch photo',
    withoutPhoto: 'Photograph a swatch for truer matches',
  },
  intro: {
    title: 'Photograph your swatch',
    message:
      'Colour a patch on white paper and let it dry. Photograph it in daylight, with some bare paper beside it.',
    wholeChart: 'Measure a whole chart',
  },
  newPhoto: 'New photo',
  paper: {
    title: 'Step 1 of 2: tap the paper',
    message: 'Choose bare paper right beside the swatch.',
    redo: 'Tap the paper again',
  },
  ink: {
    title: 'Step 2 of 2: tap the ink',
    message: 'Choose an even area, away from the edges.',
  },
  empty: {
    title: 'That looks like bare paper',
    message: 'Tap the ink. If your first tap was on the ink, choose the paper again.',
  },
  largeChange: {
    title: 'Large change',
    message: 'Check that this is the right swatch, and that your first tap was on bare paper.',
  },
  entered: 'Entered',
  difference: 'Difference: {{deltaE}}',
  saveHint: 'Once saved, every screen uses your measured colour.',
  save: 'Save measured colour',
  saved_one: '{{count, number}} measured colour saved',
  saved_other: '{{count, number}} measured colours saved',
  inUse: 'Your measured colour is used everywhere',
  measureAgain: 'Measure again',
  removed: 'Measured colour removed',
};
