export const app = {
  tabs: {
    colors: 'Colours',
    match: 'Match',
    palettes: 'Palettes',
    tools: 'Tools',
    ideas: 'Ideas',
  },
  writeFailed: {
    title: 'Your latest changes are not saved yet',
    message: 'Free some storage and try again before you close the app.',
  },
  readFailed: {
    title: 'Your data could not be opened',
    message: 'Nothing has been changed or deleted. Try again, or restart your device.',
  },
  newerVersion: {
    title: 'Update Nibwise',
    message:
      'Your data was saved by a newer version of the app. It is untouched and will open after the update.',
  },
  crashed: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Everything you saved is safe.',
  },
};
