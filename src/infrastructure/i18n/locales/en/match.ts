export const match = {
  intro: {
    title: 'Find any colour in your markers',
    message: 'Open a reference photo and tap it to see which of your markers come closest.',
    privacy: 'Photos stay on your device and are not saved',
  },
  tryExample: 'Try an example picture',
  hint: {
    title: 'Tap the photo to pick a colour',
    message: 'Drag to fine-tune, and pinch to zoom in.',
  },
  closestMarkers: 'Your closest markers',
  bestInCatalog: 'Best in the catalogue',
  noMarkers: 'Add the markers you own to see which come closest.',
  keep: 'Keep',
  isKept: 'Kept',
  kept: 'Kept colours',
  keptLimit: 'You can keep up to {{limit}} colours. Remove one first.',
  removePick: 'Remove {{hex}}',
};
