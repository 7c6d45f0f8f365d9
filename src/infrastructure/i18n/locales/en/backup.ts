export const backup = {
  title: 'Backup',
  zip: 'Back up to a zip file',
  lastBackup: 'Last backup: {{date}}',
  noBackup: 'No backup yet',
  reminders: {
    missing:
      'This device holds the only copy of your work. Its cloud backup does not include Nibwise.',
    outdated:
      'Your last backup is at least a month old. Make a new one to keep your recent work safe.',
  },
  ready: 'Where should the backup go?',
  saveFile: 'Save to a folder',
  saved: 'Backup saved',
  shareUnconfirmed: 'Check that the file arrived. Only saving to a folder updates the backup date.',
  unreadablePhotos: {
    title_one: '{{count, number}} photo could not be read',
    title_other: '{{count, number}} photos could not be read',
    message: 'The backup holds everything else.',
    confirm: 'Continue',
  },
  copyText: 'Copy as text',
  copyTextHint: 'Everything except photos',
  restore: 'Restore a backup',
  fromZip: 'Choose a zip file',
  fromText: 'Paste copied text',
  restored: 'Backup restored',
  confirm: {
    title: 'Backup of {{date}}',
    message:
      'Restoring replaces everything in Nibwise on this device, settings included. It cannot be undone.',
    lostPhotos_one:
      '{{count, number}} photo on this device is not part of this backup and will be lost.',
    lostPhotos_other:
      '{{count, number}} photos on this device are not part of this backup and will be lost.',
    before: 'Now',
    after: 'After',
    row: '{{label}}: {{currentCount}} now, {{restoredCount}} after',
    replace: 'Replace my data',
  },
  contents: {
    settings: 'Settings',
    ownedMarkers: 'Markers',
    customMarkers: 'Custom markers',
    measuredColors: 'Measured colours',
    palettes: 'Palettes',
    paletteDrafts: 'Palette draft',
    recipes: 'Recipes',
    diaryEntries: 'Diary entries',
    favoriteIdeas: 'Favourite ideas',
    wishlistItems: 'Wishlist',
    printedCharts: 'Blank charts',
    photos: 'Photos',
  },
  progress: {
    backup: 'Preparing your backup…',
    open: 'Checking the backup…',
    restore: 'Restoring…',
    erase: 'Erasing…',
  },
  failed: {
    backup: 'No backup was made',
    open: 'This backup cannot be used. Nothing was changed.',
    restore: 'The restore failed. Nothing was changed.',
    erase: 'Not everything could be erased. Try again.',
  },
  errors: {
    unreadableArchive:
      'This file is not a complete zip. It may have been cut off; copy or download it again.',
    notBackup: 'This is not a Nibwise backup.',
    invalidJson:
      'The backup’s data is cut off or damaged. If you pasted it, copy the whole text again.',
    invalidRecord: 'Part of this backup is missing or has been altered. Try another backup.',
    newerVersion:
      'This backup was made by a newer version of Nibwise. Update the app to restore it.',
    unsafePath: 'This backup names a file outside its photo folder, so it is not safe to open.',
    archiveTooLarge: 'A backup can hold at most 4 GB.',
    tooManyEntries: 'A backup can hold at most 20,000 files.',
    documentTooLarge: 'A backup can hold at most 20 MB of data apart from photos.',
    insufficientSpace: 'There is not enough free storage on this device. Free some and try again.',
    clipboardTooSmall: 'Your data is too large for the clipboard. Back up to a zip file instead.',
    unexpected: 'A file could not be read or written. Check your free storage and try again.',
  },
  erase: {
    row: 'Erase all data',
    title: 'Erase all data?',
    message:
      'Your markers, palettes, recipes, diary, photos, settings and AI keys will be deleted from this device for good. Backups you saved elsewhere are kept.',
    confirm: 'Erase everything',
  },
  damaged: {
    title: 'Some saved data could not be read',
    message:
      'Affected: {{contents}}. Everything else is here, and the damaged data is kept. You can restore a backup in Settings.',
    acknowledge: 'Got it',
  },
};
