export const photos = {
  takePhoto: 'Take a photo',
  choosePhoto: 'Choose a photo',
  removePhoto: 'Remove photo',
  saved: 'Photo saved',
  removed: 'Photo removed',
  missing: 'This photo is missing',
  reading: 'Reading the photo…',
  notSaved: 'This photo stays on your device and is not saved',
  errors: {
    cameraUnavailable: 'No camera is available. Choose a photo instead.',
    unreadable: 'This photo could not be read. Try another one.',
    failed: 'The photo could not be processed. Free some storage and try again.',
  },
  permission: {
    title: 'Camera access is off',
    message:
      'Nibwise needs the camera to photograph colours. Photos never leave your device. Allow access in the settings, or choose an existing photo instead.',
    openSettings: 'Open settings',
  },
  sampler: {
    label: 'Photo to pick a colour from',
    move: {
      left: 'Move left',
      right: 'Move right',
      up: 'Move up',
      down: 'Move down',
    },
  },
  lighting: {
    fix: 'Fix lighting',
    fixed: 'Lighting fixed',
    skip: 'Leave lighting as it is',
    instruction: 'Tap white paper in the photo',
    clipped: 'That spot is overexposed. Tap paper without glare, or take a darker photo.',
    tooDark: 'That spot is too dark to be white paper. Tap a brighter one.',
  },
};
