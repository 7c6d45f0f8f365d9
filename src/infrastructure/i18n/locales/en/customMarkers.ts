export const customMarkers = {};
