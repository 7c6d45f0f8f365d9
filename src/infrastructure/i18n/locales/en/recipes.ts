export const recipes = {
  markerList: {
    hint: 'Tap a marker to move or remove it',
    moveEarlier: 'Move {{code}} earlier',
    moveLater: 'Move {{code}} later',
    remove: 'Remove {{code}}',
  },
};
