export const importExport = {
  title: 'Import and export',
  reading: 'Reading your list…',
  formats: {
    csv: 'CSV table',
    text: 'Text list',
  },
  import: {
    title: 'Import',
    chooseFile: 'Choose a file',
    chooseFileHint: 'A CSV table or a text list',
    paste: 'Paste a list',
    pasteHint: 'Codes or cells that you have copied',
    note: 'You see a preview first. An import never removes a marker.',
  },
  help: {
    title: 'Accepted formats',
    csv: 'One marker per row, below a row of headings. Only the code is required. Brand, series, name, hex, ink level and refill note are optional, in any order.',
    text: 'A brand or series, followed by its codes. Separate them with commas, spaces or new lines.',
  },
  export: {
    title: 'Export',
    empty: 'Once you own markers, you can save or share them here.',
    format: 'Format',
    hints: {
      csv: 'For spreadsheets, with ink levels and refill notes.',
      text: 'For messages: codes by series, without ink or notes.',
    },
    saveFile: 'Save as a file',
    saved: 'File saved',
    failed: 'The export failed. Check your free storage and try again.',
    tooLargeToCopy: 'This is too much for the clipboard. Save it as a file instead.',
  },
  preview: {
    title: 'Import preview',
    failureTitle: 'Nothing was imported',
    groups: {
      new: 'New',
      owned: 'Already owned',
      rejected: 'Rejected',
    },
    emptyGroups: {
      new: 'No new markers in this list.',
      owned: 'You own none of these markers yet.',
      rejected: 'Every row was recognised.',
    },
    unownedCount_one:
      '{{count, number}} row is left out because the list does not mark it as owned.',
    unownedCount_other:
      '{{count, number}} rows are left out because the list does not mark them as owned.',
    customMarker: 'Custom marker',
    changesTo: 'Changes to: {{values}}',
    line: 'Line {{lineNumber}}',
    addAsCustom: 'Add as custom marker',
    addAllAsCustom: 'Add {{total, number}} as custom markers',
    confirm_one: 'Import {{count, number}} marker',
    confirm_other: 'Import {{count, number}} markers',
    noChanges: 'Nothing to import',
    imported_one: '{{count, number}} marker imported',
    imported_other: '{{count, number}} markers imported',
    rejectedCount_one: '{{count, number}} row rejected',
    rejectedCount_other: '{{count, number}} rows rejected',
    confirmBoth: 'Add {{newCount}}, update {{updatedCount}}',
    confirmUpdate_one: 'Update {{count, number}} marker',
    confirmUpdate_other: 'Update {{count, number}} markers',
    updated_one: '{{count, number}} marker updated',
    updated_other: '{{count, number}} markers updated',
  },
  choices: {
    choose: 'Choose',
    brand: 'Which brand are these?',
    brandHint: 'For codes that have no brand',
    series: '{{brand}} series',
    seriesHint: 'For codes that have no series',
    oldCodes: 'Old Ohuhu codes',
    oldCodesHint: 'Some of these codes meant another colour before Ohuhu renumbered',
  },
  failures: {
    empty: 'No marker codes were found. Copy a list first, or choose a file that has one.',
    tooLarge: 'This list is larger than {{megabytes}} MB. Split it and import the parts.',
    tooManyRows: 'This list has more than {{rowLimit}} rows. Split it and import the parts.',
    notUtf8:
      'This file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” and try again.',
    unreadable:
      'The list could not be read. If it is in a cloud drive, download it first and try again.',
    missingCodeColumn:
      'No column is headed “Code”. Add headings such as Brand, Series and Code above your markers.',
    invalidQuotes:
      'Line {{lineNumber}} has a stray or unclosed quotation mark. Correct it and try again.',
    lineTooLong:
      'Line {{lineNumber}} is longer than {{lengthLimit}} characters. Split it and try again.',
  },
  rejections: {
    missingCode: 'This line has no marker code.',
    missingBrand: 'The brand is missing. Choose it above.',
    unknownBrand: 'The brand “{{value}}” is not in the catalogue.',
    unknownSeries: 'The series “{{value}}” is not in the catalogue for this brand.',
    unknownCode: 'The code “{{value}}” is not in the catalogue for this brand.',
    codeInOtherSeries: 'The catalogue has “{{value}}” only in another series of this brand.',
    unknownInkLevel: '“{{value}}” is not an ink level. Use Full, Running out or Dried out.',
    unknownOwnership: '“{{value}}” does not say whether you own it. Use a number, yes or no.',
    noteTooLong: 'The refill note is longer than {{noteLimit}} characters.',
    extraCells:
      'This row has more cells than there are headings. Put text that contains a comma or semicolon in quotation marks.',
    invalidCustomMarker:
      'A custom marker needs a hex value, a brand of up to {{brandLimit}} characters and a code of up to {{codeLimit}}. Its name can have {{nameLimit}}.',
    conflictingDuplicate:
      'An earlier line has this marker with other values. The earlier one is used.',
  },
};
