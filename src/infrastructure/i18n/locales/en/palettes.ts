export const palettes = {
  saved: '“{{name}}” saved to Palettes',
  deleted: '“{{name}}” deleted',
  save: 'Save palette',
  rename: 'Rename',
  duplicate: 'Duplicate',
  shareAsText: 'Share as text',
  copyAsText: 'Copy as text',
  minMarkerCount:
    'Palettes are made from your own markers. You need at least {{limit}} colours with ink in them.',
  sources: {
    scheme: 'Scheme',
    scene: 'Scene',
    photo: 'Photo',
    import: 'Imported',
    ai: 'AI suggestion',
    idea: 'Idea',
  },
  schemes: {
    complementary: {
      name: 'Complementary',
      description: 'Opposite hues, for the strongest contrast',
    },
    analogous: {
      name: 'Analogous',
      description: 'Neighbouring hues that blend easily',
    },
    triad: {
      name: 'Triad',
      description: 'Three evenly spaced hues, lively and balanced',
    },
    split: {
      name: 'Split complementary',
      description: 'Both sides of the opposite hue, a softer contrast',
    },
    tetrad: {
      name: 'Tetrad',
      description: 'Two pairs of opposites, rich and colourful',
    },
    monochrome: {
      name: 'Monochrome',
      description: 'One hue from light to dark',
    },
  },
  name: {
    label: 'Name',
    hint: 'Shown in your list and when you share it',
    required: 'Enter a name',
    untitled: 'New palette',
    photo: 'Photo palette',
    copySuffix: '(copy)',
  },
  list: {
    title: 'Your palettes',
    searchPlaceholder: 'Name or marker code',
    noResults: 'No palette has that name or marker code.',
    unavailableCount_one: '{{count, number}} not owned or dried out',
    unavailableCount_other: '{{count, number}} not owned or dried out',
    empty: {
      title: 'No palettes yet',
      message:
        'Start from a colour scheme, a scene or a photo. Every colour will be a marker you own.',
      action: 'Browse scenes',
    },
    noSelection: {
      title: 'Choose a palette',
      message: 'Edit it here, check it in grey or put it on the easel.',
    },
  },
  draft: {
    status: 'Unsaved draft',
    title: 'Continue your draft?',
    message: '“{{name}}” has changes that you have not saved.',
    continue: 'Continue',
  },
  picker: {
    title: 'Colour scheme',
    base: 'Base marker',
    change: 'Change',
    changeBase: 'Change base marker',
    schemes: 'In your markers',
  },
  photo: {
    title: 'Palette from a photo',
    transparent: 'This picture is transparent and has no colours. Try another one.',
  },
  editor: {
    regenerate: 'Regenerate',
    undo: 'Undo last change',
    shareOrRename: 'Share or rename',
    base: 'Base',
    lock: 'Lock {{code}}',
    add: 'Add a colour',
    full: 'A palette holds up to {{limit}} colours',
    replace: 'Replace',
    replaceMarker: 'Replace {{code}}',
    useMarker: 'Use {{code}}',
    moveUp: 'Move up',
    moveDown: 'Move down',
    markerDetails: 'Marker details',
    remove: 'Remove from palette',
    colorCount: 'Number of colours',
    relatedScenes: 'Similar scenes',
    greyView: 'Grey',
    similarTo: 'Hard to tell from {{codes}}',
  },
  notes: {
    tooFewMarkers: 'Add markers to build palettes',
    allLocked: 'Every colour is locked. Unlock one to regenerate.',
    noAlternative: 'You own no other marker that fits, so there is nothing to regenerate.',
    greyBase: 'A grey has no hue to build on, so every scheme gives lighter and darker greys.',
  },
  vision: {
    chip: 'Vision',
    title: 'Colour vision',
    normal: {
      name: 'Typical vision',
      description: 'No simulation',
    },
    protanopia: {
      name: 'Protanopia',
      description: 'Red-blind',
    },
    deuteranopia: {
      name: 'Deuteranopia',
      description: 'Green-blind',
    },
    tritanopia: {
      name: 'Tritanopia',
      description: 'Blue-blind',
    },
    achromatopsia: {
      name: 'Achromatopsia',
      description: 'No colour vision',
    },
  },
  import: {
    title: 'Import a palette',
    action: 'Import',
    label: 'Palette text',
    hint: 'You can paste the whole message it came in',
    emptyClipboard: 'There is no text on the clipboard',
    fallback: 'Replaces {{code}} (unknown)',
    empty: {
      title: 'Got a palette from a friend?',
      message: 'Paste its text to see its markers, and which of them you own, before you save it.',
    },
    errors: {
      textTooLong: 'This text is too long. Use at most {{textLimit}} characters.',
      missingHeader: 'No palette found. Include the line that starts with “PALETTE v1|”.',
      multipleHeaders: 'This text holds several palettes. Paste one at a time.',
      newerVersion:
        'This palette was shared from a newer version of Nibwise. Update the app to import it.',
      nameTooLong: 'The palette’s name is too long. Shorten it to {{nameLimit}} characters.',
      noColors: 'No colours found. Each needs its own line, written as brand-series:CODE|#RRGGBB.',
    },
    skipped: {
      malformed_one: '{{count, number}} unreadable line skipped.',
      malformed_other: '{{count, number}} unreadable lines skipped.',
      duplicate_one: '{{count, number}} repeated colour skipped.',
      duplicate_other: '{{count, number}} repeated colours skipped.',
      overLimit_one: '{{count, number}} colour past the limit of {{limit}} skipped.',
      overLimit_other: '{{count, number}} colours past the limit of {{limit}} skipped.',
      unmatched_one:
        '{{count, number}} unknown code skipped: you have no marker left to use for it.',
      unmatched_other:
        '{{count, number}} unknown codes skipped: you have no markers left to use for them.',
    },
  },
  missing: {
    title: 'This palette was deleted',
    message: 'It is no longer among your saved palettes.',
  },
};
