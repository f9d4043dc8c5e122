export const places = {
  hint: {
    unasked: 'Sorted by name. With your location, the nearest come first.',
    denied: 'Sorted by name, because location is off for Yalla Yam.',
    noFix: 'Sorted by name, because your location could not be found.',
  },
  allow: 'Turn on',
  noLocation: 'Your location is not available. Check that it is on for Yalla Yam.',
  mapOf: 'Map with a pin at {{name}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  showMe: 'Show where I am',
  search: 'Search for a town or neighbourhood',
  nearMe: 'The area I am in now',
  none: 'No such place',
  noneBody: 'Try the name of the nearest town, in Hebrew or English.',
};
