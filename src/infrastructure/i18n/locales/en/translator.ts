export const translator = {
  title: 'Recipe translator',
  source: {
    any: 'From any brand',
    brand: 'From {{brand}}',
    detect: 'Detect from the text',
  },
  target: {
    title: 'Translate into',
    any: 'To my markers',
    brand: 'To my {{brand}}',
    all: 'All my markers',
  },
  input: {
    label: 'Recipe text',
    placeholder: 'Paste a tutorial, or type codes like E11, E13, E15',
    edit: 'Edit the recipe text',
    clear: 'Clear the text',
    cleared: 'Text cleared',
    nothingToPaste: 'Nothing to paste. Copy a recipe first.',
  },
  intro: {
    title: 'Follow any tutorial',
    message:
      'Paste it just as it is written. Nibwise finds the codes and picks your closest marker for each step.',
    tryExample: 'Try an example',
    example: 'Skin: E11, E13 and E15\nScarf: B02 / B05 / B18',
  },
  noMarkers: {
    title: 'No markers to translate into',
    message: 'Add the markers you own, and any tutorial turns into your own colours.',
  },
  noCodes: {
    title: 'No markers found yet',
    message: 'Enter codes or colour names, or choose another brand above.',
  },
  reading: 'Reading the recipe…',
  tooLong: 'This text is longer than {{limit}} characters. Paste only the part with the recipe.',
  tooManyMarkers: 'This recipe has more than {{limit}} markers. Translate it in parts.',
  ambiguous: {
    title: 'Which brand is this recipe for?',
    message: 'It fits several brands, and their colours differ.',
  },
  numbering: {
    title: 'Old or current Ohuhu codes?',
    message: 'Ohuhu’s renumbering changed the colour of {{codes}}.',
    current: 'Current codes',
    old: 'Old codes',
  },
  unknown: {
    title_one: '{{count, number}} code not recognised',
    title_other: '{{count, number}} codes not recognised',
    message: 'Tap a code to say which marker it means.',
    question: 'Which marker is {{code}}?',
    search: 'Search the catalogue',
  },
  missing: {
    title: 'Missing',
    noMatch: 'No close marker left for this step',
    noBlender: 'You have no working blender',
    suggestion: 'Would fit this step',
  },
  warnings: {
    lighter: '{{code}} is lighter than {{otherCode}}, but this step should be darker.',
    darker: '{{code}} is darker than {{otherCode}}, but this step should be lighter.',
    duplicate: '{{code}} is already used for {{otherSourceCode}}.',
  },
  replaceHint: 'Tap a step to use another marker.',
  replaceTitle: 'Your marker for {{brand}} {{code}}',
  saveAsRecipe: 'Save as recipe',
  saved: {
    matched: '{{marker}} for {{source}}',
    missing: 'No marker yet for {{source}}',
    original: 'Original recipe',
  },
  resetReplacements: 'Back to the best matches',
};
