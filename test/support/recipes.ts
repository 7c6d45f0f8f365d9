export function createRecipe(overrides = {}) {
  return {
    id: 'recipe1',
    title: 'Warm skin',
    steps: 'Light to dark',
    markerIds: ['copic-sketch:E11', 'copic-sketch:E13'],
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
