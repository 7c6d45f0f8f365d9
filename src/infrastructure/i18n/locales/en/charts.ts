export const charts = {
  title: 'Swatch chart',
  chartNumber: 'Chart {{number}}',
  pageNumber: 'Page {{number}} of {{total, number}}',
  pageCount_one: '{{count, number}} page',
  pageCount_other: '{{count, number}} pages',
  preview: 'Page preview',
  previousPage: 'Previous page',
  nextPage: 'Next page',
  style: 'Kind of chart',
  styles: {
    filled: 'Filled',
    blank: 'Blank',
  },
  styleHints: {
    filled:
      'Your collection at a glance, for the desk or the shop. Printed colours only come close to real ink.',
    blank:
      'Print single-sided on the paper you draw on. Colour it in, then photograph it to measure your inks.',
  },
  scope: 'Markers to include',
  paperSize: 'Paper size',
  paperSizes: {
    a4: 'A4',
    letter: 'Letter',
  },
  print: 'Print',
  printFailed: 'The chart could not be printed. Try again.',
  openReader: 'Read a chart',
  empty: {
    title: 'No colours to print yet',
    message: 'Add your markers to print them as a chart, in colour or blank for swatching by hand.',
  },
  sheet: {
    footer: 'Nibwise · {{page}}',
    instruction:
      'Fill each box and keep the gaps white. Once the ink is dry, photograph the page in Nibwise with all four dots in view.',
  },
  reader: {
    title: 'Read a chart',
    printBlank: 'Print a blank chart',
    printedCharts: 'Your blank charts',
    progress: '{{measured}} of {{total, number}} measured',
    noCharts: {
      title: 'Start with a blank chart',
      message:
        'Print it, colour in the boxes and photograph each page. Nibwise then matches with your real ink instead of the makers’ charts.',
    },
    intro: {
      title: 'Photograph a coloured-in page',
      message:
        'Lay it flat in even daylight, without flash. Fill the frame and keep all four black dots in view.',
    },
  },
  align: {
    photoLabel: 'Photo of the page with four corner handles',
    confirm: 'Read the colours',
    titles: {
      offMarks: 'Drag each ring onto a black dot',
      unknownPage: 'This page is not recognised',
    },
    messages: {
      aligned:
        'Page recognised. Check that the grid lies on the boxes, and drag a ring to correct it.',
      offMarks:
        'A ring snaps on when you let go near a corner dot. If it will not, take a closer, sharper photo.',
      unknownPage:
        'Check that the rings are on the corner dots, or take a closer photo of the flat page. For a chart made on another device, restore that device’s backup first.',
    },
  },
  review: {
    legend: 'The current colour is on the left, your ink on the right.',
    nothingRead: 'No colour could be read',
    skipped_one: '{{count, number}} box skipped: {{codes}}',
    skipped_other: '{{count, number}} boxes skipped: {{codes}}',
    skipReasons: {
      empty: 'Not coloured in, or too pale to tell from the paper.',
      clipped:
        'The paper is overexposed there. Take a darker photo, without flash or a scanner filter.',
      tooDark: 'The paper is too dark there. Take a photo in brighter light.',
      uneven: 'A shadow or stray ink covers the paper there. Take a photo in even light.',
    },
    largeChanges_one: '{{count, number}} large change',
    largeChanges_other: '{{count, number}} large changes',
    largeChangeHint: 'Was it the right marker? A large change is saved only if you tick it.',
    adjust: 'Show photo',
    save_one: 'Save {{count, number}} colour',
    save_other: 'Save {{count, number}} colours',
    reading: 'Reading the colours…',
  },
};
